import {range} from 'd3-array';

import {createFormatter} from 'content/format';
import {computeConditions} from 'domain/conditions';
import {createObserver} from 'domain/observer';
import {EDINBURGH} from 'tests/coordinates';
import {DAY_MS, floorTime, HOUR_MS} from 'utils/duration';

/**
 * Returns conditions from fresh feeds, by default in Edinburgh on a moonless Thursday evening.
 * `getForecastKp` and `getCloud` take the hours since 00:00 UTC of that day, and return null for a missing row.
 */
export function createConditions({
  coordinates = EDINBURGH,
  isoTime = '2026-11-05T20:30Z',
  liveKp = 1,
  getForecastKp = _hour => 1,
  getCloud = _hour => 0,
} = {}) {
  const time = Date.parse(isoTime);
  const dayStart = floorTime(time, DAY_MS);
  const kpRows = range(0, 96, 3).map(hour => ({
    time: dayStart + hour * HOUR_MS,
    kp: getForecastKp(hour),
    observed: false,
  }));
  const cloudRows = range(96).map(hour => ({
    time: dayStart + hour * HOUR_MS,
    cloudTotal: getCloud(hour),
    cloudLow: null,
  }));
  const feedData = {
    minuteKp: liveKp === null ? undefined : {fetchedAt: time, value: [{time, kp: liveKp}]},
    kpForecast: {fetchedAt: time, value: kpRows.filter(row => row.kp !== null)},
    cloud: {fetchedAt: time, value: cloudRows.filter(row => row.cloudTotal !== null)},
  };
  return computeConditions(feedData, createObserver(coordinates), time);
}

export function createTestFormatter(changes = {}) {
  return createFormatter({
    units: 'metric',
    timeFormat: '24h',
    timeZone: 'UTC',
    deviceTimeZone: 'UTC',
    currentTime: Date.parse('2026-11-05T20:30Z'),
    ...changes,
  });
}
