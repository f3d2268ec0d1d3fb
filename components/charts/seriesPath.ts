import {line} from 'd3-shape';

import type {ChartScale} from 'components/charts/kpScale';
import type {Sample, ValueSample} from 'domain/series';

/** Splits a series wherever two adjacent samples are more than `maxStepMs` apart. */
export function splitAtGaps<Item extends Sample>(samples: Item[], maxStepMs: number): Item[][] {
  const segments: Item[][] = [];
  samples.forEach((sample, index) => {
    if (index === 0 || sample.time - samples[index - 1].time > maxStepMs) {
      segments.push([]);
    }
    segments[segments.length - 1].push(sample);
  });
  return segments;
}

/** Returns the SVG path of a line through `segments` that leaves the gaps between them empty. */
export function buildLinePath(segments: ValueSample[][], scaleTime: ChartScale, scaleValue: ChartScale): string {
  const buildSegmentPath = line<ValueSample>(
    sample => scaleTime(sample.time),
    sample => scaleValue(sample.value),
  ).digits(1);
  return segments.map(segment => buildSegmentPath(segment)).join('');
}
