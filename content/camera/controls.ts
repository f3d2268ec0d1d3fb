import type {Explanation} from 'content/explanation';
import {formatNumber} from 'content/format';
import type {CameraCapabilities, CapturePlan} from 'domain/exposure/plan';
import type {ControlName, ExposureRequest} from 'domain/exposure/request';
import {createShotSettings} from 'domain/shot';
import {roundToDigits} from 'utils/math';

const AUTOMATIC_LABEL = 'Auto';
/** Durations up to this are written as a fraction. */
const MAX_FRACTION_S = 0.5;

export const CONTROL_LABELS: Record<ControlName, {short: string; full: string}> = {
  exposureS: {short: 'Shutter', full: 'Shutter'},
  iso: {short: 'ISO', full: 'ISO'},
  focus: {short: 'Focus', full: 'Focus'},
  whiteBalanceK: {short: 'WB', full: 'White balance'},
};

/** "10 s", "1/8 s" or "Auto" */
export function formatExposure(durationS: number | null): string {
  if (durationS === null) {
    return AUTOMATIC_LABEL;
  }
  return durationS <= MAX_FRACTION_S ? `1/${Math.round(1 / durationS)} s` : `${roundToDigits(durationS, 1)} s`;
}

export function formatIso(iso: number | null): string {
  return iso === null ? AUTOMATIC_LABEL : formatNumber(iso);
}

export function formatWhiteBalance(whiteBalanceK: number | null): string {
  return whiteBalanceK === null ? AUTOMATIC_LABEL : `${whiteBalanceK} K`;
}

export function formatLensPosition(lensPosition: number | null): string {
  return lensPosition === null ? AUTOMATIC_LABEL : formatNumber(lensPosition, 2);
}

/** Returns the value that each control will have in the photo, which can differ from `request`. */
export function formatControlValues(request: ExposureRequest, plan: CapturePlan): Record<ControlName, string> {
  const {exposureS, iso, whiteBalanceK} = createShotSettings(plan);
  const {lensPosition} = plan.sensor;
  return {
    exposureS: formatExposure(exposureS ?? request.exposureS),
    iso: formatIso(iso),
    focus: lensPosition !== null && request.focus === 'infinity' ? '∞' : formatLensPosition(lensPosition),
    whiteBalanceK: formatWhiteBalance(whiteBalanceK),
  };
}

export function describeUnsupportedControl(control: ControlName): string {
  return `${CONTROL_LABELS[control].full} is automatic: this phone does not let apps set it.`;
}

function describeExposureLimit(request: ExposureRequest, plan: CapturePlan): string | null {
  const {exposureS} = createShotSettings(plan);
  if (exposureS === null) {
    return 'No manual shutter on this phone. More time adds more frames.';
  }
  const isShortened = Math.ceil(exposureS) < request.exposureS;
  return isShortened ? `This camera can collect ${formatExposure(exposureS)} at most.` : null;
}

/** Says why a supported control does not follow `request` exactly. Returns null when it does. */
export function describeControlLimit(
  control: ControlName,
  request: ExposureRequest,
  plan: CapturePlan,
  {exposure, whiteBalance}: CameraCapabilities,
): string | null {
  switch (control) {
    case 'exposureS':
      return describeExposureLimit(request, plan);
    case 'iso':
      return exposure && request.iso > exposure.iso.max
        ? `This camera stops at ISO ${formatIso(exposure.iso.max)}.`
        : null;
    case 'focus':
      return null;
    case 'whiteBalanceK':
      return whiteBalance?.isApproximate ? 'Approximate: this phone uses its nearest setting.' : null;
  }
}

/** For example "Stack" and "10 × 1 s". */
export function describePlan({sensor: {exposure}, frameCount}: CapturePlan): {mode: string; detail: string} {
  const duration = formatExposure(exposure?.durationS ?? null);
  return frameCount > 1 ? {mode: 'Stack', detail: `${frameCount} × ${duration}`} : {mode: 'Single', detail: duration};
}

export function explainPlan(plan: CapturePlan, {exposure}: CameraCapabilities): Explanation {
  const advice = [
    'Put the phone on a tripod or lean it on something solid. The timer gives it a moment to stop shaking.',
    'The preview uses a short shutter to stay smooth, so the photo is usually brighter.',
  ];
  if (plan.frameCount === 1) {
    return {
      title: 'One exposure',
      paragraphs: [
        'This camera can take this photo in one go, at full resolution. RAW adds a second exposure.',
        ...advice,
      ],
    };
  }
  const reason = exposure
    ? `At ${formatExposure(exposure.durationS.max)}, this camera’s longest shutter is too short`
    : 'This phone sets the shutter by itself';
  return {
    title: `A stack of ${plan.frameCount} frames`,
    paragraphs: [
      `${reason}, so the app adds ${plan.frameCount} frames together into one brighter, cleaner photo. A RAW file holds one frame.`,
      ...advice,
    ],
  };
}
