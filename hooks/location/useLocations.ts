import {findSelectedLocation, type NamedLocation, type SavedLocation} from 'domain/location';
import {canDeleteLocation} from 'domain/savedLocations';
import {useSaveAction} from 'hooks/useSaveAction';
import {useServices} from 'hooks/useServices';
import {useStore} from 'hooks/useStore';
import {LOCATIONS_STORE} from 'storage/locations';
import {PREFERENCES_STORE} from 'storage/preferences';
import {addLocation, selectLocation} from 'tasks/savedLocations';

/** Each action resolves to false, and tells the user, when it could not be saved. */
interface LocationsHandle {
  locations: SavedLocation[];
  selectedLocation: SavedLocation | null;
  /** Saves and selects `location`. */
  addLocation: (location: NamedLocation) => Promise<boolean>;
  selectLocation: (id: string) => Promise<boolean>;
  renameLocation: (id: string, name: string) => Promise<boolean>;
  /** Never deletes the last location. */
  deleteLocation: (id: string) => Promise<boolean>;
}

export function useLocations(): LocationsHandle {
  const services = useServices();
  const awaitSave = useSaveAction();
  const {value: locations, updateValue} = useStore(LOCATIONS_STORE);
  const {selectedLocationId} = useStore(PREFERENCES_STORE).value;
  return {
    locations,
    selectedLocation: findSelectedLocation(locations, selectedLocationId),
    addLocation: location => awaitSave(addLocation(services, location)),
    selectLocation: id => awaitSave(selectLocation(services, id)),
    renameLocation: (id, name) =>
      updateValue(savedLocations => savedLocations.map(entry => (entry.id === id ? {...entry, name} : entry))),
    deleteLocation: id =>
      updateValue(savedLocations =>
        canDeleteLocation(savedLocations) ? savedLocations.filter(entry => entry.id !== id) : savedLocations,
      ),
  };
}
