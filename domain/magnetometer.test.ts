import {areAllSatellitesOnDayside, isOnNightside} from 'domain/magnetometer';

it.each([
  [19, '23:00', false],
  [19, '23:01', true],
  [19, '11:00', true],
  [19, '11:01', false],
  [18, '03:07', false],
  [18, '03:08', true],
  [18, '15:07', true],
  [18, '15:08', false],
  [20, '05:00', false],
])('isOnNightside for GOES-%d at %s UTC is %s', (satellite, timeOfDay, expected) => {
  expect(isOnNightside(satellite, Date.parse(`2026-10-06T${timeOfDay}Z`))).toBe(expected);
});

it.each([
  ['15:07', false],
  ['15:08', true],
  ['23:00', true],
  ['23:01', false],
])('areAllSatellitesOnDayside at %s UTC is %s', (timeOfDay, expected) => {
  expect(areAllSatellitesOnDayside(Date.parse(`2026-10-06T${timeOfDay}Z`))).toBe(expected);
});
