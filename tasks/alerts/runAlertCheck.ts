import uuid from 'react-native-uuid';

import {advanceCadence, computeIntervalMinutes} from 'domain/alerts/cadence';
import type {AlertEvent, CheckRecord, CheckTrigger} from 'domain/alerts/event';
import type {Conditions} from 'domain/conditions';
import {getFreshValue} from 'domain/freshness';
import type {CoreServices} from 'services/services';
import {CHECK_HISTORY_STORE, prependLogEntry} from 'storage/alertLog';
import {CHECK_STATE_STORE} from 'storage/checkState';
import {type CheckContext, createCheckContext} from 'tasks/alerts/checkContext';
import {downloadCheckFeeds} from 'tasks/alerts/downloadCheckFeeds';
import {refreshEntitlement} from 'tasks/entitlement';
import {processHeadsUp} from 'tasks/alerts/headsUp';
import {processNightAlert} from 'tasks/alerts/nightAlerts';
import {loadSelectedLocation, refreshCurrentLocation} from 'tasks/savedLocations';
import {SECOND_MS} from 'utils/duration';
import {logWarning} from 'utils/logger';
import {waitWithTimeout} from 'utils/waitWithTimeout';
import {updateWidgets} from 'widgets/updateWidgets';

const ENTITLEMENT_TIMEOUT_MS = 5 * SECOND_MS;

export interface CheckResult {
  conditions: Conditions;
  /** The entries that this check added to the alert log. */
  events: AlertEvent[];
  record: CheckRecord;
}

export async function scheduleBackgroundChecks({scheduler}: CoreServices, intervalMinutes: number): Promise<void> {
  await scheduler
    .scheduleChecks(intervalMinutes)
    .catch(error => logWarning('scheduling of background checks failed', error));
}

async function recordCheck(
  context: CheckContext,
  trigger: CheckTrigger,
  failedFeedCount: number,
): Promise<CheckRecord> {
  const {getStore} = context.services;
  const {time, visibility, substorm} = context.conditions;
  const liveKp = getFreshValue(context.conditions.liveKp);
  const {cadence} = await getStore(CHECK_STATE_STORE).updateValue(state => ({
    ...state,
    cadence: advanceCadence(state.cadence, {time, liveKp, phase: substorm.phase}),
    lastBackgroundCheckAt: trigger === 'background' ? time : state.lastBackgroundCheckAt,
  }));
  const record: CheckRecord = {
    id: uuid.v4(),
    ranAt: time,
    trigger,
    isDark: visibility.isDark,
    verdict: visibility.verdict,
    liveKp,
    failedFeedCount,
    nextIntervalMinutes: computeIntervalMinutes(cadence, context.settings.stormMode, time),
  };
  await getStore(CHECK_HISTORY_STORE).updateValue(records => prependLogEntry(records, record));
  return record;
}

/**
 * Downloads current data, applies the alert rules and records the run, within 25 s. Resolves to null when there is no
 * location to decide for, and rejects when storage fails. Overlapping calls share their downloads and decide in turn.
 */
export async function runAlertCheck(services: CoreServices, trigger: CheckTrigger): Promise<CheckResult | null> {
  const isBackground = trigger === 'background';
  await services.feedCache.restoreQueries();
  if (isBackground) {
    await refreshCurrentLocation(services, 'background');
  }
  const location = await loadSelectedLocation(services);
  if (location === null) {
    return null;
  }
  const [{feedData, failedFeedCount, hasCloudFailed}] = await Promise.all([
    downloadCheckFeeds(services, location, isBackground),
    waitWithTimeout(refreshEntitlement(services), ENTITLEMENT_TIMEOUT_MS),
  ]);

  return services.enqueueAlertDecision(async () => {
    // Only the open app can change the location during the download, and that starts its own check.
    if ((await loadSelectedLocation(services)) !== location) {
      return null;
    }
    const context = await createCheckContext(services, location, feedData);
    // After a failed download, cloud cover is unknown, so that an outdated forecast suppresses no alert.
    const cloud = hasCloudFailed ? null : context.conditions.cloud;
    const nightEvent = await processNightAlert({...context, conditions: {...context.conditions, cloud}});
    const headsUpEvents = await processHeadsUp(context);
    const record = await recordCheck(context, trigger, failedFeedCount);
    await services.feedCache.saveQueries();
    await updateWidgets(services);
    await scheduleBackgroundChecks(services, record.nextIntervalMinutes);
    return {
      conditions: context.conditions,
      events: nightEvent ? [nightEvent, ...headsUpEvents] : headsUpEvents,
      record,
    };
  });
}
