import {scaleLinear} from 'd3-scale';

import {MAX_KP} from 'domain/kp';

/** Maps a time or a value to a coordinate. */
export type ChartScale = (value: number) => number;

/** Maps Kp 0 to `bottom` and Kp 9 to `top`. */
export function createKpScale(top: number, bottom: number): ChartScale {
  return scaleLinear([0, MAX_KP], [bottom, top]);
}
