import type {WindValues} from 'dev/activity';
import {
  formatTimeTag,
  getScenarioMinute,
  listRowTimes,
  type ProviderRequest,
  type Routes,
} from 'dev/providers/wireFormat';
import {computeArrivalMinutes} from 'domain/solarWind';
import {MINUTE_MS} from 'utils/duration';
import {roundToDigits} from 'utils/math';

const PUBLICATION_DELAY_MS = 5 * MINUTE_MS;
const ROW_COUNTS = {propagated: 56, rtsw: 1440};
const PROPAGATED_HEADER = 'time_tag speed density temperature bx by bz bt vx vy vz propagated_time_tag'.split(' ');

function listWindRows({scenario, time}: ProviderRequest, rowCount: number): (WindValues & {rowTime: number})[] {
  return listRowTimes(time - PUBLICATION_DELAY_MS, MINUTE_MS, rowCount).map(rowTime => {
    const {speed, density, by, bz} = scenario.getWind(getScenarioMinute(scenario, rowTime));
    return {
      rowTime,
      speed: roundToDigits(speed, 1),
      density: roundToDigits(density, 2),
      by: roundToDigits(by, 2),
      bz: roundToDigits(bz, 2),
    };
  });
}

function buildPropagatedWind(request: ProviderRequest): unknown {
  const rows = listWindRows(request, ROW_COUNTS.propagated).map(({rowTime, speed, density, by, bz}) => {
    const arrivalTag = `${formatTimeTag(rowTime + (computeArrivalMinutes(speed) ?? 0) * MINUTE_MS)}Z`;
    const bt = roundToDigits(Math.hypot(by, bz), 2);
    return [`${formatTimeTag(rowTime)}Z`, speed, density, 110_000, 0, by, bz, bt, -speed, 0, 0, arrivalTag];
  });
  return [PROPAGATED_HEADER, ...rows];
}

/** Newest first, like the real files. */
function buildRtsw(request: ProviderRequest, selectFields: (values: WindValues) => object): unknown {
  return listWindRows(request, ROW_COUNTS.rtsw)
    .reverse()
    .map(row => ({time_tag: formatTimeTag(row.rowTime), active: true, source: 'SOLAR1', ...selectFields(row)}));
}

export const SOLAR_WIND_ROUTES: Routes = {
  '/propagated-solar-wind-1-hour.json': buildPropagatedWind,
  '/rtsw_wind_1m.json': request =>
    buildRtsw(request, ({speed, density}) => ({proton_speed: speed, proton_density: density})),
  '/rtsw_mag_1m.json': request => buildRtsw(request, ({by, bz}) => ({by_gsm: by, bz_gsm: bz})),
};
