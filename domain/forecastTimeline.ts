/** The data of the 3-day chart, on one time span. */
import {range} from 'd3-array';

import type {CloudHour} from 'domain/cloud';
import type {Conditions} from 'domain/conditions';
import {KP_INTERVAL_MS} from 'domain/kp';
import {findNight} from 'domain/night';
import {containsTime, intersectIntervals, type Interval} from 'domain/series';
import {findDarkInterval} from 'domain/sky';
import type {Coordinates} from 'domain/sphere';
import {floorTime, HOUR_MS} from 'utils/duration';

const DEFAULT_PAST_INTERVAL_COUNT = 2;
const FUTURE_DURATION_MS = 72 * HOUR_MS;

export interface KpInterval extends Interval {
  /** Null for a gap: NOAA has no row for the interval. */
  kp: number | null;
  /** False for a forecast, and for any interval that has not ended. */
  isObserved: boolean;
}

export interface ForecastTimeline {
  span: Interval;
  /** Every 3-hour interval of `span`, including the gaps. */
  kpIntervals: KpInterval[];
  /** Clipped to `span`. */
  darkIntervals: Interval[];
  /** An hour without a forecast is omitted. */
  cloudHours: CloudHour[];
}

/** The 3-hourly feed takes precedence over the forecast feed's copy of it, because the Kp card shows that feed. */
function createKpInterval({series, kpForecast, time}: Conditions, start: number): KpInterval {
  const end = start + KP_INTERVAL_MS;
  const measurement = series.kp.find(sample => sample.time === start);
  if (measurement) {
    return {start, end, kp: measurement.kp, isObserved: true};
  }
  const row = kpForecast?.value.find(point => point.time === start);
  return {start, end, kp: row?.kp ?? null, isObserved: row?.observed === true && end <= time};
}

function findDarkIntervals(coordinates: Coordinates, span: Interval, timeZone: string): Interval[] {
  const darkIntervals: Interval[] = [];
  for (let night = findNight(span.start, timeZone); night.start < span.end; night = findNight(night.end, timeZone)) {
    const darkness = findDarkInterval(coordinates, night);
    const clippedDarkness = darkness && intersectIntervals(darkness, span);
    if (clippedDarkness) {
      darkIntervals.push(clippedDarkness);
    }
  }
  return darkIntervals;
}

/** Spans `pastIntervalCount` ended Kp intervals, then 72 hours from the start of the current one. */
export function computeForecastTimeline(
  conditions: Conditions,
  timeZone: string,
  pastIntervalCount = DEFAULT_PAST_INTERVAL_COUNT,
): ForecastTimeline {
  const currentStart = floorTime(conditions.time, KP_INTERVAL_MS);
  const span = {start: currentStart - pastIntervalCount * KP_INTERVAL_MS, end: currentStart + FUTURE_DURATION_MS};
  return {
    span,
    kpIntervals: range(span.start, span.end, KP_INTERVAL_MS).map(start => createKpInterval(conditions, start)),
    darkIntervals: findDarkIntervals(conditions.observer, span, timeZone),
    cloudHours: (conditions.cloudForecast?.value ?? []).filter(hour => containsTime(span, hour.time)),
  };
}
