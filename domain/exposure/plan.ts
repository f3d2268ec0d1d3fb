import type {ExposureRequest} from 'domain/exposure/request';
import {clampValue} from 'utils/math';

export const MAX_FRAME_COUNT = 60;

/** The approximate capture rate under automatic exposure. */
const AUTOMATIC_FRAMES_PER_SECOND = 2;
/** A fraction of one frame. A sensor whose limit is 0.999 s takes 10 frames for 10 s, not 11. */
const FRAME_COUNT_TOLERANCE = 0.05;
const MAX_PREVIEW_DURATION_S = 1 / 8;

interface ValueRange {
  min: number;
  max: number;
}

/** A null member is a setting that the camera controls itself. */
export interface CameraCapabilities {
  exposure: {durationS: ValueRange; iso: ValueRange} | null;
  focus: {
    /** The lens position of infinity before calibration. */
    defaultInfinityPosition: number;
    /** True when the camera reports the lens position that autofocus found. */
    isMeasurable: boolean;
  } | null;
  /** `isApproximate` means that the camera selects the nearest of a few fixed temperatures. */
  whiteBalance: {isApproximate: boolean} | null;
  supportsRaw: boolean;
}

/** The settings of one frame, within the camera's limits. A null member stays automatic. */
export interface SensorSettings {
  exposure: {durationS: number; iso: number} | null;
  lensPosition: number | null;
  whiteBalanceK: number | null;
}

export interface CapturePlan {
  sensor: SensorSettings;
  /** 1 is one native exposure. A larger count is a stack. */
  frameCount: number;
}

function clampToRange(value: number, {min, max}: ValueRange): number {
  return clampValue(value, min, max);
}

function countFrames(exposureS: number, limits: CameraCapabilities['exposure']): number {
  const exactCount = limits ? exposureS / limits.durationS.max : exposureS * AUTOMATIC_FRAMES_PER_SECOND;
  return clampValue(Math.ceil(exactCount - FRAME_COUNT_TOLERANCE), 1, MAX_FRAME_COUNT);
}

/** `calibratedInfinity` is a lens position, or null before calibration. */
export function createCapturePlan(
  request: ExposureRequest,
  {exposure, focus, whiteBalance}: CameraCapabilities,
  calibratedInfinity: number | null,
): CapturePlan {
  const frameCount = countFrames(request.exposureS, exposure);
  const lensPosition = request.focus === 'infinity' ? calibratedInfinity : request.focus;
  return {
    frameCount,
    sensor: {
      exposure: exposure && {
        durationS: clampToRange(request.exposureS / frameCount, exposure.durationS),
        iso: clampToRange(request.iso, exposure.iso),
      },
      lensPosition: focus && clampValue(lensPosition ?? focus.defaultInfinityPosition, 0, 1),
      whiteBalanceK: whiteBalance && request.whiteBalanceK,
    },
  };
}

/** A long duration would freeze the preview, so it is shortened, and the ISO compensates as far as it can. */
export function createPreviewSettings(
  {sensor, frameCount}: CapturePlan,
  {exposure: limits}: CameraCapabilities,
): SensorSettings {
  if (sensor.exposure === null || limits === null) {
    return sensor;
  }
  const durationS = clampToRange(Math.min(sensor.exposure.durationS, MAX_PREVIEW_DURATION_S), limits.durationS);
  const equivalentIso = (sensor.exposure.iso * sensor.exposure.durationS * frameCount) / durationS;
  return {...sensor, exposure: {durationS, iso: clampToRange(equivalentIso, limits.iso)}};
}
