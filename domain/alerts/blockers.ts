/** The conditions that prevent, silence or delay an alert. */
import type {AlertState} from 'domain/alerts/rules';
import {type EffectiveAlertSettings, isInQuietHours} from 'domain/alerts/settings';
import {isOvercast} from 'domain/cloud';
import {findNight} from 'domain/night';
import {HOUR_MS} from 'utils/duration';

/** Eight missed intervals of 15 minutes. Shorter delays are normal on both platforms. */
const CHECKS_OVERDUE_AFTER_MS = 2 * HOUR_MS;

/** In display order: the most severe first. */
const ALERT_BLOCKERS = [
  'notificationsNotAsked',
  'notificationsDenied',
  'levelsOff',
  'offline',
  'noData',
  'noDarkness',
  'outOfRange',
  'allowanceUsed',
  'overcast',
  'quietHours',
  'checksOverdue',
  'noBackgroundLocation',
] as const;

export type AlertBlocker = (typeof ALERT_BLOCKERS)[number];

/** `off`: no Visible or GO NOW alert is delivered until the user acts. */
export type AlertReadiness = 'ready' | 'limited' | 'off';

const DISABLING_BLOCKERS: AlertBlocker[] = ['notificationsNotAsked', 'notificationsDenied', 'levelsOff'];
/** These do not apply while the app is open. */
export const BACKGROUND_BLOCKERS: AlertBlocker[] = ['checksOverdue', 'noBackgroundLocation'];

export interface AlertBlockerInput {
  time: number;
  /** The device's time zone. */
  timeZone: string;
  settings: EffectiveAlertSettings;
  alertState: AlertState;
  /** Null until the system has answered. */
  notificationStatus: 'undetermined' | 'granted' | 'denied' | null;
  isOffline: boolean;
  /** True when the verdict is unknown and its downloads have ended or already failed once. */
  isDataMissing: boolean;
  hasDarknessTonight: boolean;
  visibleKp: number | null;
  cloudTotal: number | null;
  /** The last background check or, before the first one, the time since which checks are expected. */
  uncheckedSince: number;
  /** True when the watched location follows the device and background location is not granted. */
  lacksBackgroundLocation: boolean;
}

/** True when a free user has had tonight's alert of every enabled level. */
function isAllowanceExhausted({settings, alertState, time, timeZone}: AlertBlockerInput): boolean {
  const {VISIBLE, GO} = alertState.levels;
  const enabledLevels = [settings.visibleNow && VISIBLE, settings.goNow && GO].filter(level => level !== false);
  return (
    !settings.isPro &&
    enabledLevels.length > 0 &&
    enabledLevels.every(level => level.isAllowanceUsed) &&
    alertState.nightDate === findNight(time, timeZone).date
  );
}

export function findAlertBlockers(input: AlertBlockerInput): AlertBlocker[] {
  const {settings, time} = input;
  const isActive: Record<AlertBlocker, boolean> = {
    notificationsNotAsked: input.notificationStatus === 'undetermined',
    notificationsDenied: input.notificationStatus === 'denied',
    levelsOff: !settings.visibleNow && !settings.goNow,
    offline: input.isOffline,
    noData: input.isDataMissing && !input.isOffline,
    noDarkness: !input.hasDarknessTonight,
    outOfRange: input.visibleKp === null && settings.customKp === null,
    allowanceUsed: isAllowanceExhausted(input),
    overcast: input.hasDarknessTonight && isOvercast(input.cloudTotal),
    quietHours: isInQuietHours(settings.quietHours, time, input.timeZone),
    checksOverdue: time - input.uncheckedSince > CHECKS_OVERDUE_AFTER_MS,
    noBackgroundLocation: input.lacksBackgroundLocation,
  };
  return ALERT_BLOCKERS.filter(blocker => isActive[blocker]);
}

export function computeAlertReadiness(blockers: AlertBlocker[]): AlertReadiness {
  if (blockers.some(blocker => DISABLING_BLOCKERS.includes(blocker))) {
    return 'off';
  }
  // Without background location every alert still arrives, for the last saved position.
  return blockers.every(blocker => blocker === 'noBackgroundLocation') ? 'ready' : 'limited';
}
