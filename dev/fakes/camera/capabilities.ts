import type {DevSettings} from 'dev/devOptions';
import type {CameraCapabilities} from 'domain/exposure/plan';

export const FAKE_CAPABILITIES: Record<Exclude<DevSettings['cameraDevice'], 'inUse'>, CameraCapabilities | null> = {
  oneSecondShutter: {
    exposure: {durationS: {min: 1 / 8000, max: 1}, iso: {min: 34, max: 3264}},
    focus: {defaultInfinityPosition: 0.8, isMeasurable: true},
    whiteBalance: {isApproximate: false},
    supportsRaw: true,
  },
  longShutterWithRaw: {
    exposure: {durationS: {min: 1 / 12000, max: 30}, iso: {min: 50, max: 6400}},
    focus: {defaultInfinityPosition: 1, isMeasurable: false},
    whiteBalance: {isApproximate: true},
    supportsRaw: true,
  },
  noManualControl: {exposure: null, focus: null, whiteBalance: null, supportsRaw: false},
  none: null,
};
