import {z} from 'zod';

import type {KpForecastPoint} from 'domain/kp';
import {sortSeries} from 'domain/series';
import {kpValueSchema} from 'network/kp';
import {parseRows, requireRows, utcTimeSchema} from 'network/parsing';
import {createSwpcFeed} from 'network/swpc';
import {MINUTE_MS} from 'utils/duration';

const rowSchema = z.object({time_tag: utcTimeSchema, kp: kpValueSchema, observed: z.string()});

/** NOAA marks the rest of the current UTC day as `estimated`. Those rows are forecasts, like `predicted` ones. */
export function parseKpForecast(text: string): KpForecastPoint[] {
  const rows = parseRows(text, rowSchema);
  return requireRows(
    sortSeries(rows.map(row => ({time: row.time_tag, kp: row.kp, observed: row.observed === 'observed'}))),
  );
}

export const kpForecastFeed = createSwpcFeed({
  name: 'kpForecast',
  label: 'Kp forecast',
  path: '/products/noaa-planetary-k-index-forecast.json',
  refreshIntervalMs: 10 * MINUTE_MS,
  parseBody: parseKpForecast,
});
