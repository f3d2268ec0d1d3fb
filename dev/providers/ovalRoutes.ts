import {cross, range} from 'd3-array';

import {formatTimeTag, getScenarioMinute, type ProviderRequest, type Routes} from 'dev/providers/wireFormat';
import {computeSunMagLon} from 'domain/geomagnetic';
import {createModelSampler, findNearestCell, type OvalCell} from 'domain/oval';
import {floorTime, HOUR_MS, MINUTE_MS} from 'utils/duration';

const PUBLICATION_DELAY_MS = 6 * MINUTE_MS;
/** The model is 0 below this corrected latitude at every Kp. */
const MIN_OVAL_LAT = 42;

let gridCells: {lon: number; lat: number; cell: OvalCell}[] | undefined;

function buildOvalGrid({scenario, time}: ProviderRequest): unknown {
  gridCells ??= cross(range(360), range(-90, 91), (lon, lat) => ({lon, lat, cell: findNearestCell({lat, lon})}));
  const observedAt = floorTime(time - PUBLICATION_DELAY_MS, MINUTE_MS);
  const kp = scenario.getKp(getScenarioMinute(scenario, time));
  const sampleOval = createModelSampler(kp, computeSunMagLon(time));
  const equatorArtifact = Math.round(2 * kp);
  return {
    'Observation Time': `${formatTimeTag(observedAt)}Z`,
    'Forecast Time': `${formatTimeTag(observedAt + HOUR_MS)}Z`,
    'Data Format': '[Longitude, Latitude, Aurora]',
    coordinates: gridCells.map(({lon, lat, cell}) => {
      const isNearOval = cell.correctedLat > MIN_OVAL_LAT || cell.correctedLat < -MIN_OVAL_LAT;
      // Like NOAA's grid, this one has a false band at the equator.
      const backgroundValue = lat === 0 ? equatorArtifact : 0;
      return [lon, lat, isNearOval ? Math.round(sampleOval(cell)) : backgroundValue];
    }),
    type: 'MultiPoint',
  };
}

export const OVAL_ROUTES: Routes = {'/ovation_aurora_latest.json': buildOvalGrid};
