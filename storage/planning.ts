import {z} from 'zod';

import {MAX_NIGHT_COUNT, MIN_NIGHT_COUNT, type Schedule} from 'domain/planning/schedule';
import {defineRecordStore} from 'storage/definition';
import {namedLocationSchema} from 'storage/locations';
import {timeOfDaySchema} from 'storage/timeSchema';

const scheduleSchema: z.ZodType<Schedule> = z
  .object({
    firstNightDate: z.iso.date(),
    nightCount: z.int().min(MIN_NIGHT_COUNT).max(MAX_NIGHT_COUNT),
    nightIndex: z.int().min(0),
    timeOfDay: timeOfDaySchema,
  })
  .refine(({nightIndex, nightCount}) => nightIndex < nightCount);

const planningSchema = z.object({
  lastTrip: z.object({location: namedLocationSchema, schedule: scheduleSchema}).nullable().default(null),
});

export const PLANNING_STORE = defineRecordStore('planning', planningSchema);
