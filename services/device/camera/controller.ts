import {Platform} from 'react-native';
import type {CameraController} from 'react-native-vision-camera';

import type {CameraCapabilities, SensorSettings} from 'domain/exposure/plan';
import {clampValue} from 'utils/math';

/** On iOS, lens position 1 focuses beyond infinity. The Android patch maps 1 to 0 diopters. */
const DEFAULT_INFINITY_POSITION = Platform.OS === 'ios' ? 0.8 : 1;

/** The limits depend on the active format, so `controller` must come from a configured session. */
export function readCapabilities(controller: CameraController): CameraCapabilities {
  const {device} = controller;
  const exposure = {
    durationS: {min: controller.minExposureDuration, max: controller.maxExposureDuration},
    iso: {min: controller.minISO, max: controller.maxISO},
  };
  const focus = {
    defaultInfinityPosition: DEFAULT_INFINITY_POSITION,
    // On Android `lensPosition` is always 0.
    isMeasurable: Platform.OS === 'ios' && device.supportsFocusMetering,
  };
  return {
    exposure: device.supportsExposureLocking && exposure.durationS.max > 0 ? exposure : null,
    focus: device.supportsFocusLocking ? focus : null,
    // The Android patch selects presets, and signals that with a maximum gain of 1.
    whiteBalance: device.supportsWhiteBalanceLocking ? {isApproximate: device.maxWhiteBalanceGain <= 1} : null,
    // iOS reports a missing RAW format only by rejecting a capture.
    supportsRaw: Platform.OS === 'ios' || device.supportedPixelFormats.includes('raw-bayer-unpacked-16-bit'),
  };
}

/** The conversion can return gains that the setter rejects. */
function lockWhiteBalance(controller: CameraController, temperature: number): Promise<void> {
  const gains = controller.convertWhiteBalanceTemperatureAndTintValues({temperature, tint: 0});
  const maxGain = controller.device.maxWhiteBalanceGain;
  return controller.setWhiteBalanceLocked({
    redGain: clampValue(gains.redGain, 1, maxGain),
    greenGain: clampValue(gains.greenGain, 1, maxGain),
    blueGain: clampValue(gains.blueGain, 1, maxGain),
  });
}

/**
 * Writes the settings that differ from `previous`, which is null for a new controller.
 * Each call waits for a frame, so the exposure, which can make frames slow, comes last.
 */
export async function writeSettings(
  controller: CameraController,
  {exposure, lensPosition, whiteBalanceK}: SensorSettings,
  previous: SensorSettings | null,
): Promise<void> {
  if (lensPosition !== null && lensPosition !== previous?.lensPosition) {
    await controller.setFocusLocked(lensPosition);
  }
  if (whiteBalanceK !== null && whiteBalanceK !== previous?.whiteBalanceK) {
    await lockWhiteBalance(controller, whiteBalanceK);
  }
  if (exposure && (exposure.durationS !== previous?.exposure?.durationS || exposure.iso !== previous.exposure.iso)) {
    await controller.setExposureLocked(exposure.durationS, exposure.iso);
  }
  if (exposure === null && previous === null && controller.device.supportsExposureBias) {
    await controller.setExposureBias(controller.device.maxExposureBias);
  }
}
