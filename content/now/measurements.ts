/** The value, interpretation and trend line of each measurement card on Now. */
import {range} from 'd3-array';

import type {Explanation} from 'content/explanation';
import {
  capitalizeText,
  formatBz,
  formatDuration,
  formatKp,
  formatNumber,
  formatPercent,
  type Formatter,
  formatThresholdKp,
} from 'content/format';
import {NOW_EXPLANATIONS} from 'content/now/explanations';
import {describeCloud} from 'content/sky';
import {computeEstimatedKp, computeLocalK} from 'domain/activity';
import {CLOUDY_FROM_PERCENT, findCloudHour} from 'domain/cloud';
import type {Conditions} from 'domain/conditions';
import type {Reading} from 'domain/freshness';
import {isKpAtLeast, KP_INTERVAL_MS} from 'domain/kp';
import {extractValues, sliceWindow, type ValueSample} from 'domain/series';
import {countMinutesBelow} from 'domain/solarWind';
import {DAY_MS, HOUR_MS, MINUTE_MS} from 'utils/duration';

const MINUTE_TREND = {durationMs: HOUR_MS, maxStepMs: 6 * MINUTE_MS};
const KP_TREND = {durationMs: 2 * DAY_MS, maxStepMs: KP_INTERVAL_MS};
const LOCAL_K_STEP_MS = 5 * MINUTE_MS;
const LOCAL_K_CHANGE_SAMPLE_COUNT = 5;
const LOCAL_K_MIN_CHANGE = 0.2;
const CLOUD_TREND_MS = 12 * HOUR_MS;

interface Interpretation {
  note: string;
  /** True when the value increases the chance of visible aurora. */
  isFavorable: boolean;
}

/** In descending order of `min`. */
type Levels = (Interpretation & {min: number})[];

const WIND_SPEED_LEVELS: Levels = [
  {min: 700, note: 'Very fast', isFavorable: true},
  {min: 500, note: 'Fast', isFavorable: true},
  {min: 350, note: 'Normal', isFavorable: false},
  {min: 0, note: 'Slow', isFavorable: false},
];
const NEWELL_LEVELS: Levels = [
  {min: 20_000, note: 'Intense energy flow', isFavorable: true},
  {min: 10_000, note: 'Strong energy flow', isFavorable: true},
  {min: 4_000, note: 'Normal energy flow', isFavorable: false},
  {min: 0, note: 'Weak energy flow', isFavorable: false},
];
const NO_DATA: Interpretation = {note: 'No data', isFavorable: false};

export interface Measurement extends Interpretation {
  label: string;
  explanation: Explanation;
  reading: Reading<unknown> | null;
  valueText: string;
  unit?: string;
  /** A step longer than `maxStepMs` is a gap. */
  trend: {samples: ValueSample[]; maxStepMs: number};
}

function interpretLevel(reading: Reading | null, levels: Levels): Interpretation {
  return (reading && levels.find(({min}) => reading.value >= min)) ?? NO_DATA;
}

function createTrend(samples: ValueSample[], {durationMs, maxStepMs} = MINUTE_TREND): Measurement['trend'] {
  return {samples: sliceWindow(samples, samples.at(-1)?.time ?? 0, durationMs), maxStepMs};
}

export function describeKp({kp, observer: {visibleKp}, series}: Conditions): Measurement {
  const samples = extractValues(series.kp, sample => sample.kp);
  return {
    label: '3-hour Kp',
    explanation: NOW_EXPLANATIONS.kp,
    reading: kp,
    valueText: formatKp(kp?.value),
    note: visibleKp === null ? 'Not visible this far out' : `Visible here from\u00a0${formatThresholdKp(visibleKp)}`,
    isFavorable: kp !== null && visibleKp !== null && isKpAtLeast(kp.value, visibleKp),
    trend: createTrend(samples, KP_TREND),
  };
}

