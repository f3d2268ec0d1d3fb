import {type ReactNode, useState} from 'react';
import {Platform} from 'react-native';

import {ActionButton} from 'components/content/ActionButton';
import {CardPair} from 'components/content/CardPair';
import {Column} from 'components/core';
import {OfferingCard} from 'components/paywall/OfferingCard';
import {CaptionText} from 'components/text';
import {describeRenewalTerms, describeSaving, getAppStore} from 'content/paywall';
import type {PurchaseHandle} from 'hooks/paywall/usePurchase';
import type {Offering} from 'services/billing';

interface OfferingPickerProps {
  /** At least one. */
  offerings: Offering[];
  purchase: PurchaseHandle;
  /** Shown above the button, where the user has just pressed. */
  notice: ReactNode;
}

export function OfferingPicker({offerings, purchase, notice}: OfferingPickerProps): ReactNode {
  const [selected, setSelected] = useState(offerings.find(({period}) => period === 'annual') ?? offerings[0]);
  const isBusy = purchase.activeRequest !== null;

  function handleContinue(): void {
    void purchase.purchaseOffering(selected.id);
  }

  return (
    <>
      <Column role="radiogroup" aria-label="Subscription">
        <CardPair>
          {offerings.map(offering => (
            <OfferingCard
              key={offering.id}
              offering={offering}
              savingLabel={describeSaving(offering, offerings)}
              isSelected={offering.id === selected.id}
              isDisabled={isBusy}
              onSelect={setSelected}
            />
          ))}
        </CardPair>
      </Column>
      {notice}
      <ActionButton
        label="Continue"
        onPress={handleContinue}
        isBusy={purchase.activeRequest === 'purchase'}
        isDisabled={isBusy || purchase.outcome === 'pending'}
      />
      <CaptionText align="center">{describeRenewalTerms(selected, getAppStore(Platform.OS))}</CaptionText>
    </>
  );
}
