import {z} from 'zod';

import type {StormScales} from 'domain/feedData';
import {createMeasurementSchema, parseJson, utcTimeSchema} from 'network/parsing';
import {createSwpcFeed} from 'network/swpc';
import {MINUTE_MS} from 'utils/duration';

const levelSchema = z.object({Scale: createMeasurementSchema(0, 5).pipe(z.int().nullable())}).catch({Scale: null});

/** Key "0" is the latest observation. The other keys are the last 24 hours and forecasts. */
const bodySchema = z.object({
  '0': z.object({DateStamp: z.string(), TimeStamp: z.string(), G: levelSchema, S: levelSchema, R: levelSchema}),
});

export function parseScales(text: string): StormScales {
  const {DateStamp, TimeStamp, G, S, R} = bodySchema.parse(parseJson(text))['0'];
  return {time: utcTimeSchema.parse(`${DateStamp}T${TimeStamp}`), gScale: G.Scale, sScale: S.Scale, rScale: R.Scale};
}

export const scalesFeed = createSwpcFeed({
  name: 'scales',
  label: 'storm scales',
  path: '/products/noaa-scales.json',
  refreshIntervalMs: MINUTE_MS,
  parseBody: parseScales,
});
