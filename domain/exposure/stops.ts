import {minIndex, range} from 'd3-array';

import type {CameraCapabilities, CapturePlan} from 'domain/exposure/plan';
import type {ControlName, ExposureRequest} from 'domain/exposure/request';
import {clampValue} from 'utils/math';

const EXPOSURE_STOPS_S = [1 / 60, 1 / 30, 1 / 15, 1 / 8, 1 / 4, 1 / 2, 1, 2, 3, 4, 6, 8, 10, 13, 15, 20, 25, 30];
const ISO_STOPS = [100, 200, 400, 640, 800, 1250, 1600, 2500, 3200, 5000, 6400];
const FOCUS_STOPS = range(101).map(percent => percent / 100);
const WHITE_BALANCE_STOPS_K = range(2600, 6601, 200);

/** Returns the ascending values that the ruler offers, or none when the camera lacks `control`. */
export function listStops(control: ControlName, {exposure, focus, whiteBalance}: CameraCapabilities): number[] {
  switch (control) {
    case 'exposureS':
      return EXPOSURE_STOPS_S.filter(durationS => exposure !== null || durationS >= 1);
    case 'iso':
      return exposure ? [...new Set(ISO_STOPS.map(iso => clampValue(iso, exposure.iso.min, exposure.iso.max)))] : [];
    case 'focus':
      return focus ? FOCUS_STOPS : [];
    case 'whiteBalanceK':
      return whiteBalance ? WHITE_BALANCE_STOPS_K : [];
  }
}

/** Returns the index in `stops` that is nearest to `value`. Infinity is at the lens position of `plan`. */
export function findStopIndex(stops: number[], value: ExposureRequest[ControlName], plan: CapturePlan): number {
  const position = value === 'infinity' ? (plan.sensor.lensPosition ?? 1) : value;
  return minIndex(stops, stop => Math.abs(stop - position));
}
