import type {ReactNode} from 'react';

import {Column, Row, TouchTarget} from 'components/core';
import {RED_TEXT} from 'components/nightWatch/textStyles';
import {SecondaryText} from 'components/text';
import {describeAlertOutcome} from 'content/alerts/logs';
import {ALERT_LEVEL_NAMES} from 'content/alerts/notifications';
import {BACKGROUND_BLOCKERS} from 'domain/alerts/blockers';
import {isFresh} from 'domain/freshness';
import {useAlertStatus} from 'hooks/alerts/useAlertStatus';
import {useFormatter} from 'hooks/useFormatter';
import {useNow} from 'hooks/useNow';
import {useStore} from 'hooks/useStore';
import {ALERT_LOG_STORE, CHECK_HISTORY_STORE} from 'storage/alertLog';
import {CARD_PADDING, CONTROL_RADIUS, GAP} from 'theme/layout';
import {NIGHT_WATCH_COLORS} from 'theme/nightWatch';
import {HOUR_MS} from 'utils/duration';

const MAX_ALERT_AGE_MS = 12 * HOUR_MS;

/** The last check and alert, and anything that would keep an alert from waking the user. */
export function WatchStatus(): ReactNode {
  const {formatRecentTime} = useFormatter();
  const lastCheck = useStore(CHECK_HISTORY_STORE).value.at(0);
  const lastAlert = useStore(ALERT_LOG_STORE).value.at(0);
  const time = useNow();
  const notices = useAlertStatus().notices.filter(({blocker}) => !BACKGROUND_BLOCKERS.includes(blocker));
  const lastCheckText = lastCheck ? ` · last ${formatRecentTime(lastCheck.ranAt)}` : '';
  return (
    <Column gap={GAP}>
      {notices.map(({blocker, message, action}) => (
        <Row
          key={blocker}
          gap={GAP}
          radius={CONTROL_RADIUS}
          paddingHorizontal={CARD_PADDING}
          paddingVertical={8}
          style={{borderWidth: 1, borderColor: NIGHT_WATCH_COLORS.mutedText}}>
          <SecondaryText style={[RED_TEXT.primary, {flex: 1}]}>{message}</SecondaryText>
          <TouchTarget onPress={action.onPress}>
            <SecondaryText weight="bold" isCompact style={[RED_TEXT.primary, {textDecorationLine: 'underline'}]}>
              {action.label}
            </SecondaryText>
          </TouchTarget>
        </Row>
      ))}
      {lastAlert && isFresh(lastAlert.firedAt, time, MAX_ALERT_AGE_MS) && (
        <SecondaryText weight="bold" align="center" style={RED_TEXT.muted}>
          {`${ALERT_LEVEL_NAMES[lastAlert.level]} · ${formatRecentTime(lastAlert.firedAt)} · ${describeAlertOutcome(lastAlert).label}`}
        </SecondaryText>
      )}
      <SecondaryText align="center" style={RED_TEXT.muted}>
        {`Checking every minute${lastCheckText}\nLeave this open, plugged in, with sound on.`}
      </SecondaryText>
    </Column>
  );
}
