import type {Explanation} from 'content/explanation';
import {formatKp, formatPercent} from 'content/format';
import {STORM_INTERVAL_MINUTES} from 'domain/alerts/cadence';
import type {AlertEvent, CheckRecord, CheckTrigger} from 'domain/alerts/event';
import type {ColorToken} from 'theme/colors';
import {addDaysToDate, formatIsoDate, type IsoDate} from 'utils/timeZone';

export const CHECK_TRIGGER_NAMES: Record<CheckTrigger, string> = {
  background: 'Background',
  foreground: 'App open',
  nightWatch: 'Night Watch',
  onset: 'Substorm onset',
};

export const ALERT_LOG_EXPLANATION: Explanation = {
  title: 'What the labels mean',
  paragraphs: [
    'Sent: the alert went to your phone with a sound and a banner.',
    'Silent: it came during your quiet hours, so it made no sound and showed no banner.',
    'Suppressed: cloud hid the sky, so you were not disturbed. The alert follows if the sky clears in time.',
    'Refused: notifications were off for this app, so your phone did not show the alert.',
  ],
};

export function describeAlertOutcome({suppressedReason, silent}: AlertEvent): {label: string; color: ColorToken} {
  switch (suppressedReason) {
    case 'cloud':
      return {label: 'Suppressed: cloud', color: 'text.muted'};
    case 'refused':
      return {label: 'Refused', color: 'error'};
    case null:
      return silent ? {label: 'Silent', color: 'text.link'} : {label: 'Sent', color: 'accent'};
  }
}

/** "Kp 5.3, cloud 5%" */
export function describeAlertReadings({kp, cloud}: AlertEvent): string {
  return `Kp\u00a0${formatKp(kp)}, cloud\u00a0${formatPercent(cloud)}`;
}

/** "Kp 5.3, storm mode, 2 downloads failed" */
export function describeCheck({liveKp, nextIntervalMinutes, failedFeedCount}: CheckRecord): string {
  if (liveKp === null) {
    return failedFeedCount > 0 ? 'Could not get data' : 'No current Kp from NOAA';
  }
  const parts = [`Kp ${formatKp(liveKp)}`];
  if (nextIntervalMinutes === STORM_INTERVAL_MINUTES) {
    parts.push('storm mode');
  }
  if (failedFeedCount > 0) {
    parts.push(`${failedFeedCount}\u00a0${failedFeedCount === 1 ? 'download' : 'downloads'} failed`);
  }
  return parts.join(', ');
}

/** "Today", "Yesterday", "Saturday 3 October" or, in another year, "3 October 2025". */
export function describeLogDate(date: IsoDate, today: IsoDate): string {
  if (date === today) {
    return 'Today';
  }
  if (date === addDaysToDate(today, -1)) {
    return 'Yesterday';
  }
  const isSameYear = formatIsoDate(date, 'yyyy') === formatIsoDate(today, 'yyyy');
  return formatIsoDate(date, isSameYear ? 'EEEE d MMMM' : 'd MMMM yyyy');
}
