import {useEffect, useState} from 'react';

import {useServices} from 'hooks/useServices';
import type {Offering} from 'services/billing';
import {SECOND_MS} from 'utils/duration';
import {logWarning} from 'utils/logger';
import {waitWithTimeout} from 'utils/waitWithTimeout';

const OFFERINGS_TIMEOUT_MS = 20 * SECOND_MS;

type OfferingsState = {status: 'loading'} | {status: 'unreachable'} | {status: 'ready'; offerings: Offering[]};

/** Prices must be current, so they bypass the persisted query cache. */
export function useOfferings(): OfferingsState & {reloadOfferings: () => void} {
  const {billing} = useServices();
  const [state, setState] = useState<OfferingsState>({status: 'loading'});
  const isLoading = state.status === 'loading';

  useEffect(() => {
    if (isLoading) {
      void waitWithTimeout(billing.getOfferings(), OFFERINGS_TIMEOUT_MS)
        .catch(error => logWarning('request for offerings failed', error))
        .then(offerings => setState(offerings ? {status: 'ready', offerings} : {status: 'unreachable'}));
    }
  }, [billing, isLoading]);

  return {...state, reloadOfferings: () => setState({status: 'loading'})};
}
