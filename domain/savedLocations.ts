import {MAX_SAVED_LOCATION_COUNT, type SavedLocation} from 'domain/location';

/** Excludes the entry that follows the device. */
export function countFixedLocations(locations: SavedLocation[]): number {
  return locations.filter(location => !location.isCurrent).length;
}

export function canAddLocation(locations: SavedLocation[]): boolean {
  return countFixedLocations(locations) < MAX_SAVED_LOCATION_COUNT;
}

/** Every screen and alert needs a selected location, so the last one stays. */
export function canDeleteLocation(locations: SavedLocation[]): boolean {
  return locations.length > 1;
}
