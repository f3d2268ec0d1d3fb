import {least, median, min} from 'd3-array';

import {isFresh} from 'domain/freshness';
import {
  computeHoursFromMidnight,
  findFallingSamples,
  findNextNightsideTime,
  findRisingSamples,
  type HpSample,
  isOnNightside,
  type MagnetometerSeries,
  selectRiseStarts,
} from 'domain/magnetometer';
import type {Sample, ValueSample} from 'domain/series';
import {countMinutesBelow} from 'domain/solarWind';
import {MINUTE_MS} from 'utils/duration';

export const SUBSTORM_PHASES = ['Quiet', 'Growth', 'Onset', 'Expansion', 'Recovery'] as const;
export type SubstormPhase = (typeof SUBSTORM_PHASES)[number] | 'Unknown';

export const GROWTH_BZ_NT = -5;

const GROWTH_MIN_MINUTES = 20;
const TYPICAL_GROWTH_MINUTES = 40;
const ONSET_AFTER_GROWTH_MS = 60 * MINUTE_MS;
const BZ_CARRY_MS = 5 * MINUTE_MS;
/** The end of each phase, measured from the onset. */
const PHASE_END_MS = {onset: 5 * MINUTE_MS, expansion: 30 * MINUTE_MS, recovery: 90 * MINUTE_MS};

export interface DisplayedSeries extends MagnetometerSeries {
  /** The first sample of every nightside rise, with or without a growth phase. */
  rises: HpSample[];
  /** The median of `samples`. */
  baselineHp: number;
  updatedAt: number;
}

export interface SubstormState {
  phase: SubstormPhase;
  /** A rough estimate of the minutes to onset. Null outside Growth. */
  etaMin: number | null;
  /** The minutes for which Bz has been below GROWTH_BZ_NT. Null when Bz is missing. */
  southwardMinutes: number | null;
  lastOnsetAt: number | null;
  /** When no satellite is on the night side: the time at which one will be. Otherwise null. */
  nextNightsideAt: number | null;
  /** The series to display: of the satellite nearer to its local midnight. */
  magnetometer: DisplayedSeries | null;
}

/** True in the phases in which the aurora brightens. */
export function isActivePhase(phase: SubstormPhase): boolean {
  return phase === 'Onset' || phase === 'Expansion';
}

/** Returns a lookup of the last sample at or before a time. Successive times must not decrease. */
function createCursor<Item extends Sample>(samples: Item[]): (time: number) => Item | undefined {
  let nextIndex = 0;
  return time => {
    while (nextIndex < samples.length && samples[nextIndex].time <= time) {
      nextIndex++;
    }
    return nextIndex > 0 ? samples[nextIndex - 1] : undefined;
  };
}

function findGrowthSamples({samples}: MagnetometerSeries, southwardMinutes: ValueSample[]): Sample[] {
  const findSouthwardSample = createCursor(southwardMinutes);
  const newestSouthward = southwardMinutes.at(-1);
  return findFallingSamples(samples).filter(({time}) => {
    const southward = findSouthwardSample(time);
    if (!southward || southward.value <= GROWTH_MIN_MINUTES) {
      return false;
    }
    // Bz is published later than Hp, so its newest sample holds until it is stale.
    return southward === newestSouthward ? isFresh(southward.time, time) : time - southward.time <= BZ_CARRY_MS;
  });
}

function findOnsetCandidates(series: MagnetometerSeries, growthSamples: Sample[]): number[] {
  const findGrowthSample = createCursor(growthSamples);
  return findRisingSamples(series)
    .map(rise => rise.time)
    .filter(time => time - (findGrowthSample(time)?.time ?? -Infinity) <= ONSET_AFTER_GROWTH_MS);
}

/** A rise during the expansion of an earlier onset, at either satellite, belongs to that onset. */
function findLastOnset(candidateTimes: number[]): number | null {
  let lastOnsetAt: number | null = null;
  for (const time of [...candidateTimes].sort((first, second) => first - second)) {
    if (lastOnsetAt === null || time - lastOnsetAt > PHASE_END_MS.expansion) {
      lastOnsetAt = time;
    }
  }
  return lastOnsetAt;
}

function getNewestTime({samples}: MagnetometerSeries): number {
  return samples[samples.length - 1].time;
}

/** `growthSamples` belong to `series`. */
function selectPhase(
  series: MagnetometerSeries,
  growthSamples: Sample[],
  lastOnsetAt: number | null,
  time: number,
): SubstormPhase {
  const onsetAt = lastOnsetAt ?? -Infinity;
  const lastGrowthAt = growthSamples.at(-1)?.time ?? -Infinity;
  if (time <= onsetAt + PHASE_END_MS.onset) {
    return 'Onset';
  }
  if (time <= onsetAt + PHASE_END_MS.expansion) {
    return 'Expansion';
  }
  if (lastGrowthAt === getNewestTime(series)) {
    return 'Growth';
  }
  // Recovery does not resume after a Growth phase has ended it.
  const hasGrownSinceExpansion = lastGrowthAt > onsetAt + PHASE_END_MS.expansion;
  return time <= onsetAt + PHASE_END_MS.recovery && !hasGrownSinceExpansion ? 'Recovery' : 'Quiet';
}

function findNextNightsideCoverage(seriesList: MagnetometerSeries[], time: number): number | null {
  if (seriesList.some(series => isOnNightside(series.satellite, time))) {
    return null;
  }
  return min(seriesList, series => findNextNightsideTime(series.satellite, time)) ?? null;
}

function createDisplayedSeries(series: MagnetometerSeries): DisplayedSeries {
  return {
    ...series,
    rises: selectRiseStarts(findRisingSamples(series)),
    baselineHp: median(series.samples, sample => sample.hp) ?? series.samples[0].hp,
    updatedAt: getNewestTime(series),
  };
}

/** Evaluates both whole series, in time linear in their length. The phase is Unknown without fresh Bz and Hp. */
export function detectSubstorm(
  bzSamples: ValueSample[],
  magnetometers: MagnetometerSeries[],
  time: number,
): SubstormState {
  const allSeries = magnetometers.filter(series => series.samples.length > 0);
  const freshSeries = allSeries.filter(series => isFresh(getNewestTime(series), time));
  const displayCandidates = freshSeries.length > 0 ? freshSeries : allSeries;
  const displayed = least(displayCandidates, series => computeHoursFromMidnight(series.satellite, time));

  const southwardSamples = countMinutesBelow(bzSamples, GROWTH_BZ_NT);
  const newestSouthward = southwardSamples.at(-1);
  const southwardMinutes = newestSouthward && isFresh(newestSouthward.time, time) ? newestSouthward.value : null;

  const growthBySeries = allSeries.map(series => ({series, growth: findGrowthSamples(series, southwardSamples)}));
  const lastOnsetAt = findLastOnset(growthBySeries.flatMap(({series, growth}) => findOnsetCandidates(series, growth)));
  const displayedGrowth = growthBySeries.find(({series}) => series === displayed)?.growth ?? [];

  const hasFreshData = southwardMinutes !== null && freshSeries.length > 0;
  const phase = hasFreshData && displayed ? selectPhase(displayed, displayedGrowth, lastOnsetAt, time) : 'Unknown';

  return {
    phase,
    etaMin: hasFreshData && phase === 'Growth' ? Math.max(0, TYPICAL_GROWTH_MINUTES - southwardMinutes) : null,
    southwardMinutes,
    lastOnsetAt,
    nextNightsideAt: findNextNightsideCoverage(displayCandidates, time),
    magnetometer: displayed ? createDisplayedSeries(displayed) : null,
  };
}
