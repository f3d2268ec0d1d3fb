import type {ReactNode} from 'react';

import {Badge} from 'components/content/Badge';
import {LogRow} from 'components/logs/LogRow';
import {describeAlertOutcome, describeAlertReadings} from 'content/alerts/logs';
import {ALERT_LEVEL_NAMES} from 'content/alerts/notifications';
import type {AlertEvent} from 'domain/alerts/event';

interface AlertEventRowProps {
  event: AlertEvent;
  /** `event.firedAt`, already formatted. */
  timeText: string;
}

export function AlertEventRow({event, timeText}: AlertEventRowProps): ReactNode {
  const details = `${timeText} · ${event.locationName} · ${describeAlertReadings(event)}`;
  return (
    <LogRow
      title={ALERT_LEVEL_NAMES[event.level]}
      subtitle={event.suppressedReason === 'refused' ? `${details}\nNotifications were off.` : details}
      badge={<Badge {...describeAlertOutcome(event)} />}
    />
  );
}
