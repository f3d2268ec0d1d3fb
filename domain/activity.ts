/** Estimates of geomagnetic activity from the solar wind. */
import {computeMagneticLocalTime, computeSunMagLon, type CorrectedCoordinates} from 'domain/geomagnetic';
import {MAX_KP} from 'domain/kp';
import {extractValues, type ValueSample} from 'domain/series';
import {computeNewell, type SolarWindSample} from 'domain/solarWind';
import {computeCosine, DEGREES_PER_HOUR} from 'domain/sphere';
import {HOUR_MS} from 'utils/duration';
import {clampValue} from 'utils/math';

/** The regression of Newell et al. (2008). */
const WIND_KP = {intercept: 0.05, couplingFactor: 2.244e-4, viscousFactor: 2.844e-6};
/** The weights of the last four hours, newest first. */
const HOUR_WEIGHTS = [1, 0.65, 0.65 ** 2, 0.65 ** 3];
const WIND_KP_WEIGHT = 0.7;
const LOCAL_K = {amplitude: 0.8, centerLat: 66, widthLat: 8};

/** The two terms of the Kp regression. Compute them once to evaluate `computeWindKp` at several times. */
export interface WindDrivers {
  coupling: ValueSample[];
  viscous: ValueSample[];
}

function computeViscousTerm({speed, density}: SolarWindSample): number | null {
  return speed === null || density === null ? null : Math.sqrt(density) * speed ** 2;
}

export function computeWindDrivers(samples: SolarWindSample[]): WindDrivers {
  return {coupling: extractValues(samples, computeNewell), viscous: extractValues(samples, computeViscousTerm)};
}

/** Averages each of the four hours up to `time`, then weights the hours that have data. */
function computeWeightedMean(samples: ValueSample[], time: number): number | null {
  const hours = HOUR_WEIGHTS.map(weight => ({weight, valueSum: 0, sampleCount: 0}));
  for (const sample of samples) {
    const hourIndex = Math.floor((time - sample.time) / HOUR_MS);
    if (hourIndex >= 0 && hourIndex < hours.length) {
      hours[hourIndex].valueSum += sample.value;
      hours[hourIndex].sampleCount += 1;
    }
  }
  let weightedSum = 0;
  let weightSum = 0;
  for (const {weight, valueSum, sampleCount} of hours.filter(hour => hour.sampleCount > 0)) {
    weightedSum += (weight * valueSum) / sampleCount;
    weightSum += weight;
  }
  return weightSum > 0 ? weightedSum / weightSum : null;
}

export function computeWindKp(drivers: WindDrivers, time: number): number | null {
  const coupling = computeWeightedMean(drivers.coupling, time);
  const viscous = computeWeightedMean(drivers.viscous, time);
  if (coupling === null || viscous === null) {
    return null;
  }
  return clampValue(WIND_KP.intercept + WIND_KP.couplingFactor * coupling + WIND_KP.viscousFactor * viscous, 0, MAX_KP);
}

/** Blends the Kp of the wind measured at L1 up to `time` with the 3-hourly `kp`. Returns null when either is missing. */
export function computeEstimatedKp(drivers: WindDrivers, kp: number | null, time: number): number | null {
  const windKp = computeWindKp(drivers, time);
  return windKp === null || kp === null ? null : WIND_KP_WEIGHT * windKp + (1 - WIND_KP_WEIGHT) * kp;
}

/** For display only: no feed has a magnetometer near the user. */
export function computeLocalK(estimatedKp: number, position: CorrectedCoordinates, time: number): number {
  const magneticLocalTime = computeMagneticLocalTime(position.correctedLon, computeSunMagLon(time));
  const latitudeFactor = Math.exp(-(((Math.abs(position.correctedLat) - LOCAL_K.centerLat) / LOCAL_K.widthLat) ** 2));
  const localTerm = LOCAL_K.amplitude * computeCosine(DEGREES_PER_HOUR * magneticLocalTime) * latitudeFactor;
  return clampValue(estimatedKp + localTerm, 0, MAX_KP);
}
