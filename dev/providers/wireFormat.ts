import {range} from 'd3-array';

import type {Scenario} from 'dev/scenarios';
import {KP_INTERVAL_MS, roundToNearestThird} from 'domain/kp';
import {floorTime, MINUTE_MS} from 'utils/duration';
import {roundToDigits} from 'utils/math';

export interface ProviderRequest {
  scenario: Scenario;
  time: number;
  url: URL;
}

/** Maps the end of a URL path to the function that builds its body: a string as it is, anything else as JSON. */
export type Routes = Record<string, (request: ProviderRequest) => unknown>;

export function getScenarioMinute({startTime}: Scenario, time: number): number {
  return (time - startTime) / MINUTE_MS;
}

/** Returns `rowCount` ascending times, `stepMs` apart, of which the last is at or before `endTime`. */
export function listRowTimes(endTime: number, stepMs: number, rowCount: number): number[] {
  return range(rowCount).map(index => floorTime(endTime, stepMs) - (rowCount - 1 - index) * stepMs);
}

/** UTC without the `Z` suffix, which most feeds omit. */
export function formatTimeTag(time: number): string {
  return new Date(time).toISOString().slice(0, 19);
}

/** NOAA writes Kp in thirds, with two decimals. */
export function roundKp(kp: number): number {
  return roundToDigits(roundToNearestThird(kp), 2);
}

export function getScenarioIntervalKp(scenario: Scenario, intervalStart: number): number {
  return roundKp(scenario.getKp(getScenarioMinute(scenario, intervalStart + KP_INTERVAL_MS / 2)));
}
