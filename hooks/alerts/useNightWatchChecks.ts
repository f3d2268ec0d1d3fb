import {useEffect} from 'react';

import {useAlertCheck} from 'hooks/alerts/useAlertCheck';
import {useIsScreenActive} from 'hooks/useIsScreenActive';
import {MINUTE_MS} from 'utils/duration';

/** Runs the alert check at once and then every minute, while the calling screen is visible. */
export function useNightWatchChecks(): void {
  const startCheck = useAlertCheck();
  const isScreenActive = useIsScreenActive();
  useEffect(() => {
    if (isScreenActive) {
      startCheck('nightWatch');
      const timer = setInterval(() => startCheck('nightWatch'), MINUTE_MS);
      return () => clearInterval(timer);
    }
  }, [startCheck, isScreenActive]);
}
