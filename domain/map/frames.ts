/** What each frame of the player shows, and where its oval comes from. */
import {computeEstimatedKp} from 'domain/activity';
import type {Conditions} from 'domain/conditions';
import {isFresh, STALE_AFTER_MS} from 'domain/freshness';
import {findKpAt} from 'domain/kp';
import {getFrameTime, LAST_FREE_FRAME_INDEX, LIVE_FRAME_INDEX} from 'domain/map/timeline';
import type {OvalGrid} from 'domain/oval';
import {computeVisibility, type Visibility} from 'domain/visibility';
import {HOUR_MS, MINUTE_MS} from 'utils/duration';
import {clampValue} from 'utils/math';

/** Solar wind drives a frame up to this long before its oldest sample or after its newest. */
const MAX_WIND_EXTRAPOLATION_MS = HOUR_MS + STALE_AFTER_MS;
/** The newest hour of an estimate must hold this much data, so that a single noisy sample cannot dominate it. */
const MIN_WIND_COVERAGE_MS = 15 * MINUTE_MS;

interface GridSource {
  kind: 'grid';
  grid: OvalGrid;
  isStale: boolean;
}

interface ModelSource {
  /** `heldForecast` is the last forecast Kp, used after NOAA's forecast ends. */
  kind: 'liveKp' | 'solarWind' | 'forecast' | 'heldForecast';
  kp: number;
  isStale: boolean;
}

type OvalSource = GridSource | ModelSource;

export interface OvalFrame {
  time: number;
  isLive: boolean;
  /** Null when no data covers `time`. */
  source: OvalSource | null;
  visibility: Visibility;
}

function findLiveSource({grid, liveKp, time}: Conditions, cachedGrid: OvalGrid | null): OvalSource | null {
  if (grid) {
    return {kind: 'grid', grid, isStale: !isFresh(grid.observedAt, time)};
  }
  if (liveKp) {
    return {kind: 'liveKp', kp: liveKp.value, isStale: false};
  }
  return cachedGrid && {kind: 'grid', grid: cachedGrid, isStale: true};
}

function findWindSource({series: {windDrivers}, kp, estimatedKp}: Conditions, time: number): ModelSource | null {
  if (kp === null || estimatedKp === null) {
    return null;
  }
  const oldestTime = windDrivers.coupling[0].time;
  const newestTime = windDrivers.coupling[windDrivers.coupling.length - 1].time;
  if (time < oldestTime - MAX_WIND_EXTRAPOLATION_MS || time > newestTime + MAX_WIND_EXTRAPOLATION_MS) {
    return null;
  }
  const windowEnd = clampValue(time, oldestTime + MIN_WIND_COVERAGE_MS, newestTime + HOUR_MS - MIN_WIND_COVERAGE_MS);
  const frameKp = computeEstimatedKp(windDrivers, kp.value, windowEnd);
  return frameKp === null ? null : {kind: 'solarWind', kp: frameKp, isStale: estimatedKp.isStale};
}

function findForecastSource({kpForecast}: Conditions, time: number): ModelSource | null {
  if (kpForecast === null) {
    return null;
  }
  const {value: rows, isStale} = kpForecast;
  const kp = findKpAt(rows, time);
  if (kp !== null) {
    return {kind: 'forecast', kp, isStale};
  }
  const lastRow = rows[rows.length - 1];
  return time > lastRow.time ? {kind: 'heldForecast', kp: lastRow.kp, isStale} : null;
}

/** `cachedGrid` is the last downloaded grid, of any age. The live frame shows it when there is no current data. */
export function createOvalFrame(conditions: Conditions, cachedGrid: OvalGrid | null, frameIndex: number): OvalFrame {
  const time = getFrameTime(frameIndex, conditions.time);
  if (frameIndex === LIVE_FRAME_INDEX) {
    return {time, isLive: true, source: findLiveSource(conditions, cachedGrid), visibility: conditions.visibility};
  }
  const windSource = frameIndex <= LAST_FREE_FRAME_INDEX ? findWindSource(conditions, time) : null;
  const source = windSource ?? findForecastSource(conditions, time);
  const visibility = computeVisibility({observer: conditions.observer, time, kp: source?.kp ?? null});
  return {time, isLive: false, source, visibility};
}
