import {z} from 'zod';

import {type AlertSettings, MIN_CUSTOM_KP} from 'domain/alerts/settings';
import {MAX_KP} from 'domain/kp';
import {defineRecordStore, type StoreDefinition} from 'storage/definition';
import {timeOfDaySchema} from 'storage/timeSchema';

export const alertSettingsSchema = z.object({
  visibleNow: z.boolean().default(true),
  goNow: z.boolean().default(true),
  daytime: z.boolean().default(true),
  thresholdMode: z.enum(['auto', 'custom']).default('auto'),
  customKp: z.number().min(MIN_CUSTOM_KP).max(MAX_KP).default(4),
  stormMode: z.boolean().default(true),
  quietHours: z.boolean().default(false),
  quietStart: timeOfDaySchema.default('23:00'),
  quietEnd: timeOfDaySchema.default('06:00'),
});

export const ALERT_SETTINGS_STORE: StoreDefinition<AlertSettings> = defineRecordStore(
  'alertSettings',
  alertSettingsSchema,
);
