import {addMonths, clampMonth, FIRST_MONTH, readMonth, summarizeYear} from 'domain/history/calendar';
import {createKpArchive} from 'tests/history/createKpArchive';

const TODAY = '2026-10-06';
const LAST_MONTH = {year: 2026, monthIndex: 9};

it('steps from January to December of the previous year', () => {
  expect(addMonths({year: 2024, monthIndex: 0}, -1)).toEqual({year: 2023, monthIndex: 11});
});

it.each([
  [{year: 1931, monthIndex: 11}, FIRST_MONTH],
  [{year: 2026, monthIndex: 11}, LAST_MONTH],
])('limits the month %j to %j', (month, expectedMonth) => {
  expect(clampMonth(month, LAST_MONTH)).toEqual(expectedMonth);
});

it.each([
  [1932, 29],
  [1933, 28],
])('ends February %i on day %i', (year, dayCount) => {
  const archive = createKpArchive('1933-12-31', {[`${year}-02-${dayCount}`]: 7});

  expect(readMonth(archive, {year, monthIndex: 1})).toEqual([...Array(dayCount - 1).fill(1), 7]);
});

describe('summarizeYear', () => {
  const archive = createKpArchive('1933-01-10', {
    '1932-03-01': 4.33,
    '1932-03-02': 4.67,
    '1932-06-01': null,
    '1932-12-31': 5,
    '1933-01-01': 9,
  });

  it('counts the days of Kp 4.67 or more as storm days', () => {
    expect(summarizeYear(archive, 1932, null, TODAY).stormDayCount).toBe(2);
  });

  it.each([
    [4.33, 3],
    [4.93, 1],
    [null, null],
  ])('counts the days that reached a visibleKp of %p', (visibleKp, expectedCount) => {
    expect(summarizeYear(archive, 1932, visibleKp, TODAY).visibleDayCount).toBe(expectedCount);
  });

  it('counts a gap as missing', () => {
    expect(summarizeYear(archive, 1932, null, TODAY)).toMatchObject({measuredDayCount: 365, missingDayCount: 1});
  });

  it('does not count today or later days as missing', () => {
    expect(summarizeYear(archive, 1933, null, '1933-01-14').missingDayCount).toBe(3);
  });
});
