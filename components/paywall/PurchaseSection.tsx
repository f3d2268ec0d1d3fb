import type {ReactNode} from 'react';

import {ActionButton} from 'components/content/ActionButton';
import {CardPair} from 'components/content/CardPair';
import {Notice} from 'components/content/Notice';
import {Skeleton} from 'components/content/Skeleton';
import {Column, type IconName} from 'components/core';
import {OfferingPicker} from 'components/paywall/OfferingPicker';
import {PaywallMessage} from 'components/paywall/PaywallMessage';
import {PURCHASE_MESSAGES, type PurchaseOutcome} from 'content/paywall';
import {useOfferings} from 'hooks/paywall/useOfferings';
import type {PurchaseHandle} from 'hooks/paywall/usePurchase';
import {useCloseScreen} from 'hooks/useCloseScreen';
import type {ColorToken} from 'theme/colors';
import {GAP} from 'theme/layout';

const OUTCOME_ICONS: Record<PurchaseOutcome, {icon: IconName; iconColor: ColorToken}> = {
  pending: {icon: 'hourglass-outline', iconColor: 'warning'},
  cancelled: {icon: 'information-circle-outline', iconColor: 'text.muted'},
  nothingToRestore: {icon: 'information-circle-outline', iconColor: 'text.muted'},
  purchaseFailed: {icon: 'alert-circle', iconColor: 'error'},
  restoreFailed: {icon: 'alert-circle', iconColor: 'error'},
  unsaved: {icon: 'alert-circle', iconColor: 'error'},
};

const SKELETON = (
  <Column accessible role="progressbar" aria-label="Loading prices" gap={GAP}>
    <CardPair>
      <Skeleton height={100} />
      <Skeleton height={100} />
    </CardPair>
    <Skeleton height={54} />
    <Skeleton height={32} />
  </Column>
);

interface PurchaseSectionProps {
  purchase: PurchaseHandle;
}

function Offerings({purchase}: PurchaseSectionProps): ReactNode {
  const state = useOfferings();
  const closeScreen = useCloseScreen();
  const {outcome} = purchase;
  const notice = outcome && <Notice {...OUTCOME_ICONS[outcome]} message={PURCHASE_MESSAGES[outcome]} />;

  if (state.status === 'ready' && state.offerings.length > 0) {
    return <OfferingPicker offerings={state.offerings} purchase={purchase} notice={notice} />;
  }
  return (
    <>
      {state.status === 'loading' && SKELETON}
      {state.status === 'unreachable' && (
        <PaywallMessage
          icon="cloud-offline-outline"
          color="warning"
          title="Could not load prices"
          message="The store is not answering. Check your connection."
          action={{label: 'Try again', onPress: state.reloadOfferings}}
        />
      )}
      {state.status === 'ready' && (
        <PaywallMessage
          icon="sparkles"
          color="pro"
          title="Pro is not on sale yet"
          message="This version of the app cannot take payments. Nightly alerts, Night Watch, the live map and the camera are all free."
          action={{label: 'Back to the app', onPress: closeScreen}}
        />
      )}
      {notice}
    </>
  );
}

/** What a user without Pro can do: purchase, if the store has offerings, and restore. */
export function PurchaseSection({purchase}: PurchaseSectionProps): ReactNode {
  return (
    <>
      <Offerings purchase={purchase} />
      <Column style={{marginVertical: -8}}>
        <ActionButton
          variant="plain"
          label="Restore purchases"
          onPress={purchase.restorePurchases}
          isBusy={purchase.activeRequest === 'restore'}
          isDisabled={purchase.activeRequest !== null}
        />
      </Column>
    </>
  );
}
