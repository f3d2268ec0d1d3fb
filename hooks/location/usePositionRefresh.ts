import {useEffect, useState} from 'react';

import {useIsForeground} from 'hooks/useIsForeground';
import {useServices} from 'hooks/useServices';
import {refreshCurrentLocation} from 'tasks/savedLocations';

/**
 * Updates the saved device position at launch and on each return to the foreground.
 * Returns true from the end of that attempt until the app leaves the foreground.
 */
export function usePositionRefresh(): boolean {
  const services = useServices();
  const isForeground = useIsForeground();
  const [isRefreshed, setIsRefreshed] = useState(false);

  useEffect(() => {
    if (!isForeground) {
      return;
    }
    let isCancelled = false;
    void refreshCurrentLocation(services, 'foreground').then(() => {
      if (!isCancelled) {
        setIsRefreshed(true);
      }
    });
    return () => {
      isCancelled = true;
      setIsRefreshed(false);
    };
  }, [services, isForeground]);
  return isRefreshed;
}
