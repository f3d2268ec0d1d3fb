import {useState} from 'react';
import {AccessibilityInfo} from 'react-native';

import {PURCHASE_MESSAGES, type PurchaseOutcome} from 'content/paywall';
import {isProActive} from 'domain/entitlement';
import {useServices} from 'hooks/useServices';
import type {StoreEntitlement} from 'services/billing';
import type {CoreServices} from 'services/services';
import {saveEntitlement} from 'tasks/entitlement';
import {logWarning} from 'utils/logger';

type BillingRequest = 'purchase' | 'restore';
type RequestResult = PurchaseOutcome | 'unlocked';

export interface PurchaseHandle {
  activeRequest: BillingRequest | null;
  /** Why the last request did not unlock Pro. */
  outcome: PurchaseOutcome | null;
  purchaseOffering: (offeringId: string) => Promise<void>;
  restorePurchases: () => Promise<void>;
}

async function unlockPro(services: CoreServices, entitlement: StoreEntitlement): Promise<RequestResult> {
  try {
    await saveEntitlement(services, entitlement);
    return 'unlocked';
  } catch (error) {
    logWarning('write of the entitlement failed', error);
    return 'unsaved';
  }
}

async function requestPurchase(services: CoreServices, offeringId: string): Promise<RequestResult> {
  const result = await services.billing.purchase(offeringId);
  return result.status === 'purchased' ? unlockPro(services, result.entitlement) : result.status;
}

async function requestRestore(services: CoreServices): Promise<RequestResult> {
  const entitlement = await services.billing.restore();
  const time = services.clock.getTime();
  return isProActive({...entitlement, lastCheckedAt: time}, time)
    ? unlockPro(services, entitlement)
    : 'nothingToRestore';
}

/** Calls `onUnlock` after a purchase or a restore has stored an active entitlement. */
export function usePurchase(onUnlock: () => void): PurchaseHandle {
  const services = useServices();
  const [activeRequest, setActiveRequest] = useState<BillingRequest | null>(null);
  const [outcome, setOutcome] = useState<PurchaseOutcome | null>(null);

  async function trackRequest(request: BillingRequest, response: Promise<RequestResult>): Promise<void> {
    setActiveRequest(request);
    setOutcome(null);
    const result = await response.catch((error): RequestResult => {
      logWarning(`billing ${request} failed`, error);
      return `${request}Failed`;
    });
    setActiveRequest(null);
    if (result === 'unlocked') {
      onUnlock();
    } else {
      setOutcome(result);
      AccessibilityInfo.announceForAccessibility(PURCHASE_MESSAGES[result]);
    }
  }

  return {
    activeRequest,
    outcome,
    purchaseOffering: offeringId => trackRequest('purchase', requestPurchase(services, offeringId)),
    restorePurchases: () => trackRequest('restore', requestRestore(services)),
  };
}
