import {CURRENT_LOCATION_ID} from 'domain/location';
import {useBusyAction} from 'hooks/useBusyAction';
import {useSaveAction} from 'hooks/useSaveAction';
import {useServices} from 'hooks/useServices';
import {saveCurrentPosition, selectLocation} from 'tasks/savedLocations';

export type LocateResult = 'located' | 'denied' | 'unavailable' | 'unsaved';

interface LocateHandle {
  isLocating: boolean;
  /** Asks for permission if needed, then saves and selects the device's position. */
  locateDevice: () => Promise<LocateResult>;
}

export function useLocateDevice(): LocateHandle {
  const services = useServices();
  const awaitSave = useSaveAction();

  async function selectDevicePosition(): Promise<LocateResult> {
    if ((await services.location.foregroundPermission.requestAccess()) !== 'granted') {
      return 'denied';
    }
    const position = await services.location.getCurrentPosition();
    if (position === null) {
      return 'unavailable';
    }
    const write = saveCurrentPosition(services, position).then(() => selectLocation(services, CURRENT_LOCATION_ID));
    return (await awaitSave(write)) ? 'located' : 'unsaved';
  }

  const [isLocating, locateDevice] = useBusyAction(selectDevicePosition);
  return {isLocating, locateDevice};
}
