import type {Coordinates} from 'domain/sphere';

export const MAX_SAVED_LOCATION_COUNT = 20;
export const MAX_LOCATION_NAME_LENGTH = 60;
export const CURRENT_LOCATION_ID = 'current';

export interface NamedLocation extends Coordinates {
  name: string;
  /** For example "Troms, Norway". */
  region: string;
  /** Set when the nearest town is too far away to stand for the position. */
  distantTown: {name: string; distanceKm: number} | null;
  /** An IANA name, or a fixed offset such as `-07:00`. */
  timeZone: string;
}

export interface SavedLocation extends NamedLocation {
  id: string;
  /** True for the one entry that follows the device's position. It does not count towards the maximum. */
  isCurrent: boolean;
  createdAt: number;
}

/** Returns the location that screens show and alerts watch. It is the first one when `selectedId` no longer exists. */
export function findSelectedLocation(locations: SavedLocation[], selectedId: string | null): SavedLocation | null {
  return locations.find(location => location.id === selectedId) ?? locations[0] ?? null;
}
