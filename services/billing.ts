import type {Entitlement} from 'domain/entitlement';

export interface Offering {
  id: string;
  period: 'monthly' | 'annual';
  price: number;
  /** ISO 4217 */
  currencyCode: string;
}

export type StoreEntitlement = Pick<Entitlement, 'pro' | 'expiresAt'>;

export type PurchaseResult = {status: 'purchased'; entitlement: StoreEntitlement} | {status: 'pending' | 'cancelled'};

/** Every method rejects when the store is unreachable. */
export interface BillingService {
  /** Resolves to an empty list when purchases are unavailable. */
  getOfferings(): Promise<Offering[]>;
  purchase(offeringId: string): Promise<PurchaseResult>;
  restore(): Promise<StoreEntitlement>;
  getEntitlement(): Promise<StoreEntitlement>;
}
