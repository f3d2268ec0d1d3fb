import {changeNightCount, changeScheduleTime, getScheduleTime} from 'domain/planning/schedule';

const TIME_ZONE = 'Europe/Oslo';
const SCHEDULE = {firstNightDate: '2027-03-06', nightCount: 5, nightIndex: 2, timeOfDay: '23:00'};

it.each([
  ['12:00', '2027-03-08T12:00+01:00'],
  ['23:00', '2027-03-08T23:00+01:00'],
  ['01:30', '2027-03-09T01:30+01:00'],
])('reads %s in the night of 8 March as %s', (timeOfDay, expectedTime) => {
  expect(getScheduleTime({...SCHEDULE, timeOfDay}, TIME_ZONE)).toBe(Date.parse(expectedTime));
});

it('keeps the stay when the new time is in the simulated night', () => {
  expect(changeScheduleTime(SCHEDULE, Date.parse('2027-03-09T02:00+01:00'), TIME_ZONE)).toEqual({
    ...SCHEDULE,
    timeOfDay: '02:00',
  });
});

it('starts the stay with the night of any other time', () => {
  expect(changeScheduleTime(SCHEDULE, Date.parse('2028-01-01T00:30+01:00'), TIME_ZONE)).toEqual({
    firstNightDate: '2027-12-31',
    nightCount: 5,
    nightIndex: 0,
    timeOfDay: '00:30',
  });
});

it.each([
  [0, 1],
  [15, 14],
])('limits a stay of %i nights to %i', (requestedCount, expectedCount) => {
  expect(changeNightCount(SCHEDULE, requestedCount).nightCount).toBe(expectedCount);
});

it('simulates the last night when the simulated one is removed', () => {
  expect(changeNightCount(SCHEDULE, 2).nightIndex).toBe(1);
});
