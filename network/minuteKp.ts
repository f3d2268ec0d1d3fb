import {z} from 'zod';

import type {KpSample} from 'domain/kp';
import {sortSeries} from 'domain/series';
import {kpValueSchema} from 'network/kp';
import {parseMinuteRows, requireRows, utcTimeSchema} from 'network/parsing';
import {createSwpcFeed} from 'network/swpc';
import {MINUTE_MS} from 'utils/duration';

const rowSchema = z.object({time_tag: utcTimeSchema, estimated_kp: kpValueSchema});

export function parseMinuteKp(text: string): KpSample[] {
  return requireRows(
    sortSeries(parseMinuteRows(text, rowSchema).map(row => ({time: row.time_tag, kp: row.estimated_kp}))),
  );
}

export const minuteKpFeed = createSwpcFeed({
  name: 'minuteKp',
  label: 'live Kp',
  path: '/json/planetary_k_index_1m.json',
  refreshIntervalMs: MINUTE_MS,
  parseBody: parseMinuteKp,
});
