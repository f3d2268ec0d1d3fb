import {z} from 'zod';

import {defineRecordStore} from 'storage/definition';

export const TIMER_OPTIONS_S = [0, 2, 10] as const;

const cameraSettingsSchema = z.object({
  /** The default lets the vibration from the shutter press decay. */
  timerS: z.literal(TIMER_OPTIONS_S).default(2),
  /** A lens position. Null before calibration. */
  calibratedInfinity: z.number().min(0).max(1).nullable().default(null),
  /** True after the camera rejected a DNG capture as unsupported. iOS has no other way to report that. */
  isRawUnsupported: z.boolean().default(false),
});

export const CAMERA_SETTINGS_STORE = defineRecordStore('cameraSettings', cameraSettingsSchema);
