import {findLookTarget} from 'domain/compass/lookTarget';
import {createObserver} from 'domain/observer';
import {computeVisibility} from 'domain/visibility';
import {EDINBURGH, HOBART, MIAMI} from 'tests/coordinates';

const OBSERVER = createObserver(EDINBURGH);
const NIGHT_TIME = Date.parse('2026-11-05T22:00Z');
const NOON_TIME = Date.parse('2026-11-05T12:00Z');

function findTarget(observer, time, kp) {
  return findLookTarget(observer, computeVisibility({observer, time, kp}));
}

it('points where the visibility rule does when aurora is visible', () => {
  const {bearing, elevation} = computeVisibility({observer: OBSERVER, time: NIGHT_TIME, kp: 6}).view;

  expect(findTarget(OBSERVER, NIGHT_TIME, 6)).toEqual({kind: 'aurora', bearing, elevation});
});

it.each([
  ['outOfRange', NIGHT_TIME, 0],
  ['unknown', NIGHT_TIME, null],
  ['daylight', NOON_TIME, 6],
])('gives %s as the reason for having nothing to see', (expectedKind, time, kp) => {
  expect(findTarget(OBSERVER, time, kp).kind).toBe(expectedKind);
});

it.each([
  {name: 'Edinburgh', coordinates: EDINBURGH, expectedBearing: 0},
  {name: 'Hobart', coordinates: HOBART, expectedBearing: 180},
])('points to bearing $expectedBearing in $name without data', ({coordinates, expectedBearing}) => {
  expect(findTarget(createObserver(coordinates), NIGHT_TIME, null).bearing).toBe(expectedBearing);
});

it.each([
  ['at night', '2026-11-06T04:00Z', 5],
  ['by day', '2026-11-05T17:00Z', 5],
  ['without data', '2026-11-06T04:00Z', null],
])('gives tooFar %s where no Kp makes the aurora visible', (_description, isoTime, kp) => {
  expect(findTarget(createObserver(MIAMI), Date.parse(isoTime), kp).kind).toBe('tooFar');
});
