import {isKpAtLeast, STORM_KP} from 'domain/kp';

/** In ascending order. */
export const VERDICTS = ['None', 'Possible', 'Visible', 'Overhead'] as const;
export type Verdict = (typeof VERDICTS)[number];

export const VISIBLE_VIEW_PROBABILITY = 10;
export const POSSIBLE_VIEW_PROBABILITY = 7;

const OVERHEAD_CELL_PROBABILITY = 50;
const OVAL_BAND_CELL_PROBABILITY = 10;
const ACTIVE_OVERHEAD = {cellProbability: 20, minKp: 3};

/** The Kp levels that depend on a location's latitude. */
export interface KpThresholds {
  /** The Kp at which the oval's edge is in view. Null where no Kp brings it into view. */
  tableKp: number | null;
  /** The Kp at which the oval's edge reaches the location. Not the Kp needed for the Overhead verdict. */
  overheadKp: number;
  /** The Kp at which a camera may record aurora. */
  possibleKp: number;
}

interface VerdictInput {
  cellProbability: number;
  viewProbability: number;
  kp: number | null;
  /** True in the Onset and Expansion phases. */
  isSubstormActive: boolean;
}

export function getVerdictRank(verdict: Verdict | null): number {
  return verdict === null ? -1 : VERDICTS.indexOf(verdict);
}

export function isVerdictAtLeast(verdict: Verdict | null, minVerdict: Verdict): boolean {
  return getVerdictRank(verdict) >= getVerdictRank(minVerdict);
}

function reachesKp(kp: number | null, thresholdKp: number | null): boolean {
  return kp !== null && thresholdKp !== null && isKpAtLeast(kp, thresholdKp);
}

function isOverhead({cellProbability, kp, isSubstormActive}: VerdictInput, {overheadKp}: KpThresholds): boolean {
  return (
    cellProbability >= OVERHEAD_CELL_PROBABILITY ||
    (isSubstormActive && cellProbability >= OVAL_BAND_CELL_PROBABILITY) ||
    (cellProbability >= ACTIVE_OVERHEAD.cellProbability && reachesKp(kp, Math.max(ACTIVE_OVERHEAD.minKp, overheadKp)))
  );
}

function isVisible({viewProbability, kp}: VerdictInput, {tableKp}: KpThresholds): boolean {
  const isOvalInView = viewProbability >= POSSIBLE_VIEW_PROBABILITY;
  return (
    viewProbability >= VISIBLE_VIEW_PROBABILITY || (reachesKp(kp, tableKp) && (isOvalInView || reachesKp(kp, STORM_KP)))
  );
}

function isPossible({viewProbability, kp}: VerdictInput, {possibleKp}: KpThresholds): boolean {
  return viewProbability >= POSSIBLE_VIEW_PROBABILITY || reachesKp(kp, possibleKp);
}

/** Returns the verdict under a dark sky. */
export function decideVerdict(input: VerdictInput, thresholds: KpThresholds): Verdict {
  if (isOverhead(input, thresholds)) {
    return 'Overhead';
  }
  if (isVisible(input, thresholds)) {
    return 'Visible';
  }
  return isPossible(input, thresholds) ? 'Possible' : 'None';
}
