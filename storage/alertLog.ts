import {z} from 'zod';

import {ALERT_LEVELS, type AlertEvent, CHECK_TRIGGERS, type CheckRecord, SUPPRESSED_REASONS} from 'domain/alerts/event';
import {VERDICTS} from 'domain/verdict';
import {defineListStore} from 'storage/definition';
import {timeSchema} from 'storage/timeSchema';

export const MAX_LOG_ENTRY_COUNT = 500;

export const alertEventSchema: z.ZodType<AlertEvent> = z.object({
  id: z.string(),
  level: z.enum(ALERT_LEVELS),
  firedAt: timeSchema,
  kp: z.number().nullable(),
  cloud: z.number().nullable(),
  locationId: z.string(),
  locationName: z.string(),
  suppressedReason: z.enum(SUPPRESSED_REASONS).nullable(),
  silent: z.boolean(),
});

const checkRecordSchema: z.ZodType<CheckRecord> = z.object({
  id: z.string(),
  ranAt: timeSchema,
  trigger: z.enum(CHECK_TRIGGERS),
  isDark: z.boolean(),
  verdict: z.enum(VERDICTS).nullable(),
  liveKp: z.number().nullable(),
  failedFeedCount: z.number(),
  nextIntervalMinutes: z.number(),
});

/** Newest first. */
export const ALERT_LOG_STORE = defineListStore('alertLog', alertEventSchema);
/** Newest first. */
export const CHECK_HISTORY_STORE = defineListStore('checkHistory', checkRecordSchema);

/** Replaces an entry with the same id, so that repeating an interrupted write adds no duplicate. */
export function prependLogEntry<Entry extends {id: string}>(entries: Entry[], entry: Entry): Entry[] {
  return [entry, ...entries.filter(({id}) => id !== entry.id)].slice(0, MAX_LOG_ENTRY_COUNT);
}
