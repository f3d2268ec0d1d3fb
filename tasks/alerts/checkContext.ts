import {createFormatter, type Formatter, resolveDisplaySettings} from 'content/format';
import type {AlertEvent} from 'domain/alerts/event';
import {deriveEffectiveSettings, type EffectiveAlertSettings} from 'domain/alerts/settings';
import {computeConditions, type Conditions} from 'domain/conditions';
import type {FeedData} from 'domain/feedData';
import type {SavedLocation} from 'domain/location';
import {getObserver} from 'domain/observer';
import type {CoreServices} from 'services/services';
import {ALERT_LOG_STORE, prependLogEntry} from 'storage/alertLog';
import {ALERT_SETTINGS_STORE} from 'storage/alertSettings';
import {CHECK_STATE_STORE, type CheckState} from 'storage/checkState';
import {ENTITLEMENT_STORE} from 'storage/entitlement';
import {PREFERENCES_STORE} from 'storage/preferences';

/** What the steps of one alert check share. */
export interface CheckContext {
  services: CoreServices;
  location: SavedLocation;
  conditions: Conditions;
  settings: EffectiveAlertSettings;
  /** Formats times in the location's time zone. */
  formatter: Formatter;
  deviceTimeZone: string;
  canNotify: boolean;
}

export async function createCheckContext(
  services: CoreServices,
  location: SavedLocation,
  feedData: FeedData,
): Promise<CheckContext> {
  const {clock, getStore, push, system} = services;
  const [alertSettings, entitlement, preferences, permission] = await Promise.all([
    getStore(ALERT_SETTINGS_STORE).loadValue(),
    getStore(ENTITLEMENT_STORE).loadValue(),
    getStore(PREFERENCES_STORE).loadValue(),
    push.permission.getStatus(),
  ]);
  const currentTime = clock.getTime();
  const deviceTimeZone = clock.getTimeZone();
  const displaySettings = resolveDisplaySettings(preferences, system.getDisplayDefaults());
  return {
    services,
    location,
    conditions: computeConditions(feedData, getObserver(location), currentTime),
    settings: deriveEffectiveSettings(alertSettings, entitlement, currentTime),
    formatter: createFormatter({...displaySettings, timeZone: location.timeZone, deviceTimeZone, currentTime}),
    deviceTimeZone,
    canNotify: permission === 'granted',
  };
}

export async function saveCheckState({getStore}: CoreServices, changes: Partial<CheckState>): Promise<void> {
  await getStore(CHECK_STATE_STORE).updateValue(state => ({...state, ...changes}));
}

export async function logAlertEvent({getStore}: CoreServices, event: AlertEvent): Promise<void> {
  await getStore(ALERT_LOG_STORE).updateValue(events => prependLogEntry(events, event));
}
