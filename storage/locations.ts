import {z} from 'zod';

import type {SavedLocation} from 'domain/location';
import {defineListStore} from 'storage/definition';
import {timeSchema} from 'storage/timeSchema';
import {isValidTimeZone} from 'utils/timeZone';

export const namedLocationSchema = z.object({
  name: z.string(),
  region: z.string(),
  distantTown: z.object({name: z.string(), distanceKm: z.number()}).nullable(),
  lat: z.number().min(-90).max(90),
  lon: z.number().min(-180).max(180),
  timeZone: z.string().refine(isValidTimeZone),
});

const locationSchema: z.ZodType<SavedLocation> = z.object({
  id: z.string(),
  ...namedLocationSchema.shape,
  isCurrent: z.boolean(),
  createdAt: timeSchema,
});

export const LOCATIONS_STORE = defineListStore('locations', locationSchema);
