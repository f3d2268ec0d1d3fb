import {useEffect} from 'react';

import {useAlertCheck} from 'hooks/alerts/useAlertCheck';
import {useIsScreenActive} from 'hooks/useIsScreenActive';
import {MINUTE_MS} from 'utils/duration';

/** Runs the alert check at once and then every minute, while the calling screen is visible. */
export function useNightWatchChecks(): void {
  const runCheck = useAlertCheck();
  const isScreenActive = useIsScreenActive();
  useEffect(() => {
    if (isScreenActive) {
      void runCheck('nightWatch');
      const timer = setInterval(() => void runCheck('nightWatch'), MINUTE_MS);
      return () => clearInterval(timer);
    }
  }, [runCheck, isScreenActive]);
}
