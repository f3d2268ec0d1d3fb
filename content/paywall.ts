import type {Offering} from 'services/billing';
import {MONTHS_PER_YEAR} from 'utils/duration';

export const PURCHASE_MESSAGES = {
  pending: 'Your purchase is waiting for approval. Pro unlocks as soon as it goes through.',
  cancelled: 'Purchase canceled. You were not charged.',
  purchaseFailed: 'The purchase did not go through. Try again, or use Restore if you were charged.',
  restoreFailed: 'Could not reach the store to restore. Check your connection and try again.',
  nothingToRestore: 'Nothing to restore: this store account has no active subscription.',
  unsaved: 'You own Pro, but your phone could not save it. Free up some space, then use Restore.',
};

export type PurchaseOutcome = keyof typeof PURCHASE_MESSAGES;

export const PERIOD_TEXT = {annual: {name: 'Annual', unit: 'year'}, monthly: {name: 'Monthly', unit: 'month'}};

interface AppStore {
  name: string;
  subscriptionsUrl: string;
  termsUrl: string;
}

const APPLE_STORE: AppStore = {
  name: 'the App Store',
  subscriptionsUrl: 'https://apps.apple.com/account/subscriptions',
  termsUrl: 'https://www.apple.com/legal/internet-services/itunes/dev/stdeula/',
};
const GOOGLE_STORE: AppStore = {
  name: 'Google Play',
  subscriptionsUrl: 'https://play.google.com/store/account/subscriptions',
  termsUrl: 'https://play.google.com/about/play-terms/',
};

/** `platform` is React Native's `Platform.OS`. */
export function getAppStore(platform: string): AppStore {
  return platform === 'android' ? GOOGLE_STORE : APPLE_STORE;
}

export function formatPrice(price: number, currencyCode: string): string {
  return price.toLocaleString(undefined, {style: 'currency', currency: currencyCode});
}

/** "$1.67 a month" or "Cancel any time" */
export function describeOffering({period, price, currencyCode}: Offering): string {
  return period === 'annual' ? `${formatPrice(price / MONTHS_PER_YEAR, currencyCode)} a month` : 'Cancel any time';
}

/** "Save 44%" for an annual offering that costs less than 12 monthly payments, otherwise null. */
export function describeSaving(offering: Offering, offerings: Offering[]): string | null {
  const monthly = offerings.find(({period}) => period === 'monthly');
  if (offering.period !== 'annual' || monthly === undefined) {
    return null;
  }
  const percent = Math.floor(100 * (1 - offering.price / (MONTHS_PER_YEAR * monthly.price)));
  return percent > 0 ? `Save ${percent}%` : null;
}

export function describeRenewalTerms({period, price, currencyCode}: Offering, store: AppStore): string {
  return (
    `Renews automatically at ${formatPrice(price, currencyCode)} a ${PERIOD_TEXT[period].unit}, unless you ` +
    `cancel in ${store.name} at least 24 hours ahead.`
  );
}
