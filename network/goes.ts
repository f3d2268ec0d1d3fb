import {z} from 'zod';

import type {MagnetometerSeries} from 'domain/magnetometer';
import {sortSeries} from 'domain/series';
import {createMeasurementSchema, parseMinuteRows, requireRows, utcTimeSchema} from 'network/parsing';
import {createSwpcFeed} from 'network/swpc';
import {MINUTE_MS} from 'utils/duration';

/** A thruster firing shifts Hp by as much as a substorm does. Rows are discarded until this long after it. */
const ARCJET_SETTLING_MS = 5 * MINUTE_MS;
/** Excludes the fill values -999 and -9999. */
const MAX_HP_NT = 512;

const rowSchema = z.object({
  time_tag: utcTimeSchema,
  satellite: z.int(),
  Hp: createMeasurementSchema(-MAX_HP_NT, MAX_HP_NT),
  arcjet_flag: z.boolean().nullish(),
});

export function parseMagnetometer(text: string): MagnetometerSeries {
  const rows = sortSeries(parseMinuteRows(text, rowSchema).map(row => ({...row, time: row.time_tag})));
  // NOAA reassigns the feeds. The step between two satellites' rows would look like an onset.
  const {satellite} = requireRows(rows)[rows.length - 1];

  let lastArcjetTime = -Infinity;
  const samples = rows.flatMap(({time, Hp: hp, ...row}) => {
    if (row.arcjet_flag) {
      lastArcjetTime = time;
    }
    return row.satellite === satellite && hp !== null && time - lastArcjetTime > ARCJET_SETTLING_MS ? {time, hp} : [];
  });
  return {satellite, samples: requireRows(samples)};
}

export const primaryGoesFeed = createSwpcFeed({
  name: 'primaryGoes',
  label: 'magnetometer',
  path: '/json/goes/primary/magnetometers-6-hour.json',
  refreshIntervalMs: MINUTE_MS,
  parseBody: parseMagnetometer,
});

export const secondaryGoesFeed = createSwpcFeed({
  name: 'secondaryGoes',
  label: 'magnetometer',
  path: '/json/goes/secondary/magnetometers-6-hour.json',
  refreshIntervalMs: MINUTE_MS,
  parseBody: parseMagnetometer,
});
