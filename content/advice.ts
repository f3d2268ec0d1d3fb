import {describeBearing, describeElevation} from 'content/direction';
import {type Formatter, formatThresholdKp} from 'content/format';
import {CLOUDY_FROM_PERCENT, isOvercast} from 'domain/cloud';
import type {Conditions} from 'domain/conditions';
import {isKpAtLeast} from 'domain/kp';
import {findNextDarkDate, findTonight} from 'domain/night';
import {computeMoon, computeSunAltitude, findDarkInterval, isMoonBright} from 'domain/sky';
import type {Verdict} from 'domain/verdict';
import type {OvalView} from 'domain/visibility';
import {MINUTE_MS} from 'utils/duration';
import {formatIsoDate} from 'utils/timeZone';

const CIVIL_TWILIGHT_ALTITUDE = -6;

/** Where to look. It also serves a None verdict, at which a custom threshold can alert. */
export function describeViewingDirection(verdict: Verdict, {bearing, elevation}: OvalView): string {
  const direction = describeBearing(bearing);
  switch (verdict) {
    case 'Overhead':
      return `Look straight up and to the ${direction}.`;
    case 'Visible':
      return `Look ${direction}, ${describeElevation(elevation)}.`;
    default:
      return `A camera may catch a glow to the ${direction}.`;
  }
}

function describeSunlight({observer, time}: Conditions): string {
  const sunAltitude = computeSunAltitude(observer, time);
  if (sunAltitude > CIVIL_TWILIGHT_ALTITUDE) {
    return 'Daylight';
  }
  const isSunRising = computeSunAltitude(observer, time + MINUTE_MS) > sunAltitude;
  return isSunRising ? 'Dawn is breaking' : 'Still some daylight';
}

function describeDaylight(conditions: Conditions, timeZone: string, {formatTimeWithZone}: Formatter): string {
  const {observer, time} = conditions;
  const tonight = findTonight(observer, time, timeZone);
  const darkness = findDarkInterval(observer, tonight);
  if (darkness) {
    return `${describeSunlight(conditions)}. It is dark enough from ${formatTimeWithZone(darkness.start)}.`;
  }
  const nextDarkDate = findNextDarkDate(observer, tonight.date, timeZone);
  const returnText = nextDarkDate ? ` Darkness returns on ${formatIsoDate(nextDarkDate, 'd\u00a0MMMM')}.` : '';
  return `Daylight all night.${returnText}`;
}

/** The reason for a None verdict in darkness. */
export function describeQuietSky(kp: number | null, visibleKp: number | null): string {
  if (visibleKp === null) {
    return 'The aurora almost never comes this far from the poles.';
  }
  if (kp !== null && isKpAtLeast(kp, visibleKp)) {
    return 'The aurora is out of range at this hour.';
  }
  return `Too quiet. It is visible here from about Kp\u00a0${formatThresholdKp(visibleKp)}.`;
}

/** The advice under the verdict: where to look, or why there is nothing to see. */
export function composeAdvice(conditions: Conditions, timeZone: string, formatter: Formatter): string {
  const {isDark, verdict, view} = conditions.visibility;
  const cloudTotal = conditions.cloud?.value.cloudTotal ?? null;
  if (!isDark) {
    return describeDaylight(conditions, timeZone, formatter);
  }
  if (verdict === null || view === null) {
    return 'There is no current aurora data.';
  }
  if (verdict === 'None') {
    return describeQuietSky(conditions.liveKp?.value ?? null, conditions.observer.visibleKp);
  }
  if (isOvercast(cloudTotal)) {
    return `Cloud is in the way. Watch for gaps to the ${describeBearing(view.bearing)}.`;
  }
  const directionText = describeViewingDirection(verdict, view);
  if (cloudTotal !== null && cloudTotal >= CLOUDY_FROM_PERCENT) {
    return `${directionText} Cloud may hide it.`;
  }
  return isMoonBright(computeMoon(conditions.observer, conditions.time))
    ? `${directionText} A bright moon dims it.`
    : directionText;
}
