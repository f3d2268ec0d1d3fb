import type {StoreEntitlement} from 'services/billing';
import type {CoreServices} from 'services/services';
import {ENTITLEMENT_STORE} from 'storage/entitlement';
import {logWarning} from 'utils/logger';

export async function saveEntitlement({getStore, clock}: CoreServices, entitlement: StoreEntitlement): Promise<void> {
  await getStore(ENTITLEMENT_STORE).updateValue(() => ({...entitlement, lastCheckedAt: clock.getTime()}));
}

/** Keeps the last entitlement when billing is unreachable. */
export async function refreshEntitlement(services: CoreServices): Promise<void> {
  const store = services.getStore(ENTITLEMENT_STORE);
  try {
    const previousEntitlement = await store.loadValue();
    const entitlement = await services.billing.getEntitlement();
    // A purchase that completed during the request is newer than its answer.
    if ((await store.loadValue()) === previousEntitlement) {
      await saveEntitlement(services, entitlement);
    }
  } catch (error) {
    logWarning('refresh of the entitlement failed', error);
  }
}
