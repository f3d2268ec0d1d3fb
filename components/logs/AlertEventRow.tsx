import type {ReactNode} from 'react';

import {Badge} from 'components/content/Badge';
import {LogRow} from 'components/logs/LogRow';
import {describeAlertOutcome} from 'content/alerts/logs';
import {ALERT_LEVEL_NAMES} from 'content/alerts/notifications';
import type {AlertEvent} from 'domain/alerts/event';

interface AlertEventRowProps {
  event: AlertEvent;
  subtitle: string;
}

export function AlertEventRow({event, subtitle}: AlertEventRowProps): ReactNode {
  return (
    <LogRow
      title={ALERT_LEVEL_NAMES[event.level]}
      subtitle={subtitle}
      badge={<Badge {...describeAlertOutcome(event)} />}
    />
  );
}
