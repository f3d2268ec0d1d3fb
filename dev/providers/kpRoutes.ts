import {
  formatTimeTag,
  getScenarioIntervalKp,
  getScenarioMinute,
  listRowTimes,
  type ProviderRequest,
  roundKp,
  type Routes,
} from 'dev/providers/wireFormat';
import {computeGLevel, convertToThirds, KP_INTERVAL_MS} from 'domain/kp';
import {DAY_MS, floorTime, MINUTE_MS} from 'utils/duration';

/** After each three-hourly reset, the 1-minute Kp takes this long to reach the true level. */
const MINUTE_KP_RAMP_MS = 25 * MINUTE_MS;
const ROW_COUNTS = {kp: 60, minuteKp: 358, kpForecast: 81};

function buildKp({scenario, time}: ProviderRequest): unknown {
  return listRowTimes(time - KP_INTERVAL_MS, KP_INTERVAL_MS, ROW_COUNTS.kp).map(start => {
    const kp = getScenarioIntervalKp(scenario, start);
    return {time_tag: formatTimeTag(start), Kp: kp, a_running: Math.round(2 * kp ** 2), station_count: 8};
  });
}

function buildMinuteKp({scenario, time}: ProviderRequest): unknown {
  return listRowTimes(time - 3 * MINUTE_MS, MINUTE_MS, ROW_COUNTS.minuteKp).map(rowTime => {
    const rampFraction = Math.min(1, (rowTime % KP_INTERVAL_MS) / MINUTE_KP_RAMP_MS);
    const kp = roundKp(rampFraction * scenario.getKp(getScenarioMinute(scenario, rowTime)));
    const wholeKp = Math.round(kp);
    return {
      time_tag: formatTimeTag(rowTime),
      kp_index: wholeKp,
      estimated_kp: kp,
      kp: wholeKp + 'ZPM'[convertToThirds(kp) % 3],
    };
  });
}

function buildKpForecast({scenario, time}: ProviderRequest): unknown {
  const todayStart = floorTime(time, DAY_MS);
  return listRowTimes(todayStart + 3 * DAY_MS, KP_INTERVAL_MS, ROW_COUNTS.kpForecast).map(start => {
    const kp = getScenarioIntervalKp(scenario, start);
    const gLevel = computeGLevel(kp);
    const forecastKind = start < todayStart + DAY_MS ? 'estimated' : 'predicted';
    const observed = start + KP_INTERVAL_MS <= time ? 'observed' : forecastKind;
    return {time_tag: formatTimeTag(start), kp, observed, noaa_scale: gLevel > 0 ? `G${gLevel}` : null};
  });
}

function buildScales({scenario, time}: ProviderRequest): unknown {
  const [DateStamp, TimeStamp] = formatTimeTag(floorTime(time - MINUTE_MS, MINUTE_MS)).split('T');
  const gLevel = computeGLevel(scenario.getKp(getScenarioMinute(scenario, time)));
  return {'0': {DateStamp, TimeStamp, R: {Scale: '0'}, S: {Scale: '0'}, G: {Scale: String(gLevel)}}};
}

export const KP_ROUTES: Routes = {
  '/noaa-planetary-k-index.json': buildKp,
  '/planetary_k_index_1m.json': buildMinuteKp,
  '/noaa-planetary-k-index-forecast.json': buildKpForecast,
  '/noaa-scales.json': buildScales,
};
