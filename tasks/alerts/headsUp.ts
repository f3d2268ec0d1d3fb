import {composeHeadsUp} from 'content/alerts/notifications';
import type {AlertEvent} from 'domain/alerts/event';
import {computeHeadsUpKp, findHeadsUpTime, isNightExceptional, isNightUnderWay} from 'domain/alerts/headsUp';
import {isInQuietHours} from 'domain/alerts/settings';
import {getFreshValue} from 'domain/freshness';
import {findTonight} from 'domain/night';
import {computeNightOutlook} from 'domain/outlook';
import type {AlertNotification} from 'services/push';
import {ALERT_LOG_STORE} from 'storage/alertLog';
import {CHECK_STATE_STORE} from 'storage/checkState';
import {type CheckContext, logAlertEvent, saveCheckState} from 'tasks/alerts/checkContext';
import {submitNotification} from 'tasks/alerts/submitNotification';
import {getZonedDate, type IsoDate} from 'utils/timeZone';

interface HeadsUp {
  event: AlertEvent;
  notification: AlertNotification;
}

function planHeadsUp(context: CheckContext, lastSentDate: IsoDate | null): HeadsUp | null {
  const {conditions, location, settings, deviceTimeZone} = context;
  const firedAt = findHeadsUpTime(conditions.time, deviceTimeZone, lastSentDate);
  if (!settings.daytime || firedAt === null || getFreshValue(conditions.kpForecast) === null) {
    return null;
  }
  if (isNightUnderWay(location, firedAt)) {
    return null;
  }
  const night = computeNightOutlook(conditions, findTonight(location, firedAt, location.timeZone));
  if (!isNightExceptional(night.peakKp, night.meanCloud, computeHeadsUpKp(conditions.observer, settings))) {
    return null;
  }
  const event: AlertEvent = {
    // One id a day makes each scheduled heads-up replace the previous one.
    id: `heads-up-${getZonedDate(firedAt, deviceTimeZone)}`,
    level: 'DAYTIME',
    firedAt,
    kp: night.peakKp,
    cloud: night.meanCloud,
    locationId: location.id,
    locationName: location.name,
    suppressedReason: null,
    silent: isInQuietHours(settings.quietHours, firedAt, deviceTimeZone),
  };
  return {event, notification: composeHeadsUp(event, night, conditions.observer, context.formatter)};
}

/** Logs one refusal a day. The heads-up stays due, and replaces the entry if it is sent later. */
async function logRefusal({services}: CheckContext, event: AlertEvent): Promise<AlertEvent | null> {
  const loggedEvents = await services.getStore(ALERT_LOG_STORE).loadValue();
  if (loggedEvents.some(({id}) => id === event.id)) {
    return null;
  }
  const refusedEvent: AlertEvent = {...event, suppressedReason: 'refused', silent: false};
  await logAlertEvent(services, refusedEvent);
  return refusedEvent;
}

/** Logs the scheduled heads-up once its time has passed. */
async function settleScheduledHeadsUp(context: CheckContext): Promise<AlertEvent | null> {
  const {services, conditions, deviceTimeZone} = context;
  const {scheduledHeadsUp: event} = await services.getStore(CHECK_STATE_STORE).loadValue();
  if (event === null || event.firedAt > conditions.time) {
    return null;
  }
  if (!context.canNotify) {
    await saveCheckState(services, {scheduledHeadsUp: null});
    return logRefusal(context, event);
  }
  await logAlertEvent(services, event);
  await saveCheckState(services, {
    scheduledHeadsUp: null,
    lastHeadsUpDate: getZonedDate(event.firedAt, deviceTimeZone),
  });
  return event;
}

async function rescheduleHeadsUp(context: CheckContext): Promise<AlertEvent | null> {
  const {services, conditions, location, settings} = context;
  const {scheduledHeadsUp, lastHeadsUpDate} = await services.getStore(CHECK_STATE_STORE).loadValue();
  const isForecastUnknown = getFreshValue(conditions.kpForecast) === null;
  if (isForecastUnknown && settings.daytime && scheduledHeadsUp?.locationId === location.id) {
    return null;
  }

  const headsUp = planHeadsUp(context, lastHeadsUpDate);
  if (scheduledHeadsUp !== null && scheduledHeadsUp.id !== headsUp?.event.id) {
    await services.push.cancelAlert(scheduledHeadsUp.id);
    await saveCheckState(services, {scheduledHeadsUp: null});
  }
  if (headsUp === null) {
    return null;
  }
  if (await submitNotification(context, headsUp.event, headsUp.notification)) {
    await saveCheckState(services, {scheduledHeadsUp: headsUp.event});
    return settleScheduledHeadsUp(context);
  }
  return headsUp.event.firedAt <= conditions.time ? logRefusal(context, headsUp.event) : null;
}

/** Schedules, replaces or cancels the daytime heads-up. Returns the events that it logged. */
export async function processHeadsUp(context: CheckContext): Promise<AlertEvent[]> {
  const events = [await settleScheduledHeadsUp(context), await rescheduleHeadsUp(context)];
  return events.filter(event => event !== null);
}
