/** Phrases that fit on one line of a small widget. */
import {describeBearing, formatCompassPoint} from 'content/direction';
import type {Formatter} from 'content/format';
import {type CloudHour, CLOUDY_FROM_PERCENT, isOvercast} from 'domain/cloud';
import type {Conditions} from 'domain/conditions';
import {findTonight} from 'domain/night';
import {findDarkInterval} from 'domain/sky';
import {HOUR_MS} from 'utils/duration';

/** Open-Meteo's terms require this credit beside every display of cloud data. */
export const CLOUD_CREDIT = 'Open-Meteo.com';

/** Rounds up to the hour, because the exact time of dusk would narrow down the user's position. */
function describeNextDarkness({observer, time}: Conditions, timeZone: string, {formatTime}: Formatter): string {
  const night = findTonight(observer, time, timeZone);
  const darkness = findDarkInterval(observer, night);
  if (darkness === null) {
    return 'Daylight all night';
  }
  const hourCount = Math.ceil((darkness.start - night.start) / HOUR_MS);
  return `Dark by ${formatTime(night.start + hourCount * HOUR_MS)}`;
}

/** Where to look, or why there is nothing to see. */
export function composeShortAdvice(conditions: Conditions, timeZone: string, formatter: Formatter): string {
  const {isDark, verdict, view} = conditions.visibility;
  if (!isDark) {
    return describeNextDarkness(conditions, timeZone, formatter);
  }
  if (view === null || verdict === 'None') {
    return 'No aurora in range';
  }
  if (isOvercast(conditions.cloud?.value.cloudTotal ?? null)) {
    return 'Cloud is in the way';
  }
  if (verdict === 'Possible') {
    return `Aim a camera ${formatCompassPoint(view.bearing)}`;
  }
  return verdict === 'Overhead' ? 'Look straight up' : `Look ${describeBearing(view.bearing)}`;
}

function isCloudy({cloudTotal}: CloudHour): boolean {
  return cloudTotal >= CLOUDY_FROM_PERCENT;
}

/** The first change between an open and a cloudy sky in `hours`, which start with the current hour. */
export function describeCloudTrend(hours: CloudHour[], {formatTime}: Formatter): string {
  const isCloudyNow = isCloudy(hours[0]);
  const change = hours.find(hour => isCloudy(hour) !== isCloudyNow);
  if (change === undefined) {
    return isCloudyNow ? 'Staying cloudy' : 'Staying mostly clear';
  }
  return `${isCloudyNow ? 'Clearing by' : 'Cloudy by'} ${formatTime(change.time)}`;
}
