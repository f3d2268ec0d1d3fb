import {sort} from 'd3-array';
import {z} from 'zod';

import {PRESET_NAMES} from 'domain/exposure/request';
import type {Shot} from 'domain/shot';
import {VERDICTS} from 'domain/verdict';
import {defineListStore} from 'storage/definition';
import {timeSchema} from 'storage/timeSchema';

/** Excludes path separators, so a stored name cannot refer to a file outside the shots directory. */
const fileNameSchema = z.string().regex(/^\w[\w.-]*$/);

const shotSchema: z.ZodType<Shot> = z.object({
  id: z.string(),
  takenAt: timeSchema,
  fileName: fileNameSchema,
  thumbnailFileName: fileNameSchema.nullable(),
  rawFileName: fileNameSchema.nullable(),
  galleryUris: z.record(z.string(), z.string()),
  settings: z
    .object({
      exposureS: z.number().positive().nullable(),
      frameCount: z.number(),
      iso: z.number().nullable(),
      whiteBalanceK: z.number().nullable(),
    })
    .nullable(),
  preset: z.enum(PRESET_NAMES).nullable(),
  kp: z.number().nullable(),
  verdict: z.enum(VERDICTS).nullable(),
  title: z.string(),
  note: z.string(),
});

/** Newest first. */
export const SHOTS_STORE = defineListStore('shots', shotSchema);

/** Replaces the entries with the same ids, so that repeating an interrupted save adds no duplicate. */
export function insertShots(shots: Shot[], newShots: Shot[]): Shot[] {
  if (newShots.length === 0) {
    return shots;
  }
  const newIds = new Set(newShots.map(shot => shot.id));
  return sort([...newShots, ...shots.filter(shot => !newIds.has(shot.id))], shot => -shot.takenAt);
}

export function updateShot(shots: Shot[], id: string, changes: Partial<Shot>): Shot[] {
  return shots.map(shot => (shot.id === id ? {...shot, ...changes} : shot));
}
