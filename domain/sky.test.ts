import fc from 'fast-check';

import {createNight} from 'domain/night';
import {containsTime} from 'domain/series';
import {computeMoon, computeSunAltitude, findDarkInterval, isDarkAt, isMoonBright} from 'domain/sky';
import {EDINBURGH, TROMSO} from 'tests/coordinates';
import {MINUTE_MS} from 'utils/duration';
import {addDaysToDate} from 'utils/timeZone';

it('computes the geometric sun altitude', () => {
  expect(computeSunAltitude(EDINBURGH, Date.parse('2024-10-10T22:00Z'))).toBeCloseTo(-35.7, 1);
});

it('finds no darkness under the midnight sun', () => {
  expect(findDarkInterval(TROMSO, createNight('2027-06-21', 'Europe/Oslo'))).toBeNull();
});

it('finds darkness from noon to noon in the polar night', () => {
  const {start, end} = createNight('2026-12-21', 'UTC');

  expect(findDarkInterval({lat: 85, lon: 0}, {start, end})).toEqual({start, end});
});

it('returns a dark interval that agrees with isDarkAt', () => {
  const property = fc.property(fc.integer({min: -75, max: 75}), fc.nat(364), fc.nat(1439), (lat, dayCount, minute) => {
    const night = createNight(addDaysToDate('2027-01-01', dayCount), 'Europe/Oslo');
    const time = night.start + minute * MINUTE_MS;
    const darkness = findDarkInterval({lat, lon: 10}, night);

    expect(darkness !== null && containsTime(darkness, time)).toBe(isDarkAt({lat, lon: 10}, time));
  });
  fc.assert(property, {seed: 1, numRuns: 300});
});

it.each([
  ['2027-03-22T23:00Z', true],
  ['2027-03-22T12:00Z', false],
])('counts the full moon at %s as bright only when it is up', (isoTime, expected) => {
  expect(isMoonBright(computeMoon(EDINBURGH, Date.parse(isoTime)))).toBe(expected);
});
