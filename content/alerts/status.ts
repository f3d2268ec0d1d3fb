import {formatDuration, type Formatter} from 'content/format';
import type {AlertBlocker, AlertBlockerInput} from 'domain/alerts/blockers';
import {formatIsoDate, type IsoDate} from 'utils/timeZone';

interface BlockerContext extends Pick<AlertBlockerInput, 'time' | 'uncheckedSince'> {
  /** Already formatted. */
  quietEnd: string;
  nextDarkDate: IsoDate | null;
}

export function describeBlocker(blocker: AlertBlocker, context: BlockerContext): string {
  switch (blocker) {
    case 'notificationsNotAsked':
      return 'Alerts need your permission to send notifications.';
    case 'notificationsDenied':
      return 'Notifications are turned off for this app.';
    case 'levelsOff':
      return 'Aurora Visible Now and GO NOW are both switched off.';
    case 'offline':
      return 'You are offline. Alerts resume with your connection.';
    case 'noData':
      return 'There is no current aurora data to alert on.';
    case 'noDarkness':
      return context.nextDarkDate === null
        ? 'It does not get dark enough here.'
        : `It does not get dark enough here until ${formatIsoDate(context.nextDarkDate, 'd\u00a0MMMM')}.`;
    case 'outOfRange':
      return 'The aurora almost never reaches this location.';
    case 'allowanceUsed':
      return 'You have had tonight’s free alerts. They start again at noon.';
    case 'overcast':
      return 'It is overcast. Alerts wait until the sky clears.';
    case 'quietHours':
      return `Quiet hours are on. Alerts are silent until ${context.quietEnd}.`;
    case 'checksOverdue':
      return `Your phone has not run a background check for ${formatDuration(context.time - context.uncheckedSince)}.`;
    case 'noBackgroundLocation':
      return 'While the app is closed, alerts use your last saved location.';
  }
}

export function describeLastBackgroundCheck(checkedAt: number | null, {formatRecentTime}: Formatter): string {
  return checkedAt === null ? 'No background check yet' : `Last background check ${formatRecentTime(checkedAt)}`;
}

/** `platform` is React Native's `Platform.OS`. */
export function describeBackgroundLimits(platform: string): string {
  const limit =
    platform === 'android'
      ? 'Android can delay background checks to save battery, in storm mode too.'
      : 'iOS chooses its own times for background checks, sometimes hours apart and in storm mode too. It runs none after you swipe the app away.';
  return `${limit} Night Watch is free, and is the dependable way to be alerted.`;
}
