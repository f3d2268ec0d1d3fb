import {describeMoonPhase} from 'content/sky';
import {SAMPLE_LOCATIONS} from 'dev/scenarios';
import {computeStayNights} from 'domain/planning/stay';

const {tromso} = SAMPLE_LOCATIONS;

function computeNight(date, location = tromso) {
  return computeStayNights(location, date, 1)[0];
}

describe.each([
  ['2027-03-08', 9.0, 'new moon'],
  ['2027-03-22', 6.7, 'full moon'],
])('Tromsø on %s', (date, expectedHours, expectedPhase) => {
  it(`has ${expectedHours} dark hours`, () => {
    expect(computeNight(date).darkHours).toBeCloseTo(expectedHours, 1);
  });

  it(`has a ${expectedPhase}`, () => {
    expect(describeMoonPhase(computeNight(date).moon)).toBe(expectedPhase);
  });
});

it('has no darkness under the midnight sun', () => {
  expect(computeNight('2027-06-21')).toMatchObject({darkness: null, darkHours: 0, isMidnightSun: true});
});

it('distinguishes twilight all night from the midnight sun', () => {
  expect(computeNight('2027-04-25')).toMatchObject({darkness: null, isMidnightSun: false});
});

it('excludes the noon twilight of the polar night from the dark hours', () => {
  expect(computeNight('2026-12-21')).toMatchObject({isPolarNight: true, darkHours: expect.closeTo(16, 0)});
});

it('has 24 dark hours near the pole in midwinter', () => {
  expect(computeNight('2026-12-21', {...tromso, lat: 85}).darkHours).toBe(24);
});

it.each([
  ['2027-12-30', ['2027-12-30', '2027-12-31', '2028-01-01']],
  ['2028-02-28', ['2028-02-28', '2028-02-29', '2028-03-01']],
  ['2027-03-27', ['2027-03-27', '2027-03-28', '2027-03-29']],
])('lists consecutive nights from %s', (firstNightDate, expectedDates) => {
  expect(computeStayNights(tromso, firstNightDate, 3).map(night => night.date)).toEqual(expectedDates);
});
