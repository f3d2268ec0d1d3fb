/** Every time in the app is a number of milliseconds since the Unix epoch. A series ascends by `time`. */
export interface Sample {
  time: number;
}

export interface ValueSample extends Sample {
  value: number;
}

/** Includes `start` and excludes `end`. */
export interface Interval {
  start: number;
  end: number;
}

export function containsTime(interval: Interval, time: number): boolean {
  return time >= interval.start && time < interval.end;
}

export function getMidpoint({start, end}: Interval): number {
  return (start + end) / 2;
}

export function intersectIntervals(first: Interval, second: Interval): Interval | null {
  const start = Math.max(first.start, second.start);
  const end = Math.min(first.end, second.end);
  return start < end ? {start, end} : null;
}

/** Returns the samples after `endTime - durationMs`, up to and including `endTime`. */
export function sliceWindow<Item extends Sample>(samples: Item[], endTime: number, durationMs: number): Item[] {
  return samples.filter(sample => sample.time > endTime - durationMs && sample.time <= endTime);
}

/** Omits the samples for which `getValue` returns null. */
export function extractValues<Item extends Sample>(
  samples: Item[],
  getValue: (sample: Item) => number | null,
): ValueSample[] {
  const values: ValueSample[] = [];
  for (const sample of samples) {
    const value = getValue(sample);
    if (value !== null) {
      values.push({time: sample.time, value});
    }
  }
  return values;
}

/** Returns an ascending series. Of several samples with the same time, the last is kept. */
export function sortSeries<Item extends Sample>(samples: Item[]): Item[] {
  const samplesByTime = new Map(samples.map(sample => [sample.time, sample]));
  return [...samplesByTime.values()].sort((first, second) => first.time - second.time);
}

/** Returns each maximal run of consecutive items that satisfy `isIncluded`. */
export function findRuns<Item>(items: Item[], isIncluded: (item: Item) => boolean): Item[][] {
  const runs: Item[][] = [[]];
  for (const item of items) {
    if (isIncluded(item)) {
      runs[runs.length - 1].push(item);
    } else {
      runs.push([]);
    }
  }
  return runs.filter(run => run.length > 0);
}
