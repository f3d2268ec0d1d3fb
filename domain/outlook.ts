/** The hour-by-hour forecast of the verdict, grouped into nights. */
import {greatest, max, mean, range, sum} from 'd3-array';

import {findCloudHour, isOvercast} from 'domain/cloud';
import type {Conditions} from 'domain/conditions';
import {findKpAt} from 'domain/kp';
import {createNight, findTonight, type Night} from 'domain/night';
import {containsTime, findRuns, getMidpoint, intersectIntervals, type Interval} from 'domain/series';
import {computeMoon, findDarkInterval, type Moon} from 'domain/sky';
import {getVerdictRank, isVerdictAtLeast, type Verdict} from 'domain/verdict';
import {computeVisibility} from 'domain/visibility';
import {HOUR_MS} from 'utils/duration';
import {addDaysToDate} from 'utils/timeZone';

const MAX_WINDOW_HOUR_COUNT = 3;
/** One verdict level outweighs any difference in view probability, which is at most 100. */
const SCORE_PER_VERDICT_RANK = 100;

export interface OutlookHour extends Interval {
  /** True when any part of the hour is dark. */
  isDark: boolean;
  kp: number | null;
  /** Null for a dark hour that no Kp forecast covers. */
  verdict: Verdict | null;
  viewProbability: number | null;
  cloudTotal: number | null;
  moon: Moon;
}

interface ViewingWindow extends Interval {
  verdict: Verdict;
  meanCloud: number | null;
}

/** Apart from `darkness` and `hours`, each field describes the dark hours that have not ended. */
export interface NightOutlook extends Night {
  darkness: Interval | null;
  hours: OutlookHour[];
  /** The best verdict. Null when the Kp forecast covers too little of the night. */
  verdict: Verdict | null;
  /** Null unless the verdict is at least Possible. */
  bestWindow: ViewingWindow | null;
  peakKp: number | null;
  meanCloud: number | null;
  /** The moon at its highest. */
  moon: Moon;
}

function computeOutlookHour(conditions: Conditions, hour: Interval, darkness: Interval | null): OutlookHour {
  const {observer} = conditions;
  const darkPart = darkness && intersectIntervals(hour, darkness);
  const time = getMidpoint(darkPart ?? hour);
  const forecastKp = findKpAt(conditions.kpForecast?.value ?? [], time);
  // The current hour repeats the live verdict, so that the outlook never contradicts it.
  const isLive = darkPart !== null && containsTime(darkPart, conditions.time) && conditions.visibility.view !== null;
  const visibility = isLive
    ? conditions.visibility
    : computeVisibility({observer, time, kp: darkPart ? forecastKp : null});
  return {
    ...hour,
    isDark: darkPart !== null,
    kp: isLive ? (conditions.liveKp?.value ?? forecastKp) : forecastKp,
    verdict: visibility.verdict,
    viewProbability: visibility.view?.viewProbability ?? null,
    cloudTotal: findCloudHour(conditions.cloudForecast?.value ?? [], time)?.cloudTotal ?? null,
    moon: computeMoon(observer, time),
  };
}

function computeHourScore(hour: OutlookHour): number {
  const clearFraction = 1 - (hour.cloudTotal ?? 0) / 100;
  const auroraScore = SCORE_PER_VERDICT_RANK * getVerdictRank(hour.verdict) + (hour.viewProbability ?? 0);
  return auroraScore * (1 + clearFraction);
}

function findBestVerdict(hours: OutlookHour[]): Verdict | null {
  return greatest(hours, hour => getVerdictRank(hour.verdict))?.verdict ?? null;
}

/** Returns null in place of None when more than half of `hours` have no verdict. */
function findNightVerdict(hours: OutlookHour[]): Verdict | null {
  const verdict = findBestVerdict(hours) ?? 'None';
  const unknownHourCount = hours.filter(hour => hour.verdict === null).length;
  return verdict === 'None' && unknownHourCount > hours.length / 2 ? null : verdict;
}

function computeMeanCloud(hours: OutlookHour[]): number | null {
  return mean(hours, hour => hour.cloudTotal) ?? null;
}

/** Returns the runs of hours that can hold the best window: naked-eye aurora before faint, open sky before overcast. */
function findCandidateRuns(hours: OutlookHour[]): OutlookHour[][] {
  const minVerdict = isVerdictAtLeast(findBestVerdict(hours), 'Visible') ? 'Visible' : 'Possible';
  const nonOvercastRuns = findRuns(
    hours,
    hour => isVerdictAtLeast(hour.verdict, minVerdict) && !isOvercast(hour.cloudTotal),
  );
  return nonOvercastRuns.length > 0
    ? nonOvercastRuns
    : findRuns(hours, hour => isVerdictAtLeast(hour.verdict, minVerdict));
}

function findBestWindow(hours: OutlookHour[], darkness: Interval): ViewingWindow | null {
  const candidates = findCandidateRuns(hours).flatMap(run =>
    run.map((_hour, index) => run.slice(index, index + MAX_WINDOW_HOUR_COUNT)),
  );
  const bestHours = greatest(candidates, candidate => sum(candidate, computeHourScore)) ?? [];
  const verdict = findBestVerdict(bestHours);
  if (verdict === null) {
    return null;
  }
  return {
    start: Math.max(darkness.start, bestHours[0].start),
    end: Math.min(darkness.end, bestHours[bestHours.length - 1].end),
    verdict,
    meanCloud: computeMeanCloud(bestHours),
  };
}

export function computeNightOutlook(conditions: Conditions, night: Night): NightOutlook {
  const darkness = findDarkInterval(conditions.observer, night);
  const hours = range(night.start, night.end, HOUR_MS).map(start =>
    computeOutlookHour(conditions, {start, end: start + HOUR_MS}, darkness),
  );
  const remainingHours = hours.filter(hour => hour.isDark && hour.end > conditions.time);
  return {
    ...night,
    darkness,
    hours,
    verdict: findNightVerdict(remainingHours),
    bestWindow: darkness && findBestWindow(remainingHours, darkness),
    peakKp: max(remainingHours, hour => hour.kp) ?? null,
    meanCloud: computeMeanCloud(remainingHours),
    moon:
      greatest(remainingHours, hour => hour.moon.altitude)?.moon ??
      computeMoon(conditions.observer, getMidpoint(night)),
  };
}

/** Returns `nightCount` nights in `timeZone`, starting with tonight. */
export function computeOutlook(conditions: Conditions, timeZone: string, nightCount: number): NightOutlook[] {
  const tonight = findTonight(conditions.observer, conditions.time, timeZone);
  return range(nightCount).map(index =>
    computeNightOutlook(conditions, createNight(addDaysToDate(tonight.date, index), timeZone)),
  );
}
