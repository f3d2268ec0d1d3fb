/** The sentences of the 3-day chart and the night summaries. */
import {greatest} from 'd3-array';

import {capitalizeText, formatKp, formatPercent, type Formatter, formatThresholdKp} from 'content/format';
import {describeInterval, formatNightWeekday} from 'content/outlook';
import type {Readout} from 'content/readout';
import {describeCloud, describeMoonPhase} from 'content/sky';
import {findCloudHour, isOvercast} from 'domain/cloud';
import type {Conditions} from 'domain/conditions';
import type {ForecastTimeline} from 'domain/forecastTimeline';
import {computeGLevel} from 'domain/kp';
import {findNextDarkDate} from 'domain/night';
import type {NightOutlook} from 'domain/outlook';
import {containsTime} from 'domain/series';
import {isMoonBright, type Moon} from 'domain/sky';
import {formatIsoDate} from 'utils/timeZone';

/** "Tonight" or "Saturday night". `index` counts from tonight. */
export function formatNightName(night: NightOutlook, index: number): string {
  return index === 0 ? 'Tonight' : `${formatNightWeekday(night)} night`;
}

/** "Tonight" or "Sat night" */
export function formatNightTick({date}: NightOutlook, index: number): string {
  return index === 0 ? 'Tonight' : formatIsoDate(date, "EEE 'night'");
}

/** "Kp 3.0" or "Kp 6.7 (G3)" */
function formatKpWithLevel(kp: number): string {
  const gLevel = computeGLevel(kp);
  return `Kp ${formatKp(kp)}${gLevel > 0 ? ` (G${gLevel})` : ''}`;
}

/** The chart's title. Only the dark hours that have not ended count towards the peak. */
export function describePeakNight(
  nights: NightOutlook[],
  {observer, kpForecast}: Conditions,
  timeZone: string,
): string {
  if (nights.every(night => night.darkness === null)) {
    const nextDarkDate = findNextDarkDate(observer, nights[0].date, timeZone);
    return nextDarkDate ? `No darkness until ${formatIsoDate(nextDarkDate, 'd MMMM')}` : 'No darkness';
  }
  const peakNight = greatest(nights, night => night.peakKp);
  if (kpForecast === null || peakNight === undefined) {
    return 'No Kp forecast right now';
  }
  const name = formatNightName(peakNight, nights.indexOf(peakNight));
  return `${name} peaks at Kp\u00a0${formatKp(peakNight.peakKp)}`;
}

export function summarizeForecastChart(nights: NightOutlook[], visibleKp: number | null): string {
  const nightSummaries = nights.map((night, index) => {
    const {darkness, peakKp, meanCloud} = night;
    const kpText = peakKp === null ? 'no Kp forecast' : `up to ${formatKpWithLevel(peakKp)}`;
    const cloudText = meanCloud === null ? 'no cloud forecast' : `${formatPercent(meanCloud)} cloud`;
    return `${formatNightName(night, index)}: ${darkness ? `${kpText}, ${cloudText}` : 'no darkness'}.`;
  });
  const threshold =
    visibleKp === null ? 'No Kp makes it visible here.' : `Visible here from Kp ${formatThresholdKp(visibleKp)}.`;
  return ['Chart of Kp and cloud for three days.', ...nightSummaries, threshold].join(' ');
}

export function describeForecastHour(timeline: ForecastTimeline, time: number, formatter: Formatter): Readout {
  const kpInterval = timeline.kpIntervals.find(interval => containsTime(interval, time));
  const kp = kpInterval?.kp ?? null;
  const cloud = findCloudHour(timeline.cloudHours, time);
  const kpText = kp === null ? 'No Kp forecast' : formatKpWithLevel(kp);
  const cloudText = cloud
    ? `Cloud ${formatPercent(cloud.cloudTotal)}, low ${formatPercent(cloud.cloudLow)}`
    : 'No cloud forecast';
  return {
    label: `${formatter.formatDate(time, 'EEE')} ${formatter.formatTime(time)}${kpInterval?.isObserved ? ' · Kp observed' : ''}`,
    value: `${kpText} · ${cloudText}`,
  };
}

function describeMeanCloud(meanCloud: number | null): string {
  return meanCloud === null ? 'cloud unknown' : describeCloud(meanCloud);
}

/** "23:00 to 02:00, clear", or the reason for having no best window. */
export function describeNightWindow(night: NightOutlook, time: number, formatter: Formatter): string {
  const {darkness, verdict, bestWindow, meanCloud} = night;
  if (darkness === null) {
    return 'Never gets dark';
  }
  if (bestWindow === null) {
    return `${verdict === null ? 'No forecast yet' : 'Unlikely'}, ${describeMeanCloud(meanCloud)}`;
  }
  const cloudText = isOvercast(bestWindow.meanCloud) ? 'clouded out' : describeMeanCloud(bestWindow.meanCloud);
  return `${capitalizeText(describeInterval(bestWindow, time, formatter))}, ${cloudText}`;
}

function describeNightMoon(moon: Moon): string {
  if (moon.altitude <= 0) {
    return 'Moon is down';
  }
  return capitalizeText((isMoonBright(moon) ? 'bright ' : '') + describeMoonPhase(moon));
}

/** "Half moon · Kp 5.3". It says so when the Kp forecast covers only some of the remaining dark hours. */
export function describeNightDetails({moon, peakKp, hours}: NightOutlook, time: number): string {
  if (peakKp === null) {
    return describeNightMoon(moon);
  }
  const isPartial = hours.some(hour => hour.isDark && hour.end > time && hour.kp === null);
  return `${describeNightMoon(moon)} · Kp\u00a0${formatKp(peakKp)}${isPartial ? ', partial\u00a0forecast' : ''}`;
}
