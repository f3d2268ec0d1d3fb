/** The solar wind between the L1 point and Earth. */
import {mean, range} from 'd3-array';

import type {Reading} from 'domain/freshness';
import {sliceWindow, type ValueSample} from 'domain/series';
import {computeArrivalMinutes} from 'domain/solarWind';
import {MINUTE_MS} from 'utils/duration';

const MAX_SEGMENT_COUNT = 30;

export interface WindSegment {
  /** The mean Bz. Null when the segment has no measurement. */
  bz: number | null;
  arrivalAt: number;
}

export interface WindTransit {
  travelMinutes: number;
  /** When the newest measured wind reaches Earth. It counts from the measurement, which is some minutes old. */
  arrivalAt: number;
  /** Equal parts of the path, from L1 to Earth. */
  segments: WindSegment[];
}

/** Moves all the wind at `windSpeed`. Returns null unless that is above 0. */
export function computeWindTransit(
  windSpeed: Reading | null,
  bzSamples: ValueSample[],
  time: number,
): WindTransit | null {
  const travelMinutes = computeArrivalMinutes(windSpeed?.value ?? null);
  if (windSpeed === null || travelMinutes === null) {
    return null;
  }
  // A segment shorter than the 1-minute sample interval could be empty without a gap in the data.
  const segmentCount = Math.min(MAX_SEGMENT_COUNT, Math.floor(travelMinutes));
  const travelMs = travelMinutes * MINUTE_MS;
  const segmentMs = travelMs / segmentCount;
  const samplesInTransit = sliceWindow(bzSamples, time, travelMs);
  return {
    travelMinutes,
    arrivalAt: windSpeed.updatedAt + Math.round(travelMinutes) * MINUTE_MS,
    segments: range(segmentCount).map(index => {
      const measuredUntil = time - index * segmentMs;
      return {
        bz: mean(sliceWindow(samplesInTransit, measuredUntil, segmentMs), sample => sample.value) ?? null,
        arrivalAt: Math.round(measuredUntil - segmentMs / 2 + travelMs),
      };
    }),
  };
}
