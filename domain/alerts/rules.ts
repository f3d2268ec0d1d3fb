/** The rules of the Visible and GO NOW alerts. */
import type {AlertConditions} from 'domain/alerts/alertConditions';
import type {SuppressedReason} from 'domain/alerts/event';
import {type EffectiveAlertSettings, isInQuietHours} from 'domain/alerts/settings';
import {isOvercast} from 'domain/cloud';
import {isKpAtLeast} from 'domain/kp';
import {findNight} from 'domain/night';
import {isVerdictAtLeast} from 'domain/verdict';
import {MINUTE_MS} from 'utils/duration';
import type {IsoDate} from 'utils/timeZone';

/** A level must stay unmet this long before it can fire again, so that a hovering value alerts once. */
const REARM_AFTER_MS = 30 * MINUTE_MS;

type NightLevel = 'VISIBLE' | 'GO';

interface LevelState {
  /** True from a delivery until the level is re-armed. */
  isAlerted: boolean;
  /** Since when the level has been unmet, while `isAlerted`. */
  unmetSince: number | null;
  /** The reasons that were logged since the last delivery. */
  loggedReasons: SuppressedReason[];
  /** True when tonight's one free alert of this level was delivered. */
  isAllowanceUsed: boolean;
}

export interface AlertState {
  nightDate: IsoDate | null;
  locationId: string | null;
  levels: Record<NightLevel, LevelState>;
  /** The highest whole Kp alerted since the verdict reached Visible. */
  highestAlertedKp: number | null;
  /** True when the last delivery was silenced by quiet hours. */
  isSoundPending: boolean;
}

interface AlertDecision {
  /** The entry to log. It is delivered when `suppressedReason` is null. */
  event: {level: NightLevel; suppressedReason: SuppressedReason | null; silent: boolean} | null;
  state: AlertState;
}

const INITIAL_LEVEL_STATE: LevelState = {isAlerted: false, unmetSince: null, loggedReasons: [], isAllowanceUsed: false};

export const INITIAL_ALERT_STATE: AlertState = {
  nightDate: null,
  locationId: null,
  levels: {VISIBLE: INITIAL_LEVEL_STATE, GO: INITIAL_LEVEL_STATE},
  highestAlertedKp: null,
  isSoundPending: false,
};

function mapLevels(createLevelState: (level: NightLevel) => LevelState): AlertState['levels'] {
  return {VISIBLE: createLevelState('VISIBLE'), GO: createLevelState('GO')};
}

/** A new night resets everything. A new location keeps the used allowance. */
function resetOutdatedState(state: AlertState, {time, timeZone, locationId}: AlertConditions): AlertState {
  const nightDate = findNight(time, timeZone).date;
  if (nightDate !== state.nightDate) {
    return {...INITIAL_ALERT_STATE, nightDate, locationId};
  }
  if (locationId !== state.locationId) {
    const levels = mapLevels(level => ({...INITIAL_LEVEL_STATE, isAllowanceUsed: state.levels[level].isAllowanceUsed}));
    return {...INITIAL_ALERT_STATE, nightDate, locationId, levels};
  }
  return state;
}

/** Returns null when the data that decides `level` is stale or missing. */
function isLevelMet(
  level: NightLevel,
  conditions: AlertConditions,
  {customKp}: EffectiveAlertSettings,
): boolean | null {
  const {isDark, verdict, liveKp} = conditions;
  if (!isDark) {
    return false;
  }
  if (level === 'VISIBLE' && customKp !== null) {
    return liveKp === null ? null : isKpAtLeast(liveKp, customKp);
  }
  return verdict === null ? null : isVerdictAtLeast(verdict, level === 'GO' ? 'Overhead' : 'Visible');
}

function applyFallingEdge(
  level: NightLevel,
  levelState: LevelState,
  conditions: AlertConditions,
  settings: EffectiveAlertSettings,
): LevelState {
  const isMet = isLevelMet(level, conditions, settings);
  if (isMet === null || !levelState.isAlerted) {
    return levelState;
  }
  if (isMet) {
    return {...levelState, unmetSince: null};
  }
  const unmetSince = levelState.unmetSince ?? conditions.time;
  // With a custom Kp the verdict can be None all night, so it says nothing about the Visible level.
  const followsVerdict = level === 'GO' || settings.customKp === null;
  const isRearmed = (followsVerdict && conditions.verdict === 'None') || conditions.time - unmetSince >= REARM_AFTER_MS;
  return isRearmed ? {...levelState, isAlerted: false, unmetSince: null} : {...levelState, unmetSince};
}

