import type {BillingService, StoreEntitlement} from 'services/billing';

const FREE_ENTITLEMENT: StoreEntitlement = {pro: false, expiresAt: null};

/** The app includes no billing library, so this offers nothing and never grants Pro. */
export const unavailableBilling: BillingService = {
  getOfferings: () => Promise.resolve([]),
  purchase: offeringId => Promise.reject(new Error(`offeringId ${offeringId} cannot be purchased: no store adapter`)),
  restore: () => Promise.resolve(FREE_ENTITLEMENT),
  getEntitlement: () => Promise.resolve(FREE_ENTITLEMENT),
};
