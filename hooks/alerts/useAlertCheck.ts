import {useCallback} from 'react';

import type {CheckTrigger} from 'domain/alerts/event';
import {useServices} from 'hooks/useServices';
import {runAlertCheck} from 'tasks/alerts/runAlertCheck';
import {logWarning} from 'utils/logger';

/** Returns a stable function that runs an alert check and never rejects. Its results reach the screens through the stores. */
export function useAlertCheck(): (trigger: CheckTrigger) => Promise<unknown> {
  const services = useServices();
  return useCallback(
    trigger => runAlertCheck(services, trigger).catch(error => logWarning(`${trigger} alert check failed`, error)),
    [services],
  );
}
