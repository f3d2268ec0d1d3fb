import {findSelectedLocation, type NamedLocation, type SavedLocation} from 'domain/location';
import {canDeleteLocation} from 'domain/savedLocations';
import {useSaveAction} from 'hooks/useSaveAction';
import {useServices} from 'hooks/useServices';
import {useStore} from 'hooks/useStore';
import {useShowToast} from 'hooks/useToast';
import {LOCATIONS_STORE} from 'storage/locations';
import {PREFERENCES_STORE} from 'storage/preferences';
import {addLocation, saveLocation, selectLocation} from 'tasks/savedLocations';

/** Each action resolves to false, and tells the user, when it could not be saved. */
interface LocationsHandle {
  locations: SavedLocation[];
  selectedLocation: SavedLocation | null;
  /** Saves and selects `location`. */
  addLocation: (location: NamedLocation) => Promise<boolean>;
  /** Saves `location` and keeps the selection. */
  saveLocation: (location: NamedLocation) => Promise<boolean>;
  selectLocation: (id: string) => Promise<boolean>;
  renameLocation: (id: string, name: string) => Promise<boolean>;
  /** Never deletes the last location. */
  deleteLocation: (id: string) => Promise<boolean>;
}

function removeLocation(locations: SavedLocation[], id: string): SavedLocation[] {
  return canDeleteLocation(locations) ? locations.filter(location => location.id !== id) : locations;
}

export function useLocations(): LocationsHandle {
  const services = useServices();
  const awaitSave = useSaveAction();
  const {value: locations, updateValue} = useStore(LOCATIONS_STORE);
  const {selectedLocationId} = useStore(PREFERENCES_STORE).value;
  const showToast = useShowToast();
  const selectedLocation = findSelectedLocation(locations, selectedLocationId);

  function confirmSelection(location: SavedLocation | null): void {
    if (location !== null && location.id !== selectedLocation?.id) {
      showToast({kind: 'success', message: `Alerts now watch ${location.name}.`});
    }
  }

  async function switchLocation(id: string): Promise<boolean> {
    const isSaved = await awaitSave(selectLocation(services, id));
    if (isSaved) {
      confirmSelection(findSelectedLocation(locations, id));
    }
    return isSaved;
  }

  async function deleteLocation(id: string): Promise<boolean> {
    const isSaved = await updateValue(savedLocations => removeLocation(savedLocations, id));
    if (isSaved) {
      confirmSelection(findSelectedLocation(removeLocation(locations, id), selectedLocationId));
    }
    return isSaved;
  }

  return {
    locations,
    selectedLocation,
    addLocation: location => awaitSave(addLocation(services, location)),
    saveLocation: location => awaitSave(saveLocation(services, location)),
    selectLocation: switchLocation,
    renameLocation: (id, name) =>
      updateValue(savedLocations => savedLocations.map(entry => (entry.id === id ? {...entry, name} : entry))),
    deleteLocation,
  };
}
