import {type Entitlement, isProActive} from 'domain/entitlement';
import {formatZonedTime} from 'utils/timeZone';

export const MIN_CUSTOM_KP = 1;

/** What the user saved. Pro values stay here when Pro lapses. */
export interface AlertSettings {
  visibleNow: boolean;
  goNow: boolean;
  daytime: boolean;
  thresholdMode: 'auto' | 'custom';
  customKp: number;
  stormMode: boolean;
  quietHours: boolean;
  /** `HH:mm` in device time. */
  quietStart: string;
  /** `HH:mm` in device time. */
  quietEnd: string;
}

interface QuietHours {
  start: string;
  end: string;
}

/** What the alert rules apply. */
export interface EffectiveAlertSettings {
  isPro: boolean;
  visibleNow: boolean;
  goNow: boolean;
  daytime: boolean;
  /** Null selects the automatic threshold. */
  customKp: number | null;
  stormMode: boolean;
  quietHours: QuietHours | null;
}

export function deriveEffectiveSettings(
  settings: AlertSettings,
  entitlement: Entitlement,
  time: number,
): EffectiveAlertSettings {
  const isPro = isProActive(entitlement, time);
  return {
    isPro,
    visibleNow: settings.visibleNow,
    goNow: settings.goNow,
    daytime: settings.daytime,
    customKp: isPro && settings.thresholdMode === 'custom' ? settings.customKp : null,
    stormMode: isPro && settings.stormMode,
    quietHours: isPro && settings.quietHours ? {start: settings.quietStart, end: settings.quietEnd} : null,
  };
}

/** Quiet hours include `start`, exclude `end` and may cross midnight. */
export function isInQuietHours(quietHours: QuietHours | null, time: number, timeZone: string): boolean {
  if (quietHours === null) {
    return false;
  }
  const {start, end} = quietHours;
  const timeOfDay = formatZonedTime(time, timeZone, 'HH:mm');
  return start <= end ? timeOfDay >= start && timeOfDay < end : timeOfDay >= start || timeOfDay < end;
}
