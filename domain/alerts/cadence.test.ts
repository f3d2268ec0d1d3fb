import {advanceCadence, computeIntervalMinutes, needsLargeFeeds} from 'domain/alerts/cadence';
import {MIAMI} from 'tests/coordinates';
import {createConditions} from 'tests/createConditions';
import {MINUTE_MS} from 'utils/duration';

it.each([
  [3.33, 'Quiet', 3],
  [3, 'Growth', 3],
  [3, 'Onset', 3],
  [3, 'Expansion', 15],
  [2, 'Quiet', 15],
  [null, 'Unknown', 15],
])('after Kp 3, Kp %s in phase %s gives a %d-minute interval', (liveKp, phase, expectedMinutes) => {
  const cadence = advanceCadence({previousKp: 3, lastActiveAt: null}, {time: 0, liveKp, phase});

  expect(computeIntervalMinutes(cadence, true, 0)).toBe(expectedMinutes);
});

it.each([
  [59, 3],
  [60, 15],
])('after %d quiet minutes the interval is %d minutes', (quietMinutes, expectedMinutes) => {
  expect(computeIntervalMinutes({previousKp: 3, lastActiveAt: 0}, true, quietMinutes * MINUTE_MS)).toBe(
    expectedMinutes,
  );
});

it.each([
  ['in daylight', {liveKp: 8, isoTime: '2026-11-05T12:00Z'}, false],
  ['more than 2 below visibleKp', {liveKp: 2}, false],
  ['from 2 below visibleKp', {liveKp: 2.33}, true],
  ['when activity is unknown', {liveKp: null}, true],
  ['from Kp 5 without a visibleKp', {liveKp: 5, coordinates: MIAMI, isoTime: '2026-11-05T04:00Z'}, true],
])('decides on the large feeds %s', (_description, options, expected) => {
  expect(needsLargeFeeds(createConditions(options))).toBe(expected);
});
