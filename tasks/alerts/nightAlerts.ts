import {composeNightAlert} from 'content/alerts/notifications';
import {selectAlertConditions} from 'domain/alerts/alertConditions';
import type {AlertEvent} from 'domain/alerts/event';
import {type AlertState, evaluateAlert} from 'domain/alerts/rules';
import type {CoreServices} from 'services/services';
import {ALERT_LOG_STORE} from 'storage/alertLog';
import {CHECK_STATE_STORE} from 'storage/checkState';
import {type CheckContext, logAlertEvent, saveCheckState} from 'tasks/alerts/checkContext';
import {submitNotification} from 'tasks/alerts/submitNotification';
import {logWarning} from 'utils/logger';

async function commitEvent(services: CoreServices, event: AlertEvent, alertState: AlertState): Promise<void> {
  await logAlertEvent(services, event);
  await saveCheckState(services, {alertState, pendingDelivery: null});
}

/**
 * Settles a delivery that a restart interrupted. One that was shown is committed. One that was not is dropped, which
 * leaves its level armed, so that this check decides on it again from current data.
 */
async function settlePendingDelivery(services: CoreServices): Promise<void> {
  const {pendingDelivery} = await services.getStore(CHECK_STATE_STORE).loadValue();
  if (pendingDelivery === null) {
    return;
  }
  const {event, alertState} = pendingDelivery;
  const loggedEvents = await services.getStore(ALERT_LOG_STORE).loadValue();
  if (loggedEvents.some(({id}) => id === event.id) || (await services.push.getPresentedIds()).includes(event.id)) {
    await commitEvent(services, event, alertState);
  } else {
    await saveCheckState(services, {pendingDelivery: null});
  }
}

/** The id repeats until its event is logged, so a check that could store nothing is not followed by a duplicate. */
async function createEventId({getStore}: CoreServices, prefix: string): Promise<string> {
  const loggedEvents = await getStore(ALERT_LOG_STORE).loadValue();
  return `${prefix}-${loggedEvents.filter(({id}) => id.startsWith(prefix)).length}`;
}

/** Applies the Visible and GO NOW rules. Returns the event that it logged, if any. */
export async function processNightAlert(context: CheckContext): Promise<AlertEvent | null> {
  const {services, location} = context;
  await settlePendingDelivery(services);
  const {alertState: previousState} = await services.getStore(CHECK_STATE_STORE).loadValue();
  const alertConditions = selectAlertConditions(context.conditions, {
    timeZone: context.deviceTimeZone,
    locationId: location.id,
    canNotify: context.canNotify,
  });
  const decision = evaluateAlert(alertConditions, context.settings, previousState);
  if (decision.event === null) {
    await saveCheckState(services, {alertState: decision.state});
    return null;
  }

  const event: AlertEvent = {
    ...decision.event,
    id: await createEventId(services, `${decision.state.nightDate}-${decision.event.level}`),
    firedAt: alertConditions.time,
    kp: alertConditions.liveKp,
    cloud: alertConditions.cloudTotal,
    locationId: location.id,
    locationName: location.name,
  };
  if (event.suppressedReason === null) {
    // A full disk must not prevent the alert.
    await saveCheckState(services, {pendingDelivery: {event, alertState: decision.state}}).catch(error =>
      logWarning('write of pendingDelivery failed', error),
    );
    if (!(await submitNotification(context, event, composeNightAlert(event, context.conditions.visibility)))) {
      return processNightAlert({...context, canNotify: false});
    }
  }
  await commitEvent(services, event, decision.state);
  return event;
}
