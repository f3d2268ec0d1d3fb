import uuid from 'react-native-uuid';

import {composeNightAlert} from 'content/notifications';
import type {AlertEvent} from 'domain/alerts/event';
import {type AlertConditions, type AlertState, evaluateAlert} from 'domain/alerts/rules';
import {getFreshValue} from 'domain/freshness';
import type {CoreServices} from 'services/services';
import {ALERT_LOG_STORE} from 'storage/alertLog';
import {CHECK_STATE_STORE} from 'storage/checkState';
import {type CheckContext, logAlertEvent, saveCheckState} from 'tasks/checkContext';
import {logWarning} from 'utils/logger';

function selectAlertConditions({conditions, location, deviceTimeZone, canNotify}: CheckContext): AlertConditions {
  return {
    time: conditions.time,
    timeZone: deviceTimeZone,
    locationId: location.id,
    isDark: conditions.visibility.isDark,
    verdict: conditions.visibility.verdict,
    liveKp: getFreshValue(conditions.liveKp),
    cloudTotal: getFreshValue(conditions.cloud)?.cloudTotal ?? null,
    canNotify,
  };
}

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

/** Applies the Visible and GO NOW rules. Returns the event that it logged, if any. */
export async function processNightAlert(context: CheckContext): Promise<AlertEvent | null> {
  const {services, location} = context;
  await settlePendingDelivery(services);
  const {alertState: previousState} = await services.getStore(CHECK_STATE_STORE).loadValue();
  const alertConditions = selectAlertConditions(context);
  const decision = evaluateAlert(alertConditions, context.settings, previousState);
  if (decision.event === null) {
    await saveCheckState(services, {alertState: decision.state});
    return null;
  }

  const event: AlertEvent = {
    ...decision.event,
    id: uuid.v4(),
    firedAt: alertConditions.time,
    kp: alertConditions.liveKp,
    cloud: alertConditions.cloudTotal,
    locationId: location.id,
    locationName: location.name,
  };
  if (event.suppressedReason === null) {
    await saveCheckState(services, {pendingDelivery: {event, alertState: decision.state}});
    try {
      await services.push.schedule(composeNightAlert(event, context.conditions.visibility), event.silent);
    } catch (error) {
      logWarning('notification was refused', error);
      return processNightAlert({...context, canNotify: false});
    }
  }
  await commitEvent(services, event, decision.state);
  return event;
}
