import {useCallback} from 'react';

import type {CheckTrigger} from 'domain/alerts/event';
import {useServices} from 'hooks/useServices';
import {runAlertCheck} from 'tasks/runAlertCheck';
import {logWarning} from 'utils/logger';

/** Returns a stable function that starts an alert check. Its results reach the screens through the stores. */
export function useAlertCheck(): (trigger: CheckTrigger) => void {
  const services = useServices();
  return useCallback(
    trigger => {
      runAlertCheck(services, trigger).catch(error => logWarning(`${trigger} alert check failed`, error));
    },
    [services],
  );
}
