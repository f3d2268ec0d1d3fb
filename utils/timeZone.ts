import {UTCDateMini} from '@date-fns/utc/date/mini';
import {formatInTimeZone} from 'date-fns-tz/formatInTimeZone';
import {fromZonedTime} from 'date-fns-tz/fromZonedTime';
import {getTimezoneOffset} from 'date-fns-tz/getTimezoneOffset';
import {format} from 'date-fns/format';

import {DAY_MS} from 'utils/duration';

/** A calendar date without a time zone, as `yyyy-MM-dd`. */
export type IsoDate = string;

export function isValidTimeZone(timeZone: string): boolean {
  return timeZone !== '' && !Number.isNaN(getTimezoneOffset(timeZone));
}

/** Hermes has rejected valid IANA names. Such a name is replaced by a fixed offset, for example `-07:00`. */
export function resolveTimeZone(timeZone: string | null, fallbackOffsetMinutes: number): string {
  if (timeZone !== null && isValidTimeZone(timeZone)) {
    return timeZone;
  }
  const sign = fallbackOffsetMinutes < 0 ? '-' : '+';
  return sign + format(new UTCDateMini(2000, 0, 1, 0, Math.abs(fallbackOffsetMinutes)), 'HH:mm');
}

export function getUtcOffsetMs(time: number, timeZone: string): number {
  // getTimezoneOffset(timeZone, time) reads `time` as a wall time, which is wrong near a daylight-saving change.
  return getTimezoneOffset(formatInTimeZone(time, timeZone, 'xxx'));
}

/** Unlike formatInTimeZone, this is also correct for a wall time that the device's own zone skips. */
export function formatZonedTime(time: number, timeZone: string, pattern: string): string {
  return format(new UTCDateMini(time + getUtcOffsetMs(time, timeZone)), pattern);
}

export function getZonedDate(time: number, timeZone: string): IsoDate {
  return formatZonedTime(time, timeZone, 'yyyy-MM-dd');
}

/** Returns the instant at which clocks in `timeZone` show `timeOfDay` (`HH:mm`) on `date`. */
export function parseZonedTime(date: IsoDate, timeOfDay: string, timeZone: string): number {
  return fromZonedTime(`${date}T${timeOfDay}:00`, timeZone).getTime();
}

export function addDaysToDate(date: IsoDate, dayCount: number): IsoDate {
  return new Date(Date.parse(date) + dayCount * DAY_MS).toISOString().slice(0, 10);
}

export function formatIsoDate(date: IsoDate, pattern: string): string {
  return format(new UTCDateMini(Date.parse(date)), pattern);
}

/** A time of day is edited and formatted in this zone, which has no daylight-saving gap. */
export const TIME_OF_DAY_ZONE = 'UTC';

/** Returns an instant at which clocks in TIME_OF_DAY_ZONE show `timeOfDay` (`HH:mm`). */
export function parseTimeOfDay(timeOfDay: string): number {
  return parseZonedTime('2000-01-01', timeOfDay, TIME_OF_DAY_ZONE);
}
