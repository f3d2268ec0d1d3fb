import {SAMPLE_LOCATIONS} from 'dev/scenarios';
import {selectInitialTrip} from 'domain/planning/trip';

const {duluth, tromso} = SAMPLE_LOCATIONS;
const LAST_TRIP = {
  location: tromso,
  schedule: {firstNightDate: '2027-03-06', nightCount: 3, nightIndex: 1, timeOfDay: '22:00'},
};

it('starts tonight at the selected location without a last trip', () => {
  expect(selectInitialTrip(null, duluth, Date.parse('2027-03-01T21:00-06:00'))).toMatchObject({
    location: duluth,
    schedule: {firstNightDate: '2027-03-01'},
  });
});

it.each([
  ['before it starts', '2026-10-05T12:00+01:00'],
  ['until dawn after its last night', '2027-03-09T03:00+01:00'],
])('keeps the last trip %s', (_description, isoTime) => {
  expect(selectInitialTrip(LAST_TRIP, duluth, Date.parse(isoTime))).toEqual(LAST_TRIP);
});

it('moves a past trip to tonight at its destination', () => {
  expect(selectInitialTrip(LAST_TRIP, duluth, Date.parse('2027-03-09T06:00+01:00'))).toEqual({
    location: tromso,
    schedule: {firstNightDate: '2027-03-09', nightCount: 3, nightIndex: 0, timeOfDay: '22:00'},
  });
});
