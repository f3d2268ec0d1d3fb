import {focusManager} from '@tanstack/react-query';
import {useSyncExternalStore} from 'react';

import {useServices} from 'hooks/useServices';
import {floorTime, MINUTE_MS, SECOND_MS} from 'utils/duration';

const POLL_INTERVAL_MS = 5 * SECOND_MS;

function subscribeToTicks(listener: () => void): () => void {
  const timer = setInterval(listener, POLL_INTERVAL_MS);
  const unsubscribeFromFocus = focusManager.subscribe(listener);
  return () => {
    clearInterval(timer);
    unsubscribeFromFocus();
  };
}

/** Returns the start of the current minute, and renders again when that changes. */
export function useNow(): number {
  const {clock} = useServices();
  return useSyncExternalStore(subscribeToTicks, () => floorTime(clock.getTime(), MINUTE_MS));
}
