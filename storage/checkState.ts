import {z} from 'zod';

import {INITIAL_CADENCE_STATE} from 'domain/alerts/cadence';
import {SUPPRESSED_REASONS} from 'domain/alerts/event';
import {type AlertState, INITIAL_ALERT_STATE} from 'domain/alerts/rules';
import {alertEventSchema} from 'storage/alertLog';
import {defineRecordStore} from 'storage/definition';
import {timeSchema} from 'storage/timeSchema';

const levelStateSchema = z.object({
  isAlerted: z.boolean(),
  unmetSince: timeSchema.nullable(),
  loggedReasons: z.array(z.enum(SUPPRESSED_REASONS)),
  isAllowanceUsed: z.boolean(),
});

const alertStateSchema: z.ZodType<AlertState> = z.object({
  nightDate: z.string().nullable(),
  locationId: z.string().nullable(),
  levels: z.object({VISIBLE: levelStateSchema, GO: levelStateSchema}),
  highestAlertedKp: z.number().nullable(),
  isSoundPending: z.boolean(),
});

const checkStateSchema = z.object({
  alertState: alertStateSchema.default(INITIAL_ALERT_STATE),
  /** Set just before a notification is shown, and cleared when it is logged. `alertState` applies once it is shown. */
  pendingDelivery: z.object({event: alertEventSchema, alertState: alertStateSchema}).nullable().default(null),
  /** The heads-up that the system shows at its `firedAt`. */
  scheduledHeadsUp: alertEventSchema.nullable().default(null),
  lastHeadsUpDate: z.string().nullable().default(null),
  cadence: z
    .object({previousKp: z.number().nullable(), lastActiveAt: timeSchema.nullable()})
    .default(INITIAL_CADENCE_STATE),
  /** Kept apart from the check history, which one night of Night Watch can fill. */
  lastBackgroundCheckAt: timeSchema.nullable().default(null),
});

/** The state that persists between alert checks. */
export type CheckState = z.infer<typeof checkStateSchema>;

export const CHECK_STATE_STORE = defineRecordStore('checkState', checkStateSchema);
