import {range} from 'd3-array';
import {randomLcg, randomNormal} from 'd3-random';

import {encodeKp, type KpArchive} from 'domain/history/kpArchive';
import {MAX_KP} from 'domain/kp';

const DAYS_PER_YEAR = 365.25;
const DAY_COUNT = 100 * DAYS_PER_YEAR;
const RANDOM_SEED = 0.1932;
/** The first maximum falls in late 1936, which puts another in 2024. */
const SOLAR_CYCLE = {dayCount: 11 * DAYS_PER_YEAR, firstMaximumDayIndex: 1750, amplitude: 0.13};
/** The square root of the daily maximum Kp is roughly normal, and correlated from one day to the next. */
const ROOT_KP = {mean: 1.68, deviation: 0.33, dailyCorrelation: 0.45};

/** Returns a repeatable series of 100 years that has solar cycles and storms. None of its days is real. */
export function createSampleKpArchive(): KpArchive {
  const drawNoise = randomNormal.source(randomLcg(RANDOM_SEED))(0, ROOT_KP.deviation);
  let disturbance = 0;
  const days = range(DAY_COUNT).map(dayIndex => {
    disturbance = ROOT_KP.dailyCorrelation * disturbance + drawNoise();
    const cyclePhase = (2 * Math.PI * (dayIndex - SOLAR_CYCLE.firstMaximumDayIndex)) / SOLAR_CYCLE.dayCount;
    const rootKp = ROOT_KP.mean + SOLAR_CYCLE.amplitude * Math.cos(cyclePhase) + disturbance;
    return encodeKp(Math.min(MAX_KP, rootKp ** 2));
  });
  return {days: days.join(''), isSample: true};
}
