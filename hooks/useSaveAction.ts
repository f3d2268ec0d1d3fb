import {useCallback} from 'react';

import {useShowToast} from 'hooks/useToast';
import {logWarning} from 'utils/logger';

/** Returns a function that awaits a storage write. It resolves to false, and tells the user, when the write fails. */
export function useSaveAction(): (write: Promise<unknown>) => Promise<boolean> {
  const showToast = useShowToast();
  return useCallback(
    async write => {
      try {
        await write;
        return true;
      } catch (error) {
        logWarning('storage write failed', error);
        showToast({kind: 'error', message: 'Could not save. Free up some space on your phone and try again.'});
        return false;
      }
    },
    [showToast],
  );
}
