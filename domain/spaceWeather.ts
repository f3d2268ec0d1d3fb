import {computeEstimatedKp, computeWindDrivers, type WindDrivers} from 'domain/activity';
import type {FeedData, StormScales} from 'domain/feedData';
import {
  createReading,
  getFreshValue,
  GRID_USABLE_FOR_MS,
  isFresh,
  readForecast,
  type Reading,
  readIntervalKp,
  readNewestSample,
} from 'domain/freshness';
import {computeHourlyMaxKp, KP_INTERVAL_MS, type KpForecastPoint, type KpSample, selectEndedIntervals} from 'domain/kp';
import type {OvalGrid} from 'domain/oval';
import {extractValues, type ValueSample} from 'domain/series';
import {computePressure, mergeSolarWind, type SolarWindSample} from 'domain/solarWind';
import {detectSubstorm, type SubstormState} from 'domain/substorm';

/** The state of space weather at `time`, for any location. A reading is null when it was never measured. */
export interface SpaceWeather {
  time: number;
  /** The newest 3-hourly value whose interval has ended. */
  kp: Reading | null;
  /** The maximum of the 1-minute Kp over its newest hour. */
  minuteKp: Reading | null;
  estimatedKp: Reading | null;
  /** The first fresh one of `minuteKp`, `estimatedKp` and `kp`. Verdicts, alerts and storm mode use it. */
  liveKp: Reading | null;
  windSpeed: Reading | null;
  density: Reading | null;
  bz: Reading | null;
  pressure: Reading | null;
  newell: Reading | null;
  scales: Reading<StormScales> | null;
  kpForecast: Reading<KpForecastPoint[]> | null;
  /** Null unless NOAA's grid is recent enough to use. */
  grid: OvalGrid | null;
  substorm: SubstormState;
  series: {
    kp: KpSample[];
    windSpeed: ValueSample[];
    bz: ValueSample[];
    windDrivers: WindDrivers;
  };
}

function combineSolarWind({solarWind, fallbackSolarWind}: FeedData): SolarWindSample[] {
  const samples = solarWind?.value ?? [];
  return fallbackSolarWind ? mergeSolarWind([], [...fallbackSolarWind.value, ...samples]) : samples;
}

/** NOAA publishes at most one row early. More of them mean that the device's clock was set back. */
function readKp(download: FeedData['kp'], endedSamples: KpSample[], time: number): Reading | null {
  const newest = endedSamples.at(-1);
  return download && newest && download.value.length - endedSamples.length <= 1
    ? readIntervalKp(newest, download.fetchedAt, time)
    : null;
}

function readMinuteKp(samples: KpSample[], time: number): Reading | null {
  const newest = samples.at(-1);
  return newest ? createReading(computeHourlyMaxKp(samples, newest.time) ?? newest.kp, newest.time, time) : null;
}

/** The estimate is as old as the oldest of its inputs. */
function readEstimatedKp(drivers: WindDrivers, kp: Reading | null, time: number): Reading | null {
  const coupling = drivers.coupling.at(-1);
  if (!coupling || !kp) {
    return null;
  }
  const estimatedKp = computeEstimatedKp(drivers, kp.value, coupling.time);
  const updatedAt = kp.isStale ? Math.min(kp.updatedAt, coupling.time) : coupling.time;
  return estimatedKp === null ? null : createReading(estimatedKp, updatedAt, time);
}

export function computeSpaceWeather(feeds: FeedData, time: number): SpaceWeather {
  // A row that was premature when it was downloaded stays unreliable after its interval has ended.
  const kpSamples = feeds.kp ? selectEndedIntervals(feeds.kp.value, Math.min(time, feeds.kp.fetchedAt)) : [];
  const solarWind = combineSolarWind(feeds);
  const windDrivers = computeWindDrivers(solarWind);
  const speedSamples = extractValues(solarWind, sample => sample.speed);
  const densitySamples = extractValues(solarWind, sample => sample.density);
  const bzSamples = extractValues(solarWind, sample => sample.bz);
  const magnetometers = [feeds.primaryGoes, feeds.secondaryGoes].flatMap(download => download?.value ?? []);

  const kp = readKp(feeds.kp, kpSamples, time);
  const minuteKp = readMinuteKp(feeds.minuteKp?.value ?? [], time);
  const estimatedKp = readEstimatedKp(windDrivers, kp, time);

  return {
    time,
    kp,
    minuteKp,
    estimatedKp,
    liveKp: [minuteKp, estimatedKp, kp].find(reading => getFreshValue(reading) !== null) ?? null,
    windSpeed: readNewestSample(speedSamples, time),
    density: readNewestSample(densitySamples, time),
    bz: readNewestSample(bzSamples, time),
    pressure: readNewestSample(extractValues(solarWind, computePressure), time),
    newell: readNewestSample(windDrivers.coupling, time),
    scales: feeds.scales ? createReading(feeds.scales.value, feeds.scales.value.time, time) : null,
    kpForecast: readForecast(feeds.kpForecast, KP_INTERVAL_MS, time),
    grid: feeds.oval && isFresh(feeds.oval.value.observedAt, time, GRID_USABLE_FOR_MS) ? feeds.oval.value : null,
    substorm: detectSubstorm(bzSamples, magnetometers, time),
    series: {kp: kpSamples, windSpeed: speedSamples, bz: bzSamples, windDrivers},
  };
}
