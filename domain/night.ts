import type {Interval} from 'domain/series';
import {findDarkInterval} from 'domain/sky';
import type {Coordinates} from 'domain/sphere';
import {HOUR_MS} from 'utils/duration';
import {addDaysToDate, getZonedDate, type IsoDate, parseZonedTime} from 'utils/timeZone';

export const NOON = '12:00';
/** A night without darkness stops being "tonight" this long before noon. */
const MORNING_DURATION_MS = 6 * HOUR_MS;
const MAX_DAYS_WITHOUT_DARKNESS = 366;

/** The interval from noon on `date` to noon on the next day. */
export interface Night extends Interval {
  date: IsoDate;
}

export function createNight(date: IsoDate, timeZone: string): Night {
  return {
    date,
    start: parseZonedTime(date, NOON, timeZone),
    end: parseZonedTime(addDaysToDate(date, 1), NOON, timeZone),
  };
}

/** Returns the night that contains `time`. */
export function findNight(time: number, timeZone: string): Night {
  const date = getZonedDate(time, timeZone);
  const isAfterNoon = time >= parseZonedTime(date, NOON, timeZone);
  return createNight(isAfterNoon ? date : addDaysToDate(date, -1), timeZone);
}

/** Returns the night that people call "tonight": after dawn, the one that starts at the coming noon. */
export function findTonight(coordinates: Coordinates, time: number, timeZone: string): Night {
  const night = findNight(time, timeZone);
  const dawn = findDarkInterval(coordinates, night)?.end ?? night.end - MORNING_DURATION_MS;
  return time < dawn ? night : createNight(addDaysToDate(night.date, 1), timeZone);
}

/** Returns the date of the first night after `date` that gets dark. */
export function findNextDarkDate(coordinates: Coordinates, date: IsoDate, timeZone: string): IsoDate | null {
  for (let dayCount = 1; dayCount <= MAX_DAYS_WITHOUT_DARKNESS; dayCount++) {
    const night = createNight(addDaysToDate(date, dayCount), timeZone);
    if (findDarkInterval(coordinates, night)) {
      return night.date;
    }
  }
  return null;
}
