import {describeViewingDirection} from 'content/advice';
import {describeBearing} from 'content/direction';
import {formatKp, formatPercent, type Formatter} from 'content/format';
import {describeInterval} from 'content/outlook';
import type {AlertEvent, AlertLevel} from 'domain/alerts/event';
import type {Observer} from 'domain/observer';
import type {NightOutlook} from 'domain/outlook';
import type {Visibility} from 'domain/visibility';
import {DEEP_LINKS} from 'routes';
import type {AlertNotification} from 'services/push';

export const ALERT_LEVEL_NAMES: Record<AlertLevel, string> = {
  VISIBLE: 'Aurora Visible Now',
  GO: 'GO NOW',
  DAYTIME: 'Daytime heads-up',
};

export const TEST_NOTIFICATION: AlertNotification = {
  id: 'test',
  title: 'Test alert',
  body: 'This is how an aurora alert looks and sounds. Tap it to open the compass.',
  url: DEEP_LINKS.compass,
  isTimeSensitive: true,
};

function describeKpAndCloud({kp, cloud}: AlertEvent): string {
  const cloudText = cloud === null ? 'Cloud cover unknown.' : `Cloud ${formatPercent(cloud)}.`;
  return kp === null ? cloudText : `Kp ${formatKp(kp)}. ${cloudText}`;
}

export function composeNightAlert(event: AlertEvent, {verdict, view}: Visibility): AlertNotification {
  const directionText = verdict && view ? `${describeViewingDirection(verdict, view)} ` : '';
  return {
    id: event.id,
    title: `${ALERT_LEVEL_NAMES[event.level]}: ${event.locationName}`,
    body: directionText + describeKpAndCloud(event),
    url: DEEP_LINKS.compass,
    isTimeSensitive: true,
  };
}

export function composeHeadsUp(
  event: AlertEvent,
  {bestWindow}: NightOutlook,
  {poleBearing}: Observer,
  formatter: Formatter,
): AlertNotification {
  const bestTime = bestWindow ? `, best ${describeInterval(bestWindow, event.firedAt, formatter)}` : '';
  return {
    id: event.id,
    title: `Tonight looks exceptional: ${event.locationName}`,
    body: `Look ${describeBearing(poleBearing)} after dark${bestTime}. Forecast: ${describeKpAndCloud(event)}`,
    url: DEEP_LINKS.forecast,
    isTimeSensitive: false,
  };
}
