import {maxIndex} from 'd3-array';

import {formatCount, formatKp, formatThresholdKp} from 'content/format';
import type {Readout} from 'content/readout';
import {describeStormLevel} from 'content/stormLevels';
import {type CalendarMonth, type DailyKp, getMonthDate, type YearSummary} from 'domain/history/calendar';
import {getDayDate, type KpArchive} from 'domain/history/kpArchive';
import type {StormEvent, TimelineEntry} from 'domain/history/storms';
import {computeGLevel} from 'domain/kp';
import {HOUR_MS} from 'utils/duration';
import {formatIsoDate, type IsoDate} from 'utils/timeZone';

export const SAMPLE_ARCHIVE_NOTICE = 'Sample data. Past Kp values are generated, not measured.';

/** Takes a date-fns pattern. The default gives "May 2024". */
export function formatMonth(month: CalendarMonth, pattern = 'MMMM yyyy'): string {
  return formatIsoDate(getMonthDate(month, 1), pattern);
}

export function describeArchiveEnd({days}: KpArchive, isOffline: boolean): string {
  const endDate = formatIsoDate(getDayDate(days.length - 1), 'd\u00a0MMM\u00a0yyyy');
  return `${isOffline ? 'Offline' : 'Could not update'}. Kp is shown up to ${endDate}.`;
}

export function composeYearTitle({year, measuredDayCount, stormDayCount}: YearSummary): string {
  if (measuredDayCount === 0) {
    return `No data for ${year} yet`;
  }
  return `${stormDayCount === 0 ? 'No storm days' : formatCount(stormDayCount, 'storm day')} in ${year}`;
}

export function describeReachedDays(dayCount: number): string {
  return dayCount === 0 ? 'not reached on any day' : `reached on ${formatCount(dayCount, 'day')}`;
}

export function describeVisibleDays(summary: YearSummary, locationName: string, visibleKp: number | null): string {
  const {visibleDayCount, measuredDayCount} = summary;
  if (visibleKp === null || visibleDayCount === null) {
    return `${locationName}: too far from the poles for aurora at any Kp.`;
  }
  const threshold = `${locationName} needs Kp\u00a0${formatThresholdKp(visibleKp)}`;
  return measuredDayCount === 0 ? `${threshold}.` : `${threshold}, ${describeReachedDays(visibleDayCount)}.`;
}

export function describeMonthPeak(month: CalendarMonth, dailyKp: DailyKp): string {
  const peakIndex = maxIndex(dailyKp, kp => kp);
  if (peakIndex < 0) {
    return 'No data for this month';
  }
  return `Peak Kp ${formatKp(dailyKp[peakIndex])} on ${formatIsoDate(getMonthDate(month, peakIndex + 1), 'd MMMM')}`;
}

/** DONKI can list a storm without a Kp, or with a Kp below G1. */
export function composeStormTitle(peakKp: number | null): string {
  return peakKp !== null && computeGLevel(peakKp) > 0 ? describeStormLevel(peakKp) : 'Storm';
}

export function composeDayReadout(date: IsoDate, maxKp: number | null): Readout {
  const label = formatIsoDate(date, 'EEE d MMM yyyy');
  if (maxKp === null) {
    return {label, value: 'No data'};
  }
  const stormLevel = computeGLevel(maxKp) > 0 ? ` · ${describeStormLevel(maxKp)}` : '';
  return {label, value: `Kp ${formatKp(maxKp)}${stormLevel}`};
}

export function describeStormPeak({date, peakKp}: TimelineEntry): string {
  return `${formatIsoDate(date, 'd MMM')}, peak Kp\u00a0${formatKp(peakKp)}`;
}

/** DONKI has no description field, so this is composed from the duration and the linked causes. */
export function describeStormEvent({start, end, cmeCount, hasHighSpeedStream}: StormEvent): string {
  const eruptions = cmeCount === 1 ? 'a solar eruption' : `${cmeCount} solar eruptions`;
  const causes = [cmeCount > 0 && eruptions, hasHighSpeedStream && 'fast solar wind'].filter(Boolean);
  const duration = `Lasted ${Math.round((end - start) / HOUR_MS)} hours`;
  return causes.length > 0 ? `${duration}, driven by ${causes.join(' and ')}.` : `${duration}.`;
}
