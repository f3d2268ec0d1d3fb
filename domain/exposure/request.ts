import type {Verdict} from 'domain/verdict';

export const PRESET_NAMES = ['Faint', 'Active', 'Overhead'] as const;
export type PresetName = (typeof PRESET_NAMES)[number];

/** The settings that the user selected, before the limits of a camera apply. */
export interface ExposureRequest {
  exposureS: number;
  iso: number;
  /** A lens position from 0 (nearest) to 1 (farthest), or the calibrated infinity. */
  focus: number | 'infinity';
  whiteBalanceK: number;
}

const NIGHT_SKY = {focus: 'infinity', whiteBalanceK: 3800} as const;

export const PRESETS: Record<PresetName, ExposureRequest> = {
  Faint: {...NIGHT_SKY, exposureS: 10, iso: 3200},
  Active: {...NIGHT_SKY, exposureS: 4, iso: 1600},
  Overhead: {...NIGHT_SKY, exposureS: 1, iso: 1600},
};

export const CONTROL_NAMES = ['exposureS', 'iso', 'focus', 'whiteBalanceK'] as const;
export type ControlName = (typeof CONTROL_NAMES)[number];

export function suggestPreset(verdict: Verdict | null): PresetName {
  if (verdict === 'Overhead') {
    return 'Overhead';
  }
  return verdict === 'Visible' ? 'Active' : 'Faint';
}

/** Returns null when `request` differs from every preset. */
export function findPreset(request: ExposureRequest): PresetName | null {
  return PRESET_NAMES.find(name => CONTROL_NAMES.every(control => PRESETS[name][control] === request[control])) ?? null;
}
