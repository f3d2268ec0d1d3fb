import uuid from 'react-native-uuid';

import {describePosition} from 'domain/cities/nearestCity';
import {CURRENT_LOCATION_ID, findSelectedLocation, type NamedLocation, type SavedLocation} from 'domain/location';
import {computeDistanceKm, type Coordinates} from 'domain/sphere';
import type {CoreServices} from 'services/services';
import {LOCATIONS_STORE} from 'storage/locations';
import {PREFERENCES_STORE} from 'storage/preferences';
import {SECOND_MS} from 'utils/duration';
import {logWarning} from 'utils/logger';
import {waitWithTimeout} from 'utils/waitWithTimeout';

/** A shorter move changes neither the verdict nor the area name, and is not worth loading the city list for. */
const MIN_MOVE_KM = 3;
const BACKGROUND_POSITION_TIMEOUT_MS = 3 * SECOND_MS;

export async function loadSelectedLocation({getStore}: CoreServices): Promise<SavedLocation | null> {
  const {selectedLocationId} = await getStore(PREFERENCES_STORE).loadValue();
  return findSelectedLocation(await getStore(LOCATIONS_STORE).loadValue(), selectedLocationId);
}

export async function selectLocation({getStore}: CoreServices, id: string): Promise<void> {
  await getStore(PREFERENCES_STORE).updateValue(preferences => ({...preferences, selectedLocationId: id}));
}

/** Resolves to the id of the new entry, or to that of a saved location at the same coordinates. */
export async function saveLocation(services: CoreServices, location: NamedLocation): Promise<string> {
  function isSameLocation(saved: SavedLocation): boolean {
    return !saved.isCurrent && saved.lat === location.lat && saved.lon === location.lon;
  }
  const newLocation = {...location, id: uuid.v4(), isCurrent: false, createdAt: services.clock.getTime()};
  const locations = await services
    .getStore(LOCATIONS_STORE)
    .updateValue(saved => (saved.some(isSameLocation) ? saved : [...saved, newLocation]));
  return (locations.find(isSameLocation) ?? newLocation).id;
}

/** Saves and selects `location`. */
export async function addLocation(services: CoreServices, location: NamedLocation): Promise<void> {
  await selectLocation(services, await saveLocation(services, location));
}

/** Creates or moves the entry that follows the device. */
export async function saveCurrentPosition({getStore, clock}: CoreServices, position: Coordinates): Promise<void> {
  const timeZone = clock.getTimeZone();
  await getStore(LOCATIONS_STORE).updateValue(locations => {
    const previous = locations.find(location => location.isCurrent);
    if (previous?.timeZone === timeZone && computeDistanceKm(previous, position) < MIN_MOVE_KM) {
      return locations;
    }
    const createdAt = previous?.createdAt ?? clock.getTime();
    const current = {...describePosition(position), timeZone, id: CURRENT_LOCATION_ID, isCurrent: true, createdAt};
    return [current, ...locations.filter(location => !location.isCurrent)];
  });
}

/** Moves the entry that follows the device, if there is one. Without permission or a position, the entry is kept. */
export async function refreshCurrentLocation(
  services: CoreServices,
  appState: 'foreground' | 'background',
): Promise<void> {
  const {location} = services;
  const isForeground = appState === 'foreground';
  try {
    const locations = await services.getStore(LOCATIONS_STORE).loadValue();
    const permission = isForeground ? location.foregroundPermission : location.backgroundPermission;
    if (!locations.some(saved => saved.isCurrent) || (await permission.getStatus()) !== 'granted') {
      return;
    }
    const position = await (isForeground
      ? location.getCurrentPosition()
      : waitWithTimeout(location.getLastKnownPosition(), BACKGROUND_POSITION_TIMEOUT_MS));
    if (position !== null) {
      await saveCurrentPosition(services, position);
    }
  } catch (error) {
    logWarning('refresh of the current location failed', error);
  }
}
