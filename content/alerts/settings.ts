import {formatPercent, formatThresholdKp} from 'content/format';
import {STORM_INTERVAL_MINUTES} from 'domain/alerts/cadence';
import {OVERCAST_PERCENT} from 'domain/cloud';

export const STORM_MODE_TEXT = {
  title: 'Storm mode',
  subtitle: `Checks every ${STORM_INTERVAL_MINUTES} min as activity builds`,
};
export const QUIET_HOURS_TEXT = {title: 'Quiet hours', subtitle: 'No sound or banner while you sleep'};

export function describeAutomaticThreshold(visibleKp: number | null): string {
  return visibleKp === null
    ? 'Automatic: out of the aurora’s reach here'
    : `Automatic: about Kp ${formatThresholdKp(visibleKp)} here`;
}

export function describeAlertLimits(isPro: boolean): string {
  const frequency = isPro ? 'You are alerted again each time the aurora steps up.' : 'You get each alert once a night.';
  return `${frequency} Alerts wait while cloud covers ${formatPercent(OVERCAST_PERCENT)} of the sky or more.`;
}
