import {computeHeadsUpKp, findHeadsUpTime, isNightExceptional} from 'domain/alerts/headsUp';

it.each([
  {overheadKp: 4.2, visibleKp: 4.33, customKp: null, expectedKp: 6.2},
  {overheadKp: 8.4, visibleKp: 4, customKp: null, expectedKp: 6},
  {overheadKp: -0.5, visibleKp: 1, customKp: null, expectedKp: 4.67},
  {overheadKp: 16, visibleKp: null, customKp: null, expectedKp: 18},
  {overheadKp: 4.2, visibleKp: 4.33, customKp: 3, expectedKp: 5},
])('needs Kp $expectedKp for a heads-up', input => {
  expect(computeHeadsUpKp(input, input)).toBeCloseTo(input.expectedKp);
});

it.each([
  [6, 49, true],
  [6, null, true],
  [6, 50, false],
  [5.67, 0, false],
  [null, 0, false],
])('Kp %s with cloud %s is exceptional at a threshold of 6: %s', (peakKp, meanCloud, expected) => {
  expect(isNightExceptional(peakKp, meanCloud, 6)).toBe(expected);
});

it.each([
  ['2026-10-10T03:00Z', '2026-10-10T12:00Z'],
  ['2026-10-10T15:59Z', '2026-10-10T15:59Z'],
  ['2026-10-10T16:00Z', '2026-10-11T12:00Z'],
])('at %s the next heads-up is at %s', (isoTime, expectedTime) => {
  expect(findHeadsUpTime(Date.parse(isoTime), 'UTC', null)).toBe(Date.parse(expectedTime));
});
