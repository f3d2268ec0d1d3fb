import {useEffect} from 'react';

import {useConditions} from 'hooks/useConditions';
import {useDisplaySettings} from 'hooks/useDisplaySettings';
import {useIsForeground} from 'hooks/useIsForeground';
import {useServices} from 'hooks/useServices';
import {useStore} from 'hooks/useStore';
import {ENTITLEMENT_STORE} from 'storage/entitlement';
import {SECOND_MS} from 'utils/duration';
import {updateWidgets} from 'widgets/updateWidgets';

/** The downloads of one refresh arrive within this time and cause one update. */
const UPDATE_DEBOUNCE_MS = 2 * SECOND_MS;

/** Updates the widgets when their data, the location, the entitlement or the units change while the app is open. */
export function useWidgetUpdates(): void {
  const services = useServices();
  const isForeground = useIsForeground();
  const {location, feedData} = useConditions();
  const {pro, expiresAt} = useStore(ENTITLEMENT_STORE).value;
  const {units, timeFormat} = useDisplaySettings();

  useEffect(() => {
    if (isForeground) {
      const timer = setTimeout(() => void updateWidgets(services), UPDATE_DEBOUNCE_MS);
      return () => clearTimeout(timer);
    }
    // Timers stop in the background, which is when the home screen becomes visible.
    void updateWidgets(services);
  }, [services, isForeground, location, feedData, pro, expiresAt, units, timeFormat]);
}
