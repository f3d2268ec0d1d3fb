import {z} from 'zod';

import {defineRecordStore} from 'storage/definition';

const preferencesSchema = z.object({
  hasCompletedOnboarding: z.boolean().default(false),
  selectedLocationId: z.string().nullable().default(null),
  /** Null follows the device's locale. */
  units: z.enum(['metric', 'imperial']).nullable().default(null),
  /** Null follows the device's locale. */
  timeFormat: z.enum(['24h', '12h']).nullable().default(null),
});

export const PREFERENCES_STORE = defineRecordStore('preferences', preferencesSchema);
