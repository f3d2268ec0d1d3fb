import {
  composeDayReadout,
  composeYearTitle,
  describeMonthPeak,
  describeStormEvent,
  describeVisibleDays,
} from 'content/history';
import {HOUR_MS} from 'utils/duration';

it.each([
  [365, 1, '1 storm day in 2009'],
  [365, 0, 'No storm days in 2009'],
  [0, 0, 'No data for 2009 yet'],
])('titles a year of %i measured days and %i storm days', (measuredDayCount, stormDayCount, expectedTitle) => {
  expect(composeYearTitle({year: 2009, measuredDayCount, stormDayCount})).toBe(expectedTitle);
});

it('says when no Kp makes the aurora visible', () => {
  expect(describeVisibleDays({visibleDayCount: null}, 'Miami', null)).toBe(
    'Miami: too far from the poles for aurora at any Kp.',
  );
});

it.each([
  [[null, 0], 'Peak Kp 0.0 on 2 May'],
  [[null, null], 'No data for this month'],
])('describes the peak of %j', (dailyKp, expectedText) => {
  expect(describeMonthPeak({year: 2024, monthIndex: 4}, dailyKp)).toBe(expectedText);
});

it.each([
  [null, 'No data'],
  [0, 'Kp 0.0'],
  [26 / 3, 'Kp 8.7 · Severe storm'],
])('reads out a daily maximum of %p', (maxKp, expectedValue) => {
  expect(composeDayReadout('2024-05-10', maxKp)).toEqual({label: 'Fri 10 May 2024', value: expectedValue});
});

it.each([
  [0, false, 'Lasted 6 hours.'],
  [1, false, 'Lasted 6 hours, driven by a solar eruption.'],
  [2, true, 'Lasted 6 hours, driven by 2 solar eruptions and fast solar wind.'],
])('describes a storm with cmeCount=%i and hasHighSpeedStream=%p', (cmeCount, hasHighSpeedStream, expectedText) => {
  expect(describeStormEvent({start: 0, end: 6 * HOUR_MS, cmeCount, hasHighSpeedStream})).toBe(expectedText);
});
