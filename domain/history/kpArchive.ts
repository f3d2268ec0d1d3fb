/** The daily maximum Kp since 1932, at one character a day. Every date here is a UTC date. */
import {convertToThirds} from 'domain/kp';
import {DAY_MS} from 'utils/duration';
import {addDaysToDate, type IsoDate} from 'utils/timeZone';

export const ARCHIVE_START_YEAR = 1932;

const ARCHIVE_START_DATE = `${ARCHIVE_START_YEAR}-01-01`;
const ARCHIVE_START_TIME = Date.parse(ARCHIVE_START_DATE);
const MISSING_DAY = '-';
/** Kp has 28 values, so its thirds fit one digit of this radix. */
const THIRDS_RADIX = 28;

export interface KpArchive {
  /** One `encodeKp` character a day, addressed by `getDayIndex`. */
  days: string;
  /** True for a generated series, which screens must label. */
  isSample: boolean;
}

export interface MeasuredDay {
  date: IsoDate;
  maxKp: number;
}

export function encodeKp(kp: number | null): string {
  return kp === null ? MISSING_DAY : convertToThirds(kp).toString(THIRDS_RADIX);
}

/** Returns the index of the day that contains `time`. */
export function getDayIndex(time: number): number {
  return Math.floor((time - ARCHIVE_START_TIME) / DAY_MS);
}

export function getDayDate(dayIndex: number): IsoDate {
  return addDaysToDate(ARCHIVE_START_DATE, dayIndex);
}

export function getUtcDate(time: number): IsoDate {
  return getDayDate(getDayIndex(time));
}

/** Returns null for a missing day and for a `dayIndex` outside `days`. */
export function readMaxKp(days: string, dayIndex: number): number | null {
  const thirds = parseInt(days.charAt(dayIndex), THIRDS_RADIX);
  return Number.isNaN(thirds) ? null : thirds / 3;
}

/** Adds the `recentDays` that `archive` lacks. Days between the two stay missing. */
export function extendArchive(archive: KpArchive, recentDays: MeasuredDay[]): KpArchive {
  let {days} = archive;
  for (const {date, maxKp} of recentDays) {
    const dayIndex = getDayIndex(Date.parse(date));
    if (dayIndex >= 0 && readMaxKp(days, dayIndex) === null) {
      days = days.slice(0, dayIndex).padEnd(dayIndex, MISSING_DAY) + encodeKp(maxKp) + days.slice(dayIndex + 1);
    }
  }
  return {...archive, days};
}
