import type {Conditions} from 'domain/conditions';
import {getFreshValue} from 'domain/freshness';
import type {Verdict} from 'domain/verdict';

/** Null stands for stale or missing data. */
export interface AlertConditions {
  time: number;
  /** The device's time zone, which defines the night and the quiet hours. */
  timeZone: string;
  locationId: string;
  isDark: boolean;
  verdict: Verdict | null;
  liveKp: number | null;
  cloudTotal: number | null;
  canNotify: boolean;
}

export function selectAlertConditions(
  {time, visibility, liveKp, cloud}: Conditions,
  device: Pick<AlertConditions, 'timeZone' | 'locationId' | 'canNotify'>,
): AlertConditions {
  return {
    ...device,
    time,
    isDark: visibility.isDark,
    verdict: visibility.verdict,
    liveKp: getFreshValue(liveKp),
    cloudTotal: getFreshValue(cloud)?.cloudTotal ?? null,
  };
}
