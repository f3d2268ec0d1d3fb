import {z} from 'zod';

import type {Entitlement} from 'domain/entitlement';
import {defineRecordStore, type StoreDefinition} from 'storage/definition';
import {timeSchema} from 'storage/timeSchema';

const entitlementSchema = z.object({
  pro: z.boolean().default(false),
  expiresAt: timeSchema.nullable().default(null),
  lastCheckedAt: timeSchema.nullable().default(null),
});

/** The last answer of the billing service, which holds while that service is unreachable. */
export const ENTITLEMENT_STORE: StoreDefinition<Entitlement> = defineRecordStore('entitlement', entitlementSchema);
