import type {ReactNode} from 'react';

import {CloudCredit} from 'components/content/CloudCredit';
import {LinkRow} from 'components/content/LinkRow';
import {ListSection} from 'components/content/ListSection';
import {Column} from 'components/core';
import {AlertEventRow} from 'components/logs/AlertEventRow';
import {capitalizeText} from 'content/format';
import {useFormatter} from 'hooks/useFormatter';
import {useStore} from 'hooks/useStore';
import {ALERT_LOG_STORE} from 'storage/alertLog';

const RECENT_EVENT_COUNT = 2;

export function RecentAlertsSection(): ReactNode {
  const {formatRecentTime} = useFormatter();
  const {status, value} = useStore(ALERT_LOG_STORE);
  const events = value.slice(0, RECENT_EVENT_COUNT);
  const isEmpty = status === 'ready' && events.length === 0;
  return (
    <Column gap={8}>
      <ListSection title="Alert log">
        {events.map(event => (
          <AlertEventRow key={event.id} event={event} timeText={capitalizeText(formatRecentTime(event.firedAt))} />
        ))}
        <LinkRow screen="alertLog" title="All alerts" subtitle={isEmpty ? 'None so far' : undefined} />
      </ListSection>
      {events.length > 0 && <CloudCredit />}
    </Column>
  );
}
