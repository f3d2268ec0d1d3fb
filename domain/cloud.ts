import type {Sample} from 'domain/series';
import {HOUR_MS} from 'utils/duration';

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

/** Unknown cloud cover is not overcast. */
export function isOvercast(cloudTotal: number | null): boolean {
  return cloudTotal !== null && cloudTotal >= OVERCAST_PERCENT;
}
