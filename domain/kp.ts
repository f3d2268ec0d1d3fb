import {max, range} from 'd3-array';

import {type Sample, sliceWindow} from 'domain/series';
import {HOUR_MS} from 'utils/duration';

export const MAX_KP = 9;
export const KP_INTERVAL_MS = 3 * HOUR_MS;

/** Every Kp value in ascending order: 0, 1/3, 2/3, ... 9. */
export const KP_VALUES = range(3 * MAX_KP + 1).map(thirds => thirds / 3);

/** The lowest Kp of G1 to G5. */
const G_LEVEL_MIN_KP = [4.67, 5.67, 6.67, 7.67, 9];
export const STORM_KP = G_LEVEL_MIN_KP[0];

/** In a 3-hourly series, `time` is the start of the interval. */
export interface KpSample extends Sample {
  kp: number;
}

export interface KpForecastPoint extends KpSample {
  observed: boolean;
}

/** Kp moves in thirds. Comparing thirds makes 4.667 and 4.67 equal. */
export function convertToThirds(kp: number): number {
  return Math.round(3 * kp);
}

export function roundToNearestThird(kp: number): number {
  return convertToThirds(kp) / 3;
}

export function isKpAtLeast(kp: number, thresholdKp: number): boolean {
  return convertToThirds(kp) >= convertToThirds(thresholdKp);
}

/** Returns the NOAA geomagnetic storm level, from 0 to 5. */
export function computeGLevel(kp: number): number {
  return G_LEVEL_MIN_KP.filter(minKp => isKpAtLeast(kp, minKp)).length;
}

/** NOAA sometimes publishes a premature row for an interval that is still running. */
export function selectEndedIntervals(samples: KpSample[], time: number): KpSample[] {
  return samples.filter(sample => sample.time + KP_INTERVAL_MS <= time);
}

export function findKpAt(samples: KpSample[], time: number): number | null {
  return samples.find(sample => time >= sample.time && time < sample.time + KP_INTERVAL_MS)?.kp ?? null;
}

/** The 1-minute Kp resets to 0 every three hours, so the level is its maximum over the hour up to `time`. */
export function computeHourlyMaxKp(minuteSamples: KpSample[], time: number): number | null {
  return max(sliceWindow(minuteSamples, time, HOUR_MS), sample => sample.kp) ?? null;
}
