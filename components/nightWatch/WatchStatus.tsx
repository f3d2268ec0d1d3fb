import type {ReactNode} from 'react';

import {OpenMeteoLink} from 'components/content/OpenMeteoLink';
import {Column} from 'components/core';
import {RED_TEXT} from 'components/nightWatch/textStyles';
import {SecondaryText} from 'components/text';
import {describeAlertOutcome} from 'content/alerts/logs';
import {isFresh} from 'domain/freshness';
import {useFormatter} from 'hooks/useFormatter';
import {useNow} from 'hooks/useNow';
import {useStore} from 'hooks/useStore';
import {ALERT_LOG_STORE, CHECK_HISTORY_STORE} from 'storage/alertLog';
import {HOUR_MS} from 'utils/duration';

const MAX_ALERT_AGE_MS = 12 * HOUR_MS;

/** The last alert and the last check. */
export function WatchStatus(): ReactNode {
  const {formatRecentTime} = useFormatter();
  const lastCheck = useStore(CHECK_HISTORY_STORE).value.at(0);
  const lastAlert = useStore(ALERT_LOG_STORE).value.at(0);
  const time = useNow();
  const lastCheckText = lastCheck ? ` · last\u00a0${formatRecentTime(lastCheck.ranAt)}` : '';
  return (
    <Column gap={8}>
      {lastAlert && isFresh(lastAlert.firedAt, time, MAX_ALERT_AGE_MS) && (
        <SecondaryText weight="bold" align="center" style={RED_TEXT.muted}>
          {`Last alert: ${lastAlert.locationName}, ${formatRecentTime(lastAlert.firedAt)} · ${describeAlertOutcome(lastAlert).label}`}
        </SecondaryText>
      )}
      <SecondaryText align="center" style={RED_TEXT.muted}>
        {`Checking every minute${lastCheckText}\nLeave this open, plugged in, with sound on.`}
      </SecondaryText>
      <Column align="center">
        <OpenMeteoLink textStyle={RED_TEXT.muted} />
      </Column>
    </Column>
  );
}
