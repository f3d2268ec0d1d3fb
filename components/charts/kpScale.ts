/** The geometry and colors of Kp charts. It imports no React Native, so that widgets can use it. */
import {scaleLinear} from 'd3-scale';

import {computeGLevel, MAX_KP} from 'domain/kp';
import {type ColorToken, STORM_LEVEL_COLORS} from 'theme/colors';

export const KP_AXIS_TICKS = [3, 6, 9];

/** Maps a time or a value to a coordinate. */
export type ChartScale = (value: number) => number;

/** Maps Kp 0 to `bottom` and Kp 9 to `top`. */
export function createKpScale(top: number, bottom: number): ChartScale {
  return scaleLinear([0, MAX_KP], [bottom, top]);
}

export function getKpColor(kp: number): ColorToken {
  return STORM_LEVEL_COLORS[computeGLevel(kp)];
}
