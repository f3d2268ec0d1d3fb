import {computeGLevel} from 'domain/kp';

/** NOAA's names, indexed by scale level. */
export const STORM_LEVEL_NAMES = ['None', 'Minor', 'Moderate', 'Strong', 'Severe', 'Extreme'];

/** "No storm", "Minor storm" and so on. */
export function describeStormLevel(kp: number): string {
  const gLevel = computeGLevel(kp);
  return gLevel === 0 ? 'No storm' : `${STORM_LEVEL_NAMES[gLevel]} storm`;
}
