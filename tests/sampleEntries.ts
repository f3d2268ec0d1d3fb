import {range} from 'd3-array';

import {SAMPLE_LOCATIONS, SCENARIOS} from 'dev/scenarios';
import {MINUTE_MS} from 'utils/duration';

const START_TIME = SCENARIOS.storm.startTime;

export function createAlertEvent(changes = {}) {
  return {
    id: 'event',
    level: 'VISIBLE',
    firedAt: START_TIME - 22 * MINUTE_MS,
    kp: 5.33,
    cloud: 5,
    locationId: 'current',
    locationName: 'Duluth',
    suppressedReason: null,
    silent: false,
    ...changes,
  };
}

export function createCheckRecord(changes = {}) {
  return {
    id: 'record',
    ranAt: START_TIME - 7 * MINUTE_MS,
    trigger: 'background',
    isDark: true,
    verdict: 'Visible',
    liveKp: 5.33,
    failedFeedCount: 0,
    nextIntervalMinutes: 15,
    ...changes,
  };
}

/** Returns a fixed saved location whose id is its name. */
export function createSavedLocation(location, changes = {}) {
  const namedLocation = {...location, ...changes};
  return {id: namedLocation.name, isCurrent: false, createdAt: START_TIME, ...namedLocation};
}

/** Returns locations in a line north of Duluth, each with a cloud forecast of its own. */
export function createSavedLocations(locationCount) {
  const {duluth} = SAMPLE_LOCATIONS;
  return range(1, locationCount + 1).map(number =>
    createSavedLocation(duluth, {name: `Viewpoint ${number}`, lat: duluth.lat + number / 2}),
  );
}
