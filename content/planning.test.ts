import {composeOddsTitle, describeNightSky, describeOddsBasis, describeSimulation} from 'content/planning';
import {SAMPLE_LOCATIONS} from 'dev/scenarios';
import {computeStayNights} from 'domain/planning/stay';
import {createTestFormatter} from 'tests/createConditions';

const {tromso} = SAMPLE_LOCATIONS;
const formatter = createTestFormatter({timeZone: tromso.timeZone});

it.each([
  ['2027-06-21', tromso.lat, /^Midnight sun: no darkness\./],
  ['2027-04-25', tromso.lat, /^Twilight all night: no darkness\./],
  ['2026-12-21', tromso.lat, /^Polar night: dark 15:3\d to 07:4\d local time/],
  ['2026-12-21', 85, /^Polar night: dark around the clock\./],
])('describes the night of %s at latitude %d', (date, lat, expectedPattern) => {
  const [night] = computeStayNights({...tromso, lat}, date, 1);

  expect(describeNightSky(night, formatter)).toMatch(expectedPattern);
});

it.each([
  [false, 9, 'Daylight hides the aurora at this time.'],
  [true, 1, 'Too quiet. It is visible here from about Kp\u00a03.0.'],
  [true, 3, 'The aurora is out of range at this hour.'],
])('gives the reason for None with isDark=%p at Kp %i', (isDark, kp, expectedText) => {
  expect(describeSimulation({isDark, verdict: 'None', view: null}, kp, 3)).toBe(expectedText);
});

it('says how many nights the odds skip', () => {
  expect(describeOddsBasis({darkNightCount: 2}, 5)).toContain('leaving out 3 nights without darkness');
});

it('gives no share when no year covers the dates', () => {
  expect(composeOddsTitle({yearCount: 0, visible: {reachedYearCount: 0}})).toBe('No record of these dates');
});