function computeLocalKSamples({localK, kp, observer, series}: Conditions): ValueSample[] {
  const endTime = localK?.updatedAt ?? 0;
  const steps = range(endTime - HOUR_MS, endTime + 1, LOCAL_K_STEP_MS).map(time => ({time}));
  return extractValues(steps, ({time}) => {
    const estimatedKp = computeEstimatedKp(series.windDrivers, kp?.value ?? null, time);
    return estimatedKp === null ? null : computeLocalK(estimatedKp, observer, time);
  });
}

/** Compares the newest sample with the one 20 minutes before it. */
function interpretLocalK(samples: ValueSample[]): Interpretation {
  const recentValues = samples.slice(-LOCAL_K_CHANGE_SAMPLE_COUNT).map(sample => sample.value);
  if (recentValues.length === 0) {
    return NO_DATA;
  }
  const change = recentValues[recentValues.length - 1] - recentValues[0];
  if (Math.abs(change) < LOCAL_K_MIN_CHANGE) {
    return {note: 'Steady', isFavorable: false};
  }
  return {note: change > 0 ? 'Rising' : 'Falling', isFavorable: change > 0};
}

export function describeLocalK(conditions: Conditions): Measurement {
  const samples = computeLocalKSamples(conditions);
  return {
    ...interpretLocalK(samples),
    label: 'Local K',
    explanation: NOW_EXPLANATIONS.localK,
    reading: conditions.localK,
    valueText: formatKp(conditions.localK?.value),
    unit: 'est.',
    trend: createTrend(samples),
  };
}

function interpretBz(samples: ValueSample[]): Interpretation {
  const southwardMinutes = countMinutesBelow(samples, 0).at(-1)?.value;
  if (southwardMinutes === undefined) {
    return NO_DATA;
  }
  const isSouth = southwardMinutes > 0;
  return {
    note: isSouth ? `South for ${formatDuration(southwardMinutes * MINUTE_MS)}` : 'North, not helping',
    isFavorable: isSouth,
  };
}

export function describeBz({bz, series}: Conditions): Measurement {
  return {
    ...interpretBz(series.bz),
    label: 'Bz',
    explanation: NOW_EXPLANATIONS.bz,
    reading: bz,
    valueText: formatBz(bz?.value),
    unit: 'nT',
    trend: createTrend(series.bz),
  };
}

export function describeWindSpeed({windSpeed, series}: Conditions, formatter: Formatter): Measurement {
  return {
    ...interpretLevel(windSpeed, WIND_SPEED_LEVELS),
    label: 'Wind',
    explanation: NOW_EXPLANATIONS.windSpeed,
    reading: windSpeed,
    valueText: formatter.formatSpeed(windSpeed?.value),
    unit: formatter.speedUnit,
    trend: createTrend(series.windSpeed),
  };
}

export function describeNewell({newell, series}: Conditions): Measurement {
  return {
    ...interpretLevel(newell, NEWELL_LEVELS),
    label: 'Newell',
    explanation: NOW_EXPLANATIONS.newell,
    reading: newell,
    valueText: formatNumber(newell && newell.value / 1000, 1),
    unit: 'k',
    trend: createTrend(series.windDrivers.coupling),
  };
}

export function describeCloudCover({cloud, cloudForecast, time}: Conditions): Measurement {
  const hours = cloudForecast?.value ?? [];
  const nextHour = findCloudHour(hours, time + HOUR_MS);
  const nextHourNote = nextHour ? `, next\u00a0hour\u00a0${formatPercent(nextHour.cloudTotal)}` : '';
  const forecastHours = sliceWindow(hours, time + CLOUD_TREND_MS, CLOUD_TREND_MS + HOUR_MS);
  return {
    label: 'Cloud',
    explanation: NOW_EXPLANATIONS.cloud,
    reading: cloud,
    valueText: formatNumber(cloud?.value.cloudTotal),
    unit: '%',
    note: cloud ? capitalizeText(describeCloud(cloud.value.cloudTotal)) + nextHourNote : NO_DATA.note,
    isFavorable: cloud !== null && cloud.value.cloudTotal < CLOUDY_FROM_PERCENT,
    trend: {samples: extractValues(forecastHours, hour => hour.cloudTotal), maxStepMs: HOUR_MS},
  };
}
