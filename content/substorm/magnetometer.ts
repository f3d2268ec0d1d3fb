/** The title, spoken summary and readout of the Hp and Bz chart. */
import {formatBz, formatNumber, type Formatter} from 'content/format';
import type {Readout} from 'content/readout';
import type {Conditions} from 'domain/conditions';
import {isFresh} from 'domain/freshness';
import {TREND_WINDOW_MS} from 'domain/magnetometer';
import {sliceWindow} from 'domain/series';
import type {DisplayedSeries} from 'domain/substorm';
import type {FieldBin, SubstormTimeline} from 'domain/substormTimeline';
import {MINUTE_MS} from 'utils/duration';

const RECENT_RISE_MS = 30 * MINUTE_MS;
/** The daily cycle alone changes Hp by up to 2 nT in TREND_WINDOW_MS. */
const MIN_TREND_NT = 3;

function describeTrend({samples, updatedAt}: DisplayedSeries): string {
  const recentSamples = sliceWindow(samples, updatedAt, TREND_WINDOW_MS);
  const changeNt = recentSamples[recentSamples.length - 1].hp - recentSamples[0].hp;
  if (Math.abs(changeNt) < MIN_TREND_NT) {
    return 'The field is calm';
  }
  return changeNt > 0 ? 'The field is rising' : 'The field is falling';
}

export function describeField({substorm, time}: Conditions, formatter: Formatter): string {
  const {magnetometer, phase} = substorm;
  if (magnetometer === null) {
    return 'No satellite readings';
  }
  if (!isFresh(magnetometer.updatedAt, time)) {
    return `No readings since ${formatter.formatRecentTime(magnetometer.updatedAt)}`;
  }
  if (phase === 'Growth') {
    return 'The field is stretching';
  }
  const lastRise = magnetometer.rises.at(-1);
  return lastRise && time - lastRise.time <= RECENT_RISE_MS
    ? `The field jumped at ${formatter.formatTime(lastRise.time)}`
    : describeTrend(magnetometer);
}

export function summarizeFieldChart(
  {hpSamples, bzSamples, rises}: SubstormTimeline,
  baselineHp: number | null,
  {formatTime}: Formatter,
): string {
  const hp = hpSamples.at(-1);
  const bz = bzSamples.at(-1);
  return [
    'Chart of the last 6 hours.',
    hp
      ? `Hp was ${formatNumber(hp.value)} nanotesla at ${formatTime(hp.time)}, against a typical ${formatNumber(baselineHp)}.`
      : 'No Hp readings.',
    ...rises.map(rise => `Sudden rise at ${formatTime(rise.time)}.`),
    bz ? `Bz was ${formatBz(bz.value)} nanotesla at ${formatTime(bz.time)}.` : 'No Bz readings.',
  ].join(' ');
}

export function describeFieldBin({start, end, hp, bz, hasRise}: FieldBin, {formatTime}: Formatter): Readout {
  const values = [hp !== null && `Hp ${formatNumber(hp)} nT`, bz !== null && `Bz ${formatBz(bz)} nT`].filter(Boolean);
  return {
    label: `${formatTime(start)} to ${formatTime(end)}${hasRise ? ' · sudden rise' : ''}`,
    value: values.length > 0 ? values.join(' · ') : 'No readings',
  };
}
