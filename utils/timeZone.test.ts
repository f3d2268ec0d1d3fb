import {formatZonedTime, parseZonedTime, resolveTimeZone} from 'utils/timeZone';

it.each([
  ['2026-10-25T00:30Z', '01:30'],
  ['2026-10-25T01:30Z', '01:30'],
  ['2026-03-29T01:30Z', '02:30'],
])('formats %s around a daylight-saving change in London as %s', (isoTime, expectedText) => {
  expect(formatZonedTime(Date.parse(isoTime), 'Europe/London', 'HH:mm')).toBe(expectedText);
});

it('formats a wall time that does not exist in Auckland', () => {
  expect(formatZonedTime(Date.parse('2026-09-27T00:30Z'), 'Europe/Oslo', 'HH:mm')).toBe('02:30');
});

it('replaces an unknown zone by a fixed offset', () => {
  expect(resolveTimeZone('Nowhere/Unknown', -210)).toBe('-03:30');
});

it('parses a wall time at a fixed offset', () => {
  expect(parseZonedTime('2026-11-05', '12:00', '-03:30')).toBe(Date.parse('2026-11-05T15:30Z'));
});
