import {sort} from 'd3-array';

import {type CalendarMonth, countMonthDays, getMonthDate, readMonth} from 'domain/history/calendar';
import {encodeKp, getDayDate, getUtcDate, type KpArchive, type MeasuredDay} from 'domain/history/kpArchive';
import {isKpAtLeast, KP_VALUES, STORM_KP} from 'domain/kp';
import {intersectIntervals, type Interval} from 'domain/series';
import {DAY_MS} from 'utils/duration';
import type {IsoDate} from 'utils/timeZone';

export const FIRST_EVENT_YEAR = 2010;

const FIRST_RANGE_DAY_COUNT = 15;

/** A geomagnetic storm in NASA's DONKI database. */
export interface StormEvent extends Interval {
  id: string;
  peakKp: number | null;
  /** The coronal mass ejections that DONKI links to the storm. */
  cmeCount: number;
  hasHighSpeedStream: boolean;
  /** Null unless the link uses https. */
  linkUrl: string | null;
}

export interface TimelineEntry {
  date: IsoDate;
  peakKp: number | null;
  /** Null for a storm day that only the archive records. */
  event: StormEvent | null;
}

/** Includes both dates. */
export interface DateRange {
  startDate: IsoDate;
  endDate: IsoDate;
}

/** DONKI accepts at most 30 days a request, so a month is requested in halves. */
export function splitMonth(month: CalendarMonth): [DateRange, DateRange] {
  return [
    {startDate: getMonthDate(month, 1), endDate: getMonthDate(month, FIRST_RANGE_DAY_COUNT)},
    {startDate: getMonthDate(month, FIRST_RANGE_DAY_COUNT + 1), endDate: getMonthDate(month, countMonthDays(month))},
  ];
}

function isDuringEvent(date: IsoDate, events: StormEvent[]): boolean {
  const start = Date.parse(date);
  return events.some(event => intersectIntervals(event, {start, end: start + DAY_MS}) !== null);
}

/** Lists `events` and the storm days of `month` that no event covers, newest first. */
export function buildStormTimeline(archive: KpArchive, month: CalendarMonth, events: StormEvent[]): TimelineEntry[] {
  const eventEntries = sort(events, event => -event.start).map(event => ({
    date: getUtcDate(event.start),
    peakKp: event.peakKp,
    event,
  }));
  const archiveEntries = readMonth(archive, month)
    .map((peakKp, dayOffset) => ({date: getMonthDate(month, dayOffset + 1), peakKp, event: null}))
    .filter(({date, peakKp}) => peakKp !== null && isKpAtLeast(peakKp, STORM_KP) && !isDuringEvent(date, events));
  return sort([...eventEntries, ...archiveEntries], entry => -Date.parse(entry.date));
}

/** Returns the storms that reached the highest Kp in the archive, newest first. Consecutive days are one storm. */
export function findRecordStorms({days}: KpArchive): MeasuredDay[] {
  const maxKp = KP_VALUES.findLast(kp => isKpAtLeast(kp, STORM_KP) && days.includes(encodeKp(kp)));
  if (maxKp === undefined) {
    return [];
  }
  const runs = [...days.matchAll(new RegExp(`${encodeKp(maxKp)}+`, 'g'))];
  return runs.map(run => ({date: getDayDate(run.index), maxKp})).reverse();
}
