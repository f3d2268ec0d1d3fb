import {formatAge, formatBz, formatKp, formatNumber, formatPercent} from 'content/format';
import {createTestFormatter} from 'tests/createConditions';
import {MINUTE_MS} from 'utils/duration';

it.each([formatNumber, formatKp, formatBz, formatPercent, createTestFormatter().formatSpeed])(
  '%p shows a missing value as a dash',
  formatValue => {
    expect(formatValue(null)).toBe('—');
  },
);

it.each([
  [-12.4, '−12'],
  [2.04, '+2.0'],
  [-0.01, '0.0'],
])('formats Bz %d as %s', (bz, expectedText) => {
  expect(formatBz(bz)).toBe(expectedText);
});

it.each([
  [0.5, 'now'],
  [48, '48 min'],
  [200, '3 h'],
  [4400, '3 d'],
  [-60, '—'],
])('formats an age of %d minutes as %s', (ageMinutes, expectedText) => {
  expect(formatAge(0, ageMinutes * MINUTE_MS)).toBe(expectedText);
});

it('converts a distance to miles', () => {
  expect(createTestFormatter({units: 'imperial'}).formatDistance(120)).toBe('75 mi');
});

it('formats a time on the 12-hour clock', () => {
  expect(createTestFormatter({timeFormat: '12h'}).formatTime(Date.parse('2026-11-05T22:41Z'))).toBe('10:41\u00a0pm');
});

it.each([
  ['2026-11-05T14:52Z', '14:52'],
  ['2026-11-04T14:52Z', 'yesterday 14:52'],
  ['2026-11-01T14:52Z', '1 Nov, 14:52'],
])('formats the recent time %s as "%s"', (isoTime, expectedText) => {
  expect(createTestFormatter().formatRecentTime(Date.parse(isoTime))).toBe(expectedText);
});

it.each([
  ['Europe/London', null],
  ['Europe/Helsinki', 'UTC+2'],
  ['America/St_Johns', 'UTC−3:30'],
])('names the zone %s as %s on a device in UTC', (timeZone, expectedName) => {
  expect(createTestFormatter({timeZone}).formatForeignZone()).toBe(expectedName);
});

it('omits "yesterday" from a time within 12 hours', () => {
  const {formatRecentTime} = createTestFormatter({currentTime: Date.parse('2026-11-06T00:22Z')});

  expect(formatRecentTime(Date.parse('2026-11-05T23:01Z'))).toBe('23:01');
});