function getWholeKp({liveKp}: AlertConditions): number | null {
  return liveKp === null ? null : Math.round(liveKp);
}

function applyFallingEdges(
  state: AlertState,
  conditions: AlertConditions,
  settings: EffectiveAlertSettings,
): AlertState {
  const levels = mapLevels(level => applyFallingEdge(level, state.levels[level], conditions, settings));
  if (!levels.VISIBLE.isAlerted && !levels.GO.isAlerted) {
    return {...state, levels, highestAlertedKp: null, isSoundPending: false};
  }
  // After an alert from the grid alone, the first known Kp is the baseline and not a step.
  return {...state, levels, highestAlertedKp: state.highestAlertedKp ?? getWholeKp(conditions)};
}

function isAlertDue(
  level: NightLevel,
  state: AlertState,
  {wholeKp, isPro, isQuiet}: {wholeKp: number | null; isPro: boolean; isQuiet: boolean},
): boolean {
  const {isAlerted, isAllowanceUsed} = state.levels[level];
  if (!isPro) {
    return !isAllowanceUsed;
  }
  const isKpStep = wholeKp !== null && state.highestAlertedKp !== null && wholeKp > state.highestAlertedKp;
  return !isAlerted || isKpStep || (state.isSoundPending && !isQuiet);
}

function findSuppressedReason({cloudTotal, canNotify}: AlertConditions): SuppressedReason | null {
  if (isOvercast(cloudTotal)) {
    return 'cloud';
  }
  return canNotify ? null : 'refused';
}

/** Leaves the level armed, so that it fires when the reason ends. */
function suppressAlert(level: NightLevel, state: AlertState, suppressedReason: SuppressedReason): AlertDecision {
  const levelState = state.levels[level];
  if (levelState.loggedReasons.includes(suppressedReason)) {
    return {event: null, state};
  }
  const loggedReasons = [...levelState.loggedReasons, suppressedReason];
  return {
    event: {level, suppressedReason, silent: false},
    state: {...state, levels: {...state.levels, [level]: {...levelState, loggedReasons}}},
  };
}

/** A delivered GO also counts as the Visible alert, and as the step to its Kp. */
function deliverAlert(level: NightLevel, state: AlertState, wholeKp: number | null, silent: boolean): AlertDecision {
  const deliveredState = {...INITIAL_LEVEL_STATE, isAlerted: true, isAllowanceUsed: true};
  return {
    event: {level, suppressedReason: null, silent},
    state: {
      ...state,
      levels: {...state.levels, VISIBLE: deliveredState, [level]: deliveredState},
      highestAlertedKp: wholeKp === null ? state.highestAlertedKp : Math.max(wholeKp, state.highestAlertedKp ?? 0),
      isSoundPending: silent,
    },
  };
}

/** Decides on at most one alert: of the highest enabled level that is met. */
export function evaluateAlert(
  conditions: AlertConditions,
  settings: EffectiveAlertSettings,
  previousState: AlertState,
): AlertDecision {
  const state = applyFallingEdges(resetOutdatedState(previousState, conditions), conditions, settings);
  const isEnabled = {GO: settings.goNow, VISIBLE: settings.visibleNow};
  const level = (['GO', 'VISIBLE'] as const).find(
    candidate => isEnabled[candidate] && isLevelMet(candidate, conditions, settings),
  );
  const wholeKp = getWholeKp(conditions);
  const isQuiet = isInQuietHours(settings.quietHours, conditions.time, conditions.timeZone);
  if (level === undefined || !isAlertDue(level, state, {wholeKp, isPro: settings.isPro, isQuiet})) {
    return {event: null, state};
  }
  const suppressedReason = findSuppressedReason(conditions);
  return suppressedReason
    ? suppressAlert(level, state, suppressedReason)
    : deliverAlert(level, state, wholeKp, isQuiet);
}
