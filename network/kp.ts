import {z} from 'zod';

import {type KpSample, MAX_KP} from 'domain/kp';
import {sortSeries} from 'domain/series';
import {createMeasurementSchema, parseRows, requireRows, utcTimeSchema} from 'network/parsing';
import {createSwpcFeed} from 'network/swpc';
import {MINUTE_MS} from 'utils/duration';

export const kpValueSchema = createMeasurementSchema(0, MAX_KP).pipe(z.number());

const rowSchema = z.object({time_tag: utcTimeSchema, Kp: kpValueSchema});

export function parseKp(text: string): KpSample[] {
  return requireRows(sortSeries(parseRows(text, rowSchema).map(row => ({time: row.time_tag, kp: row.Kp}))));
}

export const kpFeed = createSwpcFeed({
  name: 'kp',
  label: 'Kp',
  path: '/products/noaa-planetary-k-index.json',
  refreshIntervalMs: 5 * MINUTE_MS,
  parseBody: parseKp,
});
