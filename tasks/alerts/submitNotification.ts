import type {AlertEvent} from 'domain/alerts/event';
import type {AlertNotification} from 'services/push';
import type {CheckContext} from 'tasks/alerts/checkContext';
import {logWarning} from 'utils/logger';

/** Has the system show `notification` at `firedAt`, unless it already does. Resolves to false when it refuses. */
export async function submitNotification(
  {services: {push}, conditions, canNotify}: CheckContext,
  {firedAt, silent}: AlertEvent,
  notification: AlertNotification,
): Promise<boolean> {
  if (!canNotify) {
    return false;
  }
  try {
    if (firedAt > conditions.time) {
      await push.scheduleAt(notification, firedAt, silent);
    } else if (!(await push.getPresentedIds()).includes(notification.id)) {
      await push.schedule(notification, silent);
    }
    return true;
  } catch (error) {
    logWarning(`notification ${notification.id} was refused`, error);
    return false;
  }
}
