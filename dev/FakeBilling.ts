import type {DevState} from 'dev/devState';
import type {BillingService, Offering, PurchaseResult, StoreEntitlement} from 'services/billing';
import {DAY_MS} from 'utils/duration';

const OFFERINGS: Offering[] = [
  {id: 'pro.annual', period: 'annual', price: 19.99, currencyCode: 'USD'},
  {id: 'pro.monthly', period: 'monthly', price: 2.99, currencyCode: 'USD'},
];
const PERIOD_DURATIONS_MS = {annual: 365 * DAY_MS, monthly: 30 * DAY_MS};
const EXPIRED_FOR_MS = 2 * DAY_MS;

/** Behaves as the `billing` and `subscription` developer options say. */
export class FakeBilling implements BillingService {
  private period: Offering['period'] = 'monthly';

  constructor(private readonly devState: DevState) {}

  async getOfferings(): Promise<Offering[]> {
    await this.connectToStore();
    if (this.devState.settings.billing === 'loading') {
      return new Promise(() => undefined);
    }
    return this.devState.settings.billing === 'unavailable' ? [] : OFFERINGS;
  }

  async purchase(offeringId: string): Promise<PurchaseResult> {
    await this.connectToStore();
    const {billing} = this.devState.settings;
    if (billing === 'pending' || billing === 'cancelled') {
      return {status: billing};
    }
    const offering = OFFERINGS.find(({id}) => id === offeringId);
    if (billing === 'fails' || offering === undefined) {
      throw new Error(`purchase of offeringId ${offeringId} failed`);
    }
    this.period = offering.period;
    this.devState.updateSettings({subscription: 'pro'});
    return {status: 'purchased', entitlement: await this.getEntitlement()};
  }

  restore(): Promise<StoreEntitlement> {
    if (this.devState.settings.billing === 'restorable') {
      this.devState.updateSettings({subscription: 'pro'});
    }
    return this.getEntitlement();
  }

  async getEntitlement(): Promise<StoreEntitlement> {
    await this.connectToStore();
    const {subscription} = this.devState.settings;
    if (subscription === 'free') {
      return {pro: false, expiresAt: null};
    }
    const time = this.devState.clock.getTime();
    return subscription === 'pro'
      ? {pro: true, expiresAt: time + PERIOD_DURATIONS_MS[this.period]}
      : {pro: false, expiresAt: time - EXPIRED_FOR_MS};
  }

  private connectToStore(): Promise<void> {
    const isUnreachable = this.devState.settings.billing === 'unreachable';
    return isUnreachable ? Promise.reject(new Error('store is unreachable')) : Promise.resolve();
  }
}
