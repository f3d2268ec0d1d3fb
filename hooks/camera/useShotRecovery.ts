import {useEffect} from 'react';

import {useServices} from 'hooks/useServices';
import {recoverShots} from 'tasks/camera/shotLibrary';
import {logWarning} from 'utils/logger';

/** Lists the photos that have a file but no entry, once per mount. */
export function useShotRecovery(): void {
  const services = useServices();
  useEffect(() => {
    recoverShots(services).catch(error => logWarning('shot recovery failed', error));
  }, [services]);
}
