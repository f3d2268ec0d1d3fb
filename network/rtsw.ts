import {z} from 'zod';

import {mergeSolarWind, type SolarWindSample} from 'domain/solarWind';
import type {Feed} from 'network/feed';
import {fetchBody} from 'network/http';
import {parseMinuteRows, utcTimeSchema} from 'network/parsing';
import {densitySchema, fieldSchema, requireMeasurements, speedSchema} from 'network/solarWind';
import {SWPC_BASE_URL} from 'network/swpc';
import {floorTime, MINUTE_MS} from 'utils/duration';

const RTSW_URLS = [`${SWPC_BASE_URL}/json/rtsw/rtsw_wind_1m.json`, `${SWPC_BASE_URL}/json/rtsw/rtsw_mag_1m.json`];

const rowSchema = z.object({
  time_tag: utcTimeSchema,
  active: z.boolean(),
  proton_speed: speedSchema,
  proton_density: densitySchema,
  by_gsm: fieldSchema,
  bz_gsm: fieldSchema,
});

/** Reads the wind file or the magnetometer file. Both interleave three spacecraft, of which one is active. */
export function parseRtsw(text: string): SolarWindSample[] {
  const activeRows = parseMinuteRows(text, rowSchema).filter(row => row.active);
  return requireMeasurements(
    activeRows.map(row => ({
      time: floorTime(row.time_tag, MINUTE_MS),
      speed: row.proton_speed,
      density: row.proton_density,
      by: row.by_gsm,
      bz: row.bz_gsm,
    })),
  );
}

/** NOAA's real-time solar wind. At 250 KB a download, it serves only while `solarWindFeed` is failing or frozen. */
export const rtswFeed: Feed<SolarWindSample[]> = {
  queryKey: ['rtsw'],
  label: 'solar wind',
  refreshIntervalMs: 3 * MINUTE_MS,
  async downloadValue(services, cachedSamples = []) {
    const results = await Promise.allSettled(RTSW_URLS.map(url => fetchBody(services, url, parseRtsw)));
    const samples = results.flatMap(result => (result.status === 'fulfilled' ? result.value : []));
    return mergeSolarWind(cachedSamples, requireMeasurements(samples));
  },
};
