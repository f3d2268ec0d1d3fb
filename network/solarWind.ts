import {z} from 'zod';

import {mergeSolarWind, type SolarWindSample} from 'domain/solarWind';
import type {Feed} from 'network/feed';
import {fetchBody} from 'network/http';
import {createMeasurementSchema, parseMinuteRows, requireRows, utcTimeSchema} from 'network/parsing';
import {SWPC_BASE_URL} from 'network/swpc';
import {MINUTE_MS} from 'utils/duration';

const SOLAR_WIND_URL = `${SWPC_BASE_URL}/products/geospace/propagated-solar-wind-1-hour.json`;

// The ranges admit every storm on record and exclude the fill values -999 and -9999.
export const speedSchema = createMeasurementSchema(1, 5000);
export const densitySchema = createMeasurementSchema(0, 500);
export const fieldSchema = createMeasurementSchema(-500, 500);

const rowSchema = z.object({
  time_tag: utcTimeSchema,
  speed: speedSchema,
  density: densitySchema,
  by: fieldSchema,
  bz: fieldSchema,
});

/** Returns an ascending series of the samples that hold a measurement, and throws when there is none. */
export function requireMeasurements(samples: SolarWindSample[]): SolarWindSample[] {
  const measured = samples.filter(({speed, density, by, bz}) => (speed ?? density ?? by ?? bz) !== null);
  return mergeSolarWind([], requireRows(measured));
}

export function parseSolarWind(text: string): SolarWindSample[] {
  return requireMeasurements(
    parseMinuteRows(text, rowSchema).map(({time_tag, ...values}) => ({time: time_tag, ...values})),
  );
}

/** Each download holds one hour, which is merged into the cached six. */
export const solarWindFeed: Feed<SolarWindSample[]> = {
  queryKey: ['solarWind'],
  label: 'solar wind',
  refreshIntervalMs: MINUTE_MS,
  async downloadValue(services, cachedSamples = []) {
    return mergeSolarWind(cachedSamples, await fetchBody(services, SOLAR_WIND_URL, parseSolarWind));
  },
};
