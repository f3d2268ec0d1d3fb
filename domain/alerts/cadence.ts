/** How often checks run, and how much each one downloads. */
import type {Conditions} from 'domain/conditions';
import {getFreshValue} from 'domain/freshness';
import {isKpAtLeast} from 'domain/kp';
import type {SubstormPhase} from 'domain/substorm';
import {MINUTE_MS} from 'utils/duration';

export const NORMAL_INTERVAL_MINUTES = 15;
export const STORM_INTERVAL_MINUTES = 3;

const STORM_MODE_HOLD_MS = 60 * MINUTE_MS;
/** The grid is worth downloading from `margin` below the location's visibleKp, and from `maxKp` anywhere. */
const GRID_DOWNLOAD = {maxKp: 5, margin: 2};

interface CadenceState {
  /** The last known live Kp. */
  previousKp: number | null;
  /** When Kp last rose, or the phase was last Growth or Onset. */
  lastActiveAt: number | null;
}

interface CadenceInput {
  time: number;
  liveKp: number | null;
  phase: SubstormPhase;
}

export const INITIAL_CADENCE_STATE: CadenceState = {previousKp: null, lastActiveAt: null};

export function advanceCadence(
  {previousKp, lastActiveAt}: CadenceState,
  {time, liveKp, phase}: CadenceInput,
): CadenceState {
  const isKpRising = liveKp !== null && previousKp !== null && !isKpAtLeast(previousKp, liveKp);
  const isActive = isKpRising || phase === 'Growth' || phase === 'Onset';
  return {previousKp: liveKp ?? previousKp, lastActiveAt: isActive ? time : lastActiveAt};
}

export function computeIntervalMinutes({lastActiveAt}: CadenceState, isStormModeOn: boolean, time: number): number {
  const isRecentlyActive = lastActiveAt !== null && Math.abs(time - lastActiveAt) < STORM_MODE_HOLD_MS;
  return isStormModeOn && isRecentlyActive ? STORM_INTERVAL_MINUTES : NORMAL_INTERVAL_MINUTES;
}

/** The grid and the GOES feeds are 97% of a check's data, and matter only in darkness with some activity. */
export function needsLargeFeeds({visibility, liveKp, estimatedKp, observer}: Conditions): boolean {
  if (!visibility.isDark || liveKp === null) {
    return visibility.isDark;
  }
  const minKp = Math.min(GRID_DOWNLOAD.maxKp, (observer.visibleKp ?? Infinity) - GRID_DOWNLOAD.margin);
  return isKpAtLeast(Math.max(liveKp.value, getFreshValue(estimatedKp) ?? 0), minKp);
}
