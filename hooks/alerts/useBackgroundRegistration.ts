import {useEffect} from 'react';

import {NORMAL_INTERVAL_MINUTES} from 'domain/alerts/cadence';
import {useServices} from 'hooks/useServices';
import {scheduleBackgroundChecks} from 'tasks/alerts/runAlertCheck';

/** Each check schedules the next, but the user can leave the app before its first check completes. */
export function useBackgroundRegistration(): void {
  const services = useServices();
  useEffect(() => {
    void scheduleBackgroundChecks(services, NORMAL_INTERVAL_MINUTES);
  }, [services]);
}
