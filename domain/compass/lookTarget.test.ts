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
  {name: 'Miami', coordinates: MIAMI, expectedBearing: 0},
])('points to bearing $expectedBearing in $name without data', ({coordinates, expectedBearing}) => {
  expect(findTarget(createObserver(coordinates), NIGHT_TIME, null).bearing).toBe(expectedBearing);
});
