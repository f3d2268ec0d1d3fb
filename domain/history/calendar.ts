import {range} from 'd3-array';

import {ARCHIVE_START_YEAR, getDayIndex, getUtcDate, type KpArchive, readMaxKp} from 'domain/history/kpArchive';
import {isKpAtLeast, STORM_KP} from 'domain/kp';
import {MONTHS_PER_YEAR} from 'utils/duration';
import {clampValue} from 'utils/math';
import type {IsoDate} from 'utils/timeZone';

export interface CalendarMonth {
  year: number;
  /** 0 is January. */
  monthIndex: number;
}

/** The maximum Kp of each day of a month, starting with day 1. */
export type DailyKp = (number | null)[];

export interface YearSummary {
  year: number;
  months: DailyKp[];
  measuredDayCount: number;
  /** The days that have ended and have no value. */
  missingDayCount: number;
  stormDayCount: number;
  /** The days that reached `visibleKp`. Null when `visibleKp` is null. */
  visibleDayCount: number | null;
}

export const FIRST_MONTH: CalendarMonth = {year: ARCHIVE_START_YEAR, monthIndex: 0};

export function getUtcMonth(time: number): CalendarMonth {
  const date = new Date(time);
  return {year: date.getUTCFullYear(), monthIndex: date.getUTCMonth()};
}

function getMonthStart({year, monthIndex}: CalendarMonth): number {
  return Date.UTC(year, monthIndex);
}

export function addMonths({year, monthIndex}: CalendarMonth, monthCount: number): CalendarMonth {
  return getUtcMonth(Date.UTC(year, monthIndex + monthCount));
}

export function isMonthBefore(month: CalendarMonth, otherMonth: CalendarMonth): boolean {
  return getMonthStart(month) < getMonthStart(otherMonth);
}

/** Limits `month` to the range from FIRST_MONTH to `lastMonth`. */
export function clampMonth(month: CalendarMonth, lastMonth: CalendarMonth): CalendarMonth {
  return getUtcMonth(clampValue(getMonthStart(month), getMonthStart(FIRST_MONTH), getMonthStart(lastMonth)));
}

export function countMonthDays({year, monthIndex}: CalendarMonth): number {
  return new Date(Date.UTC(year, monthIndex + 1, 0)).getUTCDate();
}

export function getMonthDate({year, monthIndex}: CalendarMonth, dayOfMonth: number): IsoDate {
  return getUtcDate(Date.UTC(year, monthIndex, dayOfMonth));
}

export function readMonth({days}: KpArchive, month: CalendarMonth): DailyKp {
  const firstDayIndex = getDayIndex(getMonthStart(month));
  return range(countMonthDays(month)).map(dayOffset => readMaxKp(days, firstDayIndex + dayOffset));
}

export function countDaysAtKp(dailyKp: DailyKp, thresholdKp: number): number {
  return dailyKp.filter(kp => kp !== null && isKpAtLeast(kp, thresholdKp)).length;
}

export function summarizeYear(archive: KpArchive, year: number, visibleKp: number | null, today: IsoDate): YearSummary {
  const months = range(MONTHS_PER_YEAR).map(monthIndex => readMonth(archive, {year, monthIndex}));
  const dailyKp = months.flat();
  const endedDayCount = getDayIndex(Date.parse(today)) - getDayIndex(Date.UTC(year, 0));
  return {
    year,
    months,
    measuredDayCount: dailyKp.filter(kp => kp !== null).length,
    missingDayCount: dailyKp.filter((kp, dayOffset) => kp === null && dayOffset < endedDayCount).length,
    stormDayCount: countDaysAtKp(dailyKp, STORM_KP),
    visibleDayCount: visibleKp === null ? null : countDaysAtKp(dailyKp, visibleKp),
  };
}
