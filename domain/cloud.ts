import type {Reading} from 'domain/freshness';
import type {Sample} from 'domain/series';
import {HOUR_MS} from 'utils/duration';

export const CLEAR_BELOW_PERCENT = 20;
export const CLOUDY_FROM_PERCENT = 50;
/** At this cloud cover, in percent, the sky counts as overcast and alerts are suppressed. */
export const OVERCAST_PERCENT = 75;

/** The cloud cover, in percent, of the hour that starts at `time`. */
export interface CloudHour extends Sample {
  cloudTotal: number;
  cloudLow: number | null;
}

export function findCloudHour(hours: CloudHour[], time: number): CloudHour | null {
  return hours.find(hour => time >= hour.time && time < hour.time + HOUR_MS) ?? null;
}

/** Returns the hour of `forecast` that contains `time`, with the age of `forecast`. */
export function readCloudHour(forecast: Reading<CloudHour[]> | null, time: number): Reading<CloudHour> | null {
  const hour = findCloudHour(forecast?.value ?? [], time);
  return forecast && hour && {...forecast, value: hour};
}

/** Unknown cloud cover is not overcast. */
export function isOvercast(cloudTotal: number | null): boolean {
  return cloudTotal !== null && cloudTotal >= OVERCAST_PERCENT;
}
