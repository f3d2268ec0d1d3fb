import {type ReactNode, useState} from 'react';

import {ActionButton} from 'components/content/ActionButton';
import {LocateFailureNotice} from 'components/location/LocateFailureNotice';
import {type LocateResult, useLocateDevice} from 'hooks/location/useLocateDevice';
import {useShowToast} from 'hooks/useToast';

/** Adds and selects the entry that follows the device. */
export function LocateButton(): ReactNode {
  const {isLocating, locateDevice} = useLocateDevice();
  const showToast = useShowToast();
  const [result, setResult] = useState<LocateResult | null>(null);

  async function handlePress(): Promise<void> {
    const newResult = await locateDevice();
    setResult(newResult);
    if (newResult === 'located') {
      showToast({kind: 'success', message: 'Alerts now follow your phone.'});
    }
  }

  return (
    <>
      <ActionButton
        variant="secondary"
        icon="navigate"
        label="Use my location"
        onPress={handlePress}
        isBusy={isLocating}
      />
      {(result === 'denied' || result === 'unavailable') && <LocateFailureNotice reason={result} />}
    </>
  );
}
