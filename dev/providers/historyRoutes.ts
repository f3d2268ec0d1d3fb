import {range} from 'd3-array';

import {loadDevKpArchive} from 'dev/fakes/kpArchive';
import {
  formatTimeTag,
  getScenarioIntervalKp,
  listRowTimes,
  type ProviderRequest,
  roundKp,
  type Routes,
} from 'dev/providers/wireFormat';
import {getDayIndex, getUtcDate, readMaxKp} from 'domain/history/kpArchive';
import {isKpAtLeast, KP_INTERVAL_MS, type KpSample} from 'domain/kp';
import {findRuns} from 'domain/series';
import {DAY_MS, floorTime} from 'utils/duration';

const MISSING_KP = -1;
const DAILY_INDICES_DAY_COUNT = 30;
/** The scenario defines Kp from this many days before its start. Earlier days follow the archive. */
const SCENARIO_DAY_COUNT = 3;
/** DONKI's storms start at G2. */
const MIN_EVENT_KP = 5.67;
const MIN_CME_KP = 6.67;
/** How far each interval of an archive day lies between the day's maximum (0) and the adjacent day's (1). */
const ADJACENT_DAY_WEIGHTS = [1, 0.8, 0.5, 0.2, 0, 0.2, 0.6, 1];

/** The archive has only daily maxima, so the intervals fall from the maximum towards a quieter adjacent day. */
function computeArchiveKp(intervalStart: number): number | null {
  const {days} = loadDevKpArchive();
  const dayIndex = getDayIndex(intervalStart);
  const maxKp = readMaxKp(days, dayIndex);
  if (maxKp === null) {
    return null;
  }
  const timeOfDayMs = intervalStart - floorTime(intervalStart, DAY_MS);
  const adjacentKp = readMaxKp(days, dayIndex + (timeOfDayMs < DAY_MS / 2 ? -1 : 1)) ?? maxKp;
  return maxKp - ADJACENT_DAY_WEIGHTS[timeOfDayMs / KP_INTERVAL_MS] * Math.max(0, maxKp - adjacentKp);
}

function getIntervalKp({scenario, time}: ProviderRequest, intervalStart: number): number {
  const isInScenario = intervalStart >= floorTime(scenario.startTime, DAY_MS) - SCENARIO_DAY_COUNT * DAY_MS;
  const kp = isInScenario ? getScenarioIntervalKp(scenario, intervalStart) : computeArchiveKp(intervalStart);
  return kp === null || intervalStart + KP_INTERVAL_MS > time ? MISSING_KP : roundKp(kp);
}

function listIntervals(request: ProviderRequest, start: number, end: number): KpSample[] {
  return range(start, end, KP_INTERVAL_MS).map(time => ({time, kp: getIntervalKp(request, time)}));
}

/** The two observatories have the format that SWPC uses when their values are missing. */
function buildDailyRow(request: ProviderRequest, dayStart: number): string {
  const observatoryColumns = '    -1 -1-1-1-1-1-1-1-1'.repeat(2);
  const kpColumns = listIntervals(request, dayStart, dayStart + DAY_MS).map(({kp}) => kp.toFixed(2).padStart(6));
  return `${getUtcDate(dayStart).replaceAll('-', ' ')}${observatoryColumns}    -1 ${kpColumns.join('')}`;
}

function buildDailyIndices(request: ProviderRequest): string {
  return [
    ':Product: Daily Geomagnetic Data          DGD.txt',
    '#              - Fredericksburg -     ---- College ----      --- Planetary ---',
    '#  Date        A     K-indices        A     K-indices        A     K-indices',
    ...listRowTimes(request.time, DAY_MS, DAILY_INDICES_DAY_COUNT).map(dayStart => buildDailyRow(request, dayStart)),
    '',
  ].join('\n');
}

function formatDonkiTime(time: number): string {
  return `${formatTimeTag(time).slice(0, -':00'.length)}Z`;
}

function buildStormEvent(intervals: KpSample[]): unknown {
  const start = intervals[0].time;
  const causeType = intervals.some(({kp}) => isKpAtLeast(kp, MIN_CME_KP)) ? 'CME' : 'HSS';
  return {
    gstID: `${formatTimeTag(start)}-GST-001`,
    startTime: formatDonkiTime(start),
    allKpIndex: intervals.map(({time, kp}) => ({
      kpIndex: kp,
      observedTime: formatDonkiTime(time + KP_INTERVAL_MS),
      source: 'NOAA',
    })),
    link: `https://ccmc.gsfc.nasa.gov/DONKI/view/GST/${getDayIndex(start)}/-1`,
    linkedEvents: [{activityID: `${formatTimeTag(start - 2 * DAY_MS)}-${causeType}-001`}],
    sentNotifications: null,
    submissionTime: formatDonkiTime(start + KP_INTERVAL_MS),
    versionId: 1,
  };
}

function buildStormEvents(request: ProviderRequest): unknown {
  const start = Date.parse(request.url.searchParams.get('startDate') ?? '');
  const end = Date.parse(request.url.searchParams.get('endDate') ?? '') + DAY_MS;
  // The margins complete a storm that crosses either end of the range.
  const intervals = listIntervals(request, start - DAY_MS, end + 7 * DAY_MS);
  return findRuns(intervals, ({kp}) => isKpAtLeast(kp, MIN_EVENT_KP))
    .filter(([first]) => first.time >= start && first.time < end)
    .map(buildStormEvent);
}

export const HISTORY_ROUTES: Routes = {
  '/text/daily-geomagnetic-indices.txt': buildDailyIndices,
  '/DONKI-API/get/GST': buildStormEvents,
};
