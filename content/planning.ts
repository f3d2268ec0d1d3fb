import {describeQuietSky, describeViewingDirection} from 'content/advice';
import type {Explanation} from 'content/explanation';
import {capitalizeText, formatCount, formatKp, formatNumber, type Formatter} from 'content/format';
import {describeMoonPhase} from 'content/sky';
import {ARCHIVE_START_YEAR} from 'domain/history/kpArchive';
import type {NamedLocation} from 'domain/location';
import type {StayOdds} from 'domain/planning/odds';
import type {Schedule} from 'domain/planning/schedule';
import type {SimulatedKp} from 'domain/planning/simulatedKp';
import type {StayNight} from 'domain/planning/stay';
import type {Visibility} from 'domain/visibility';
import {formatIsoDate, type IsoDate} from 'utils/timeZone';

export const ODDS_CAVEAT = 'Cloud is not included. You also need a clear sky, so your real chance is lower.';

export const ODDS_EXPLANATION: Explanation = {
  title: 'How the odds are counted',
  paragraphs: [
    `Your dates are looked up in every year since ${ARCHIVE_START_YEAR}. A year counts when at least one of those days reached the Kp that this destination needs.`,
    'The stay is counted as a whole, because active nights come in runs. Nights without darkness are skipped, and so are years with a gap in the record.',
    'This counts activity only: the peak may fall in daylight, and cloud is not included.',
    'Activity also follows the Sun’s 11-year cycle, so any one year can be well above or below this average.',
  ],
};

/** Empty for a location without a region. */
export function formatCountry({region}: NamedLocation): string {
  return region.split(', ').at(-1) ?? '';
}

export function formatDarkHours({darkHours}: StayNight): string {
  return `${formatNumber(darkHours, darkHours === 0 ? 0 : 1)}\u00a0h`;
}

function describeDarkness(night: StayNight, {formatTime}: Formatter): string {
  const {darkness} = night;
  if (darkness === null) {
    return night.isMidnightSun ? 'Midnight sun: no darkness.' : 'Twilight all night: no darkness.';
  }
  const isAlwaysDark = darkness.start === night.start && darkness.end === night.end;
  const hours = isAlwaysDark
    ? 'around the clock'
    : `${formatTime(darkness.start)} to ${formatTime(darkness.end)} local time (${formatDarkHours(night)})`;
  return `${night.isPolarNight ? 'Polar night: dark' : 'Dark'} ${hours}.`;
}

/** `formatter` must use the destination's time zone. */
export function describeNightSky(night: StayNight, formatter: Formatter): string {
  const moonPhase = capitalizeText(describeMoonPhase(night.moon)).replace(' ', '\u00a0');
  return `${describeDarkness(night, formatter)} ${moonPhase}.`;
}

/** Spoken by screen readers. */
export function composeNightLabel(night: StayNight): string {
  const darkness = night.darkness ? `${formatNumber(night.darkHours, 1)} dark hours` : 'no darkness';
  return `${formatIsoDate(night.date, 'd MMMM')}, ${darkness}, ${describeMoonPhase(night.moon)}`;
}

export function describeSimulation({isDark, verdict, view}: Visibility, kp: number, visibleKp: number | null): string {
  if (!isDark) {
    return 'Daylight hides the aurora at this time.';
  }
  if (verdict !== null && verdict !== 'None' && view !== null) {
    return describeViewingDirection(verdict, view);
  }
  return describeQuietSky(kp, visibleKp);
}

export function describeKpSource({forecast, isForecast}: SimulatedKp, {formatRecentTime}: Formatter): string {
  if (forecast === null) {
    return 'No forecast covers this time. Slide to try any Kp.';
  }
  const source = isForecast ? 'NOAA’s forecast for this time' : `NOAA forecasts Kp ${formatKp(forecast.value)}`;
  return forecast.isStale ? `${source}, last updated ${formatRecentTime(forecast.updatedAt)}.` : `${source}.`;
}

export function composeStayTitle({firstNightDate, nightCount}: Schedule, today: IsoDate): string {
  const isThisYear = formatIsoDate(firstNightDate, 'yyyy') === formatIsoDate(today, 'yyyy');
  const date = formatIsoDate(firstNightDate, isThisYear ? 'd\u00a0MMMM' : 'd\u00a0MMM\u00a0yyyy');
  return `${formatCount(nightCount, 'night')} ${nightCount === 1 ? 'on' : 'from'} ${date}`;
}

export function composeOddsTitle({visible, yearCount}: StayOdds): string {
  if (visible === null) {
    return 'Too far from the aurora';
  }
  const share = `${visible.reachedYearCount} of ${formatCount(yearCount, 'year')}`.replaceAll(' ', '\u00a0');
  return yearCount === 0 ? 'No record of these dates' : `Active enough in ${share}`;
}

export function describeOddsBasis({darkNightCount}: StayOdds, nightCount: number): string {
  const skippedCount = nightCount - darkNightCount;
  const skipped = skippedCount > 0 ? `, leaving out ${formatCount(skippedCount, 'night')} without darkness` : '';
  return `The share of years since ${ARCHIVE_START_YEAR} in which these dates reached each Kp at least once${skipped}. The peak may fall in daylight.`;
}
