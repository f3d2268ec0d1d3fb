import {describeCheck, describeLogDate} from 'content/alerts/logs';
import {createCheckRecord} from 'tests/sampleEntries';

it.each([
  ['2027-01-03', 'Today'],
  ['2027-01-02', 'Yesterday'],
  ['2027-01-01', 'Friday 1 January'],
  ['2026-12-31', '31 December 2026'],
])('on 2027-01-03, describes %s as "%s"', (date, expectedText) => {
  expect(describeLogDate(date, '2027-01-03')).toBe(expectedText);
});

it.each([
  [{nextIntervalMinutes: 3}, 'Kp 5.3, storm mode'],
  [{failedFeedCount: 1}, 'Kp 5.3, 1\u00a0download failed'],
  [{liveKp: null, failedFeedCount: 6}, 'Could not get data'],
  [{liveKp: null}, 'No current Kp from NOAA'],
])('describes a check with %j', (changes, expectedText) => {
  expect(describeCheck(createCheckRecord(changes))).toBe(expectedText);
});
