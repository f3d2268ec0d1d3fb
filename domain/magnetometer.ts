import type {Sample} from 'domain/series';
import {DEGREES_PER_HOUR, normalizeBearing} from 'domain/sphere';
import {DAY_MS, HOUR_MS, MINUTE_MS} from 'utils/duration';

const LONGITUDE_BY_SATELLITE: Partial<Record<number, number>> = {18: -137, 19: -75.2};
const NIGHTSIDE_HOURS = {startHour: 18, endHour: 6};
const RISE_THRESHOLD = {minNt: 10, windowMs: 5 * MINUTE_MS};
export const TREND_WINDOW_MS = 20 * MINUTE_MS;
/** The largest offset between the start of the trend window and the sample that stands for it. */
const TREND_TOLERANCE_MS = 5 * MINUTE_MS;

export interface HpSample extends Sample {
  /** The northward field at geostationary orbit, in nT. */
  hp: number;
}

export interface MagnetometerSeries {
  /** The GOES number, for example 19. */
  satellite: number;
  samples: HpSample[];
}

export function isKnownSatellite(satellite: number): boolean {
  return satellite in LONGITUDE_BY_SATELLITE;
}

/** Returns mean solar time in hours, or null for an unknown satellite. */
function computeSatelliteLocalTime(satellite: number, time: number): number | null {
  const lon = LONGITUDE_BY_SATELLITE[satellite];
  return lon === undefined ? null : normalizeBearing((360 * (time % DAY_MS)) / DAY_MS + lon) / DEGREES_PER_HOUR;
}

/** Returns Infinity for an unknown satellite. */
export function computeHoursFromMidnight(satellite: number, time: number): number {
  const localTime = computeSatelliteLocalTime(satellite, time);
  return localTime === null ? Infinity : Math.min(localTime, 24 - localTime);
}

export function isOnNightside(satellite: number, time: number): boolean {
  const localTime = computeSatelliteLocalTime(satellite, time);
  return localTime !== null && (localTime >= NIGHTSIDE_HOURS.startHour || localTime < NIGHTSIDE_HOURS.endHour);
}

export function areAllSatellitesOnDayside(time: number): boolean {
  return Object.keys(LONGITUDE_BY_SATELLITE).every(satellite => !isOnNightside(Number(satellite), time));
}

/** Returns the next time at which `satellite` enters the night side, or null for an unknown satellite. */
export function findNextNightsideTime(satellite: number, time: number): number | null {
  const localTime = computeSatelliteLocalTime(satellite, time);
  return localTime === null ? null : Math.round(time + ((NIGHTSIDE_HOURS.startHour - localTime + 24) % 24) * HOUR_MS);
}

/** Returns every nightside sample that is more than 10 nT above a sample of the preceding 5 minutes. */
export function findRisingSamples({satellite, samples}: MagnetometerSeries): HpSample[] {
  const rises: HpSample[] = [];
  samples.forEach(({time, hp}, sampleIndex) => {
    let minHp = hp;
    for (let index = sampleIndex - 1; index >= 0 && time - samples[index].time <= RISE_THRESHOLD.windowMs; index--) {
      minHp = Math.min(minHp, samples[index].hp);
    }
    if (hp - minHp > RISE_THRESHOLD.minNt && isOnNightside(satellite, time)) {
      rises.push({time, hp});
    }
  });
  return rises;
}

/** One jump in Hp makes several consecutive samples rise. This keeps the first of each jump. */
export function selectRiseStarts(risingSamples: HpSample[]): HpSample[] {
  return risingSamples.filter(
    (rise, index) => index === 0 || rise.time - risingSamples[index - 1].time > RISE_THRESHOLD.windowMs,
  );
}

/** Returns the samples whose Hp is lower than 20 minutes earlier. */
export function findFallingSamples(samples: HpSample[]): HpSample[] {
  let earlierIndex = 0;
  return samples.filter(({time, hp}) => {
    const earlierTime = time - TREND_WINDOW_MS;
    while (earlierIndex + 1 < samples.length && samples[earlierIndex + 1].time <= earlierTime) {
      earlierIndex++;
    }
    const offsetMs = earlierTime - samples[earlierIndex].time;
    return offsetMs >= 0 && offsetMs <= TREND_TOLERANCE_MS && hp < samples[earlierIndex].hp;
  });
}
