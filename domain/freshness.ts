import {KP_INTERVAL_MS, type KpSample} from 'domain/kp';
import type {Sample, ValueSample} from 'domain/series';
import {HOUR_MS, MINUTE_MS} from 'utils/duration';

export const STALE_AFTER_MS = 15 * MINUTE_MS;
export const GRID_USABLE_FOR_MS = 30 * MINUTE_MS;

const MAX_KP_INTERVAL_AGE_MS = 6.5 * HOUR_MS;

/** A feed's parsed value and the time of its last successful download. */
export interface Download<Value> {
  value: Value;
  fetchedAt: number;
}

/** A value for display. Its age counts from `updatedAt`. */
export interface Reading<Value = number> {
  value: Value;
  updatedAt: number;
  isStale: boolean;
}

/** Data from the future is as unusable as old data: it means that the device's clock is wrong or was changed. */
export function isFresh(updatedAt: number, time: number, maxAgeMs: number = STALE_AFTER_MS): boolean {
  return Math.abs(time - updatedAt) <= maxAgeMs;
}

export function createReading<Value>(value: Value, updatedAt: number, time: number): Reading<Value> {
  return {value, updatedAt, isStale: !isFresh(updatedAt, time)};
}

/** The age of a minute feed counts from its newest valid sample, so a frozen feed turns stale. */
export function readNewestSample(samples: ValueSample[], time: number): Reading | null {
  const newest = samples.at(-1);
  return newest ? createReading(newest.value, newest.time, time) : null;
}

export function getFreshValue<Value>(reading: Reading<Value> | null): Value | null {
  return reading === null || reading.isStale ? null : reading.value;
}

/** A 3-hourly Kp is hours old when it is published, so its age counts from the download while it is current. */
export function readIntervalKp(sample: KpSample, fetchedAt: number, time: number): Reading {
  const isCurrent = time - sample.time <= MAX_KP_INTERVAL_AGE_MS;
  return createReading(sample.kp, isCurrent ? fetchedAt : sample.time + KP_INTERVAL_MS, time);
}

/** Returns null when the forecast, whose rows last `stepMs` each, does not reach past `time`. */
export function readForecast<Row extends Sample>(
  download: Download<Row[]> | undefined,
  stepMs: number,
  time: number,
): Reading<Row[]> | null {
  const lastRow = download?.value.at(-1);
  return download && lastRow && lastRow.time + stepMs > time
    ? createReading(download.value, download.fetchedAt, time)
    : null;
}
