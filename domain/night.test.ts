import {createNight, findNextDarkDate, findNight, findTonight} from 'domain/night';
import {EDINBURGH, TROMSO} from 'tests/coordinates';
import {HOUR_MS} from 'utils/duration';

it.each([
  ['2026-11-05T11:59+13:00', '2026-11-04'],
  ['2026-11-05T12:00+13:00', '2026-11-05'],
])('puts %s in the night of %s', (isoTime, expectedDate) => {
  expect(findNight(Date.parse(isoTime), 'Pacific/Auckland').date).toBe(expectedDate);
});

it('lasts 25 hours when daylight saving ends', () => {
  const {start, end} = createNight('2026-10-24', 'Europe/London');

  expect(end - start).toBe(25 * HOUR_MS);
});

it.each([
  ['2026-11-05T03:00Z', '2026-11-04'],
  ['2026-11-05T09:00Z', '2026-11-05'],
])('at %s, tonight is the night of %s', (isoTime, expectedDate) => {
  expect(findTonight(EDINBURGH, Date.parse(isoTime), 'Europe/London').date).toBe(expectedDate);
});

it('finds the date on which darkness returns to Tromsø', () => {
  expect(findNextDarkDate(TROMSO, '2026-06-21', 'Europe/Oslo')).toBe('2026-09-01');
});
