/** How often the dates of a stay were active enough in past years. */
import {range} from 'd3-array';

import {ARCHIVE_START_YEAR, getDayDate, getDayIndex, type KpArchive, readMaxKp} from 'domain/history/kpArchive';
import {isKpAtLeast, KP_VALUES} from 'domain/kp';
import {createPeakSampler, type Observer} from 'domain/observer';
import type {StayNight} from 'domain/planning/stay';
import {getMidpoint, type Interval} from 'domain/series';
import {DEGREES_PER_HOUR} from 'domain/sphere';
import {decideVerdict} from 'domain/verdict';
import {DAY_MS, HOUR_MS} from 'utils/duration';

export interface LevelOdds {
  thresholdKp: number;
  /** The years in which at least one day of the window reached `thresholdKp`. */
  reachedYearCount: number;
}

export interface StayOdds {
  darkNightCount: number;
  /** The years that have a value for every day of the window. It is 0 when no night is dark. */
  yearCount: number;
  /** Null where no Kp gives this verdict. */
  visible: LevelOdds | null;
  overhead: LevelOdds | null;
}

/** Returns the lowest Kp whose modeled verdict at magnetic local time 23 is Overhead. It differs from `overheadKp`. */
export function findLowestOverheadKp(observer: Observer): number | null {
  const ownCell = observer.sectorCells[0][0];
  const lowestKp = KP_VALUES.find(kp => {
    const cellProbability = createPeakSampler(kp, observer.correctedLon)(ownCell);
    // Overhead does not depend on viewProbability, so the other cells are not sampled.
    return decideVerdict({cellProbability, viewProbability: 0, kp, isSubstormActive: false}, observer) === 'Overhead';
  });
  return lowestKp ?? null;
}

/** Returns the index of the UTC day that contains the night's mean solar midnight, and so most of its darkness. */
export function findNightDayIndex(night: Interval, lon: number): number {
  const solarOffsetMs = (lon / DEGREES_PER_HOUR) * HOUR_MS;
  const clockMidnight = getMidpoint(night);
  return getDayIndex(Math.round((clockMidnight + solarOffsetMs) / DAY_MS) * DAY_MS - solarOffsetMs);
}

/**
 * Moves the window `dayIndexes` to each year and returns its highest Kp there. A year that lacks a day is left out.
 * The window keeps its first date and its length, also across 29 February and New Year.
 */
function listWindowPeaks({days}: KpArchive, dayIndexes: number[]): number[] {
  const firstDate = new Date(getDayDate(dayIndexes[0]));
  const lastYear = new Date(getDayDate(days.length - 1)).getUTCFullYear();
  return range(ARCHIVE_START_YEAR, lastYear + 1).flatMap(year => {
    // In a common year, Date.UTC turns 29 February into 1 March.
    const shift = getDayIndex(Date.UTC(year, firstDate.getUTCMonth(), firstDate.getUTCDate())) - dayIndexes[0];
    const dailyKp = dayIndexes.map(dayIndex => readMaxKp(days, dayIndex + shift));
    return dailyKp.every(kp => kp !== null) ? [Math.max(...dailyKp)] : [];
  });
}

function computeLevelOdds(peaks: number[], thresholdKp: number | null): LevelOdds | null {
  if (thresholdKp === null) {
    return null;
  }
  return {thresholdKp, reachedYearCount: peaks.filter(peakKp => isKpAtLeast(peakKp, thresholdKp)).length};
}

/** Counts whole windows instead of multiplying nightly odds, because consecutive nights are correlated. */
export function computeStayOdds(archive: KpArchive, observer: Observer, nights: StayNight[]): StayOdds {
  const dayIndexes = nights.filter(night => night.darkness).map(night => findNightDayIndex(night, observer.lon));
  const peaks = dayIndexes.length > 0 ? listWindowPeaks(archive, dayIndexes) : [];
  return {
    darkNightCount: dayIndexes.length,
    yearCount: peaks.length,
    visible: computeLevelOdds(peaks, observer.visibleKp),
    overhead: computeLevelOdds(peaks, findLowestOverheadKp(observer)),
  };
}
