import type {Verdict} from 'domain/verdict';

export const ALERT_LEVELS = ['VISIBLE', 'GO', 'DAYTIME'] as const;
export type AlertLevel = (typeof ALERT_LEVELS)[number];

/** `cloud`: the sky was overcast. `refused`: the system did not allow the notification. */
export const SUPPRESSED_REASONS = ['cloud', 'refused'] as const;
export type SuppressedReason = (typeof SUPPRESSED_REASONS)[number];

export const CHECK_TRIGGERS = ['background', 'foreground', 'nightWatch', 'onset'] as const;
export type CheckTrigger = (typeof CHECK_TRIGGERS)[number];

/** One entry of the alert log. */
export interface AlertEvent {
  id: string;
  level: AlertLevel;
  firedAt: number;
  kp: number | null;
  /** Total cloud cover in percent. */
  cloud: number | null;
  locationId: string;
  locationName: string;
  suppressedReason: SuppressedReason | null;
  /** True when quiet hours removed the sound and the banner. */
  silent: boolean;
}

/** One entry of the check history. */
export interface CheckRecord {
  id: string;
  ranAt: number;
  trigger: CheckTrigger;
  isDark: boolean;
  verdict: Verdict | null;
  liveKp: number | null;
  failedFeedCount: number;
  /** The interval that this check requested for the next one: 3 in storm mode, otherwise 15. */
  nextIntervalMinutes: number;
}
