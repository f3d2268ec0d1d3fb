import {z} from 'zod';

import type {CloudHour} from 'domain/cloud';
import {sortSeries} from 'domain/series';
import type {Coordinates} from 'domain/sphere';
import type {Feed} from 'network/feed';
import {fetchBody} from 'network/http';
import {createMeasurementSchema, parseJson, requireRows, utcTimeSchema} from 'network/parsing';
import {MINUTE_MS, SECOND_MS} from 'utils/duration';
import {roundToDigits} from 'utils/math';

const DEFAULT_BASE_URL = 'https://api.open-meteo.com';
/** From the start of a night in progress to the end of the third night ahead. */
const PAST_HOUR_COUNT = 18;
const FORECAST_HOUR_COUNT = 80;

const percentagesSchema = z.array(createMeasurementSchema(0, 100));

const bodySchema = z.object({
  utc_offset_seconds: z.number().default(0),
  hourly: z.object({
    time: z.array(utcTimeSchema.nullable().catch(null)),
    cloud_cover: percentagesSchema,
    cloud_cover_low: percentagesSchema.catch([]),
  }),
});

export function parseCloud(text: string): CloudHour[] {
  const {hourly, utc_offset_seconds} = bodySchema.parse(parseJson(text));
  const hours = hourly.time.flatMap((localTime, index) => {
    const cloudTotal = hourly.cloud_cover[index] ?? null;
    if (localTime === null || cloudTotal === null) {
      return [];
    }
    return {
      time: localTime - utc_offset_seconds * SECOND_MS,
      cloudTotal,
      cloudLow: hourly.cloud_cover_low[index] ?? null,
    };
  });
  return requireRows(sortSeries(hours));
}

function buildCloudUrl({lat, lon}: Coordinates): string {
  const baseUrl = process.env.EXPO_PUBLIC_OPEN_METEO_BASE_URL || DEFAULT_BASE_URL;
  const apiKey = process.env.EXPO_PUBLIC_OPEN_METEO_API_KEY;
  return (
    `${baseUrl}/v1/forecast?latitude=${lat}&longitude=${lon}&hourly=cloud_cover,cloud_cover_low` +
    `&past_hours=${PAST_HOUR_COUNT}&forecast_hours=${FORECAST_HOUR_COUNT}` +
    (apiKey ? `&apikey=${encodeURIComponent(apiKey)}` : '')
  );
}

/** The only request that carries coordinates. They are rounded to 0.1°, about 11 km. */
export function createCloudFeed(coordinates: Coordinates): Feed<CloudHour[]> {
  const lat = roundToDigits(coordinates.lat, 1);
  const lon = roundToDigits(coordinates.lon, 1);
  return {
    queryKey: ['cloud', lat, lon],
    label: 'cloud forecast',
    refreshIntervalMs: 10 * MINUTE_MS,
    downloadValue: services => fetchBody(services, buildCloudUrl({lat, lon}), parseCloud),
  };
}
