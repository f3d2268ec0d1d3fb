import {deriveEffectiveSettings, isInQuietHours} from 'domain/alerts/settings';

const SAVED_SETTINGS = {
  visibleNow: true,
  goNow: false,
  daytime: true,
  thresholdMode: 'custom',
  customKp: 3,
  stormMode: true,
  quietHours: true,
  quietStart: '23:00',
  quietEnd: '06:00',
};
const ENTITLEMENT = {pro: true, expiresAt: 1000, lastCheckedAt: 0};

it('applies the Pro settings while Pro is active', () => {
  expect(deriveEffectiveSettings(SAVED_SETTINGS, ENTITLEMENT, 999)).toMatchObject({
    customKp: 3,
    stormMode: true,
    quietHours: {start: '23:00', end: '06:00'},
  });
});

it('falls back to the free values when Pro expires', () => {
  expect(deriveEffectiveSettings(SAVED_SETTINGS, ENTITLEMENT, 1000)).toMatchObject({
    goNow: false,
    customKp: null,
    stormMode: false,
    quietHours: null,
  });
});

it.each([
  ['22:59', false],
  ['23:00', true],
  ['01:00', true],
  ['06:00', false],
])('%s is within 23:00 to 06:00: %s', (timeOfDay, expected) => {
  const time = Date.parse(`2026-10-10T${timeOfDay}+03:00`);

  expect(isInQuietHours({start: '23:00', end: '06:00'}, time, 'Europe/Helsinki')).toBe(expected);
});
