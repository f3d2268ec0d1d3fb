/** Simulated space weather. Every function takes the minutes since the scenario's start. */
import {scaleLinear} from 'd3-scale';

export interface WindValues {
  speed: number;
  density: number;
  by: number;
  bz: number;
}

export interface Activity {
  getKp: (minute: number) => number;
  getWind: (minute: number) => WindValues;
  /** The departure of nightside Hp from its quiet level, in nT. */
  getHpDisturbance: (minute: number) => number;
}

const SUBSTORM_CYCLE_MINUTES = 150;
/** At the start, Bz has been south for half an hour, and the onset is 10 minutes away. */
const START_CYCLE_MINUTE = 30;

/** Returns the function that is linear between `points` and constant beyond them. */
export function createCurve(points: [x: number, y: number][]): (x: number) => number {
  return scaleLinear(
    points.map(([x]) => x),
    points.map(([, y]) => y),
  ).clamp(true);
}

/** Returns repeatable, irregular variation between -1 and 1. */
export function computeNoise(minute: number, seed: number): number {
  return (
    (3 * Math.sin(0.13 * minute + seed) + 2 * Math.sin(0.47 * minute + 2 * seed) + Math.sin(1.9 * minute + 3 * seed)) /
    6
  );
}

function getSubstormCycleMinute(minute: number): number {
  const cycleCount = (minute + START_CYCLE_MINUTE) / SUBSTORM_CYCLE_MINUTES;
  return (cycleCount - Math.floor(cycleCount)) * SUBSTORM_CYCLE_MINUTES;
}

// prettier-ignore
const getStormKpByHour = createCurve([[-60, 1.3], [-40, 2.3], [-22, 1.7], [-9, 3.3], [-2, 5], [0, 5.3], [1.5, 6.4], [4, 6], [8, 4], [15, 3.3], [24, 4.7], [28, 4.3], [38, 2.7], [49, 2.7], [72, 1.7]]);
// prettier-ignore
const getStormBz = createCurve([[0, -6.5], [30, -10.5], [60, -9], [75, -3], [90, 2.5], [125, 1.5], [145, -1], [150, -5]]);
// prettier-ignore
const getStormHp = createCurve([[0, -4], [39, -34], [43, -4], [60, 2], [150, -4]]);
// prettier-ignore
const getStormSpeed = createCurve([[-360, 470], [0, 575], [240, 620], [1440, 480]]);

/** A G1 storm that builds to G2, with a substorm every 150 minutes. */
export const STORM_ACTIVITY: Activity = {
  getKp: minute => getStormKpByHour(minute / 60),
  getWind: minute => ({
    speed: getStormSpeed(minute) + 7 * computeNoise(minute, 1),
    density: 6.5 + 0.8 * computeNoise(minute, 2),
    by: 3 + 1.5 * computeNoise(minute, 3),
    bz: getStormBz(getSubstormCycleMinute(minute)) + 1.1 * computeNoise(minute, 4),
  }),
  getHpDisturbance: minute => getStormHp(getSubstormCycleMinute(minute)) + 0.9 * computeNoise(minute, 5),
};

// prettier-ignore
const getQuietKpByHour = createCurve([[-48, 1], [-30, 2.3], [-14, 0.7], [-3, 1.7], [12, 1.7], [36, 2.3], [47, 5], [56, 5], [66, 3]]);

/** Quiet now, with a minor storm forecast two nights ahead. */
export const QUIET_ACTIVITY: Activity = {
  getKp: minute => getQuietKpByHour(minute / 60),
  getWind: minute => ({
    speed: 385 + 8 * computeNoise(minute, 1),
    density: 5 + 0.6 * computeNoise(minute, 2),
    by: 4 + computeNoise(minute, 3),
    bz: 1.2 + 1.6 * computeNoise(minute, 4),
  }),
  getHpDisturbance: minute => 0.7 * computeNoise(minute, 5),
};
