/** The data of the Hp and Bz chart, on one time span. */
import {mean, range, rollup} from 'd3-array';

import type {HpSample} from 'domain/magnetometer';
import {extractValues, type Interval, sliceWindow, type ValueSample} from 'domain/series';
import type {DisplayedSeries} from 'domain/substorm';
import {floorTime, HOUR_MS, MINUTE_MS} from 'utils/duration';

const TIMELINE_DURATION_MS = 6 * HOUR_MS;
export const BIN_DURATION_MS = 5 * MINUTE_MS;

/** The means of BIN_DURATION_MS, in nT. Null is a gap. */
export interface FieldBin extends Interval {
  hp: number | null;
  bz: number | null;
  hasRise: boolean;
}

export interface SubstormTimeline {
  span: Interval;
  hpSamples: ValueSample[];
  bzSamples: ValueSample[];
  rises: HpSample[];
  bins: FieldBin[];
}

function getBinStart({time}: {time: number}): number {
  return floorTime(time, BIN_DURATION_MS);
}

function computeMeansByBinStart(samples: ValueSample[]): Map<number, number | undefined> {
  return rollup(samples, binSamples => mean(binSamples, sample => sample.value), getBinStart);
}

/** Spans the 6 hours up to `time`. */
export function computeSubstormTimeline(
  magnetometer: DisplayedSeries | null,
  allBzSamples: ValueSample[],
  time: number,
): SubstormTimeline {
  const span = {start: time - TIMELINE_DURATION_MS, end: time};
  const hpSamples = extractValues(
    sliceWindow(magnetometer?.samples ?? [], time, TIMELINE_DURATION_MS),
    sample => sample.hp,
  );
  const bzSamples = sliceWindow(allBzSamples, time, TIMELINE_DURATION_MS);
  const rises = sliceWindow(magnetometer?.rises ?? [], time, TIMELINE_DURATION_MS);
  const hpMeans = computeMeansByBinStart(hpSamples);
  const bzMeans = computeMeansByBinStart(bzSamples);
  const firstBinStart = getBinStart({time: span.start}) + BIN_DURATION_MS;
  const bins = range(firstBinStart, span.end, BIN_DURATION_MS).map(start => ({
    start,
    end: Math.min(start + BIN_DURATION_MS, span.end),
    hp: hpMeans.get(start) ?? null,
    bz: bzMeans.get(start) ?? null,
    hasRise: rises.some(rise => getBinStart(rise) === start),
  }));
  return {span, hpSamples, bzSamples, rises, bins};
}
