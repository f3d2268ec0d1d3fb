import {greatest} from 'd3-array';

import type {Formatter} from 'content/format';
import {isOvercast} from 'domain/cloud';
import type {NightOutlook} from 'domain/outlook';
import type {Interval} from 'domain/series';
import {getVerdictRank} from 'domain/verdict';
import {MINUTE_MS} from 'utils/duration';
import {formatIsoDate} from 'utils/timeZone';

const MIN_RANGE_DURATION_MS = 30 * MINUTE_MS;

/** "23:00 to 02:00", "briefly at 06:00", or "now to 02:00" once the interval has started. */
export function describeInterval({start, end}: Interval, time: number, {formatTime}: Formatter): string {
  if (start > time && end - start < MIN_RANGE_DURATION_MS) {
    return `briefly at ${formatTime(start)}`;
  }
  return `${start <= time ? 'now' : formatTime(start)} to ${formatTime(end)}`;
}

/** A night is named after the weekday of its evening. */
export function formatNightWeekday({date}: Pick<NightOutlook, 'date'>): string {
  return formatIsoDate(date, 'EEEE');
}

/** The rank of the night's best verdict under an open sky. */
function getViewingRank({bestWindow}: NightOutlook): number {
  return getVerdictRank(bestWindow === null || isOvercast(bestWindow.meanCloud) ? 'None' : bestWindow.verdict);
}

/** The title of the Tonight timeline: the best window, or the reason for having none and the next chance. */
export function describeTonight([tonight, ...laterNights]: NightOutlook[], time: number, formatter: Formatter): string {
  const {darkness, verdict, bestWindow} = tonight;
  const betterNights = laterNights.filter(night => getViewingRank(night) > getViewingRank(tonight));
  const betterNight = greatest(betterNights, getViewingRank);
  const betterNightText = betterNight && `${formatNightWeekday(betterNight)} looks better.`;
  if (darkness === null) {
    return 'No darkness tonight';
  }
  if (verdict === null) {
    return 'No forecast for tonight yet';
  }
  if (bestWindow === null) {
    const areLaterNightsQuiet = laterNights.every(night => night.verdict === 'None');
    const fallbackTitle = areLaterNightsQuiet ? 'Unlikely for the next three nights' : 'Unlikely tonight';
    return betterNightText ? `Unlikely tonight. ${betterNightText}` : fallbackTitle;
  }
  if (isOvercast(bestWindow.meanCloud)) {
    return betterNightText ? `Clouded out tonight. ${betterNightText}` : 'Clouded out tonight';
  }
  const label = bestWindow.verdict === 'Possible' ? 'Faint chance' : 'Best tonight';
  return `${label}: ${describeInterval(bestWindow, time, formatter)}`;
}
