import {useEffect} from 'react';

import {useIsForeground} from 'hooks/useIsForeground';
import {useServices} from 'hooks/useServices';
import {refreshCurrentLocation} from 'tasks/savedLocations';

/** Updates the saved device position at launch and on each return to the foreground. */
export function usePositionRefresh(): void {
  const services = useServices();
  const isForeground = useIsForeground();
  useEffect(() => {
    if (isForeground) {
      void refreshCurrentLocation(services, 'foreground');
    }
  }, [services, isForeground]);
}
