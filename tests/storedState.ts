import {ALERT_LOG_STORE, CHECK_HISTORY_STORE} from 'storage/alertLog';
import {ALERT_SETTINGS_STORE} from 'storage/alertSettings';
import {CAMERA_SETTINGS_STORE} from 'storage/cameraSettings';
import {CHECK_STATE_STORE} from 'storage/checkState';
import {ENTITLEMENT_STORE} from 'storage/entitlement';
import {LOCATIONS_STORE} from 'storage/locations';
import {PLANNING_STORE} from 'storage/planning';
import {PREFERENCES_STORE} from 'storage/preferences';
import {SHOTS_STORE} from 'storage/shots';
import format1Values from 'tests/fixtures/storageFormat1.json';

export const STORE_DEFINITIONS = [
  ALERT_LOG_STORE,
  ALERT_SETTINGS_STORE,
  CAMERA_SETTINGS_STORE,
  CHECK_HISTORY_STORE,
  CHECK_STATE_STORE,
  ENTITLEMENT_STORE,
  LOCATIONS_STORE,
  PLANNING_STORE,
  PREFERENCES_STORE,
  SHOTS_STORE,
];

/** Fills `storage` with what release 1.0.0 stores. The fixture must never change. */
export function writeFormat1Values(storage) {
  Object.entries(format1Values).forEach(([key, envelope]) => storage.items.set(key, JSON.stringify(envelope)));
}
