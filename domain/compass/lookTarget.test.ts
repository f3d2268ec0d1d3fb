import {findLookTarget} from 'domain/compass/lookTarget';
import {createObserver} from 'domain/observer';
import {computeVisibility} from 'domain/visibility';

const EDINBURGH = createObserver({lat: 55.95, lon: -3.19});
const NIGHT = Date.parse('2026-11-05T22:00Z');
const NOON = Date.parse('2026-11-05T12:00Z');

function findTarget(observer, time, kp) {
  return findLookTarget(observer, computeVisibility({observer, time, kp}));
}

it('points where the visibility rule does when aurora is visible', () => {
  const {bearing, elevation} = computeVisibility({observer: EDINBURGH, time: NIGHT, kp: 6}).view;

  expect(findTarget(EDINBURGH, NIGHT, 6)).toEqual({kind: 'aurora', bearing, elevation});
});

it.each([
  ['outOfRange', NIGHT, 0],
  ['unknown', NIGHT, null],
  ['daylight', NOON, 6],
])('gives %s as the reason for having nothing to see', (expectedKind, time, kp) => {
  expect(findTarget(EDINBURGH, time, kp).kind).toBe(expectedKind);
});

it.each([
  {name: 'Edinburgh', lat: 55.95, lon: -3.19, expectedBearing: 0},
  {name: 'Hobart', lat: -42.88, lon: 147.33, expectedBearing: 180},
  {name: 'Miami', lat: 25.76, lon: -80.19, expectedBearing: 0},
])('points to bearing $expectedBearing in $name without data', ({lat, lon, expectedBearing}) => {
  expect(findTarget(createObserver({lat, lon}), NIGHT, null).bearing).toBe(expectedBearing);
});
