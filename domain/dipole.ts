import {computeAngularDistance, computeBearing, type Coordinates, normalizeSignedAngle} from 'domain/sphere';

const NORTH_GEOMAGNETIC_POLE: Coordinates = {lat: 80.7, lon: -72.7};
const SOUTH_GEOMAGNETIC_POLE: Coordinates = {lat: -80.7, lon: 107.3};

/** The dipole latitude. The app displays it, and the Kp table and formula use it. */
export function computeMagLat(coordinates: Coordinates): number {
  return 90 - computeAngularDistance(NORTH_GEOMAGNETIC_POLE, coordinates);
}

/** The dipole longitude. Longitude 0 runs south from the northern geomagnetic pole. */
export function computeMagLon(coordinates: Coordinates): number {
  return normalizeSignedAngle(180 - computeBearing(NORTH_GEOMAGNETIC_POLE, coordinates));
}

/** Returns the bearing to the geomagnetic pole of the hemisphere that contains `coordinates`. */
export function computePoleBearing(coordinates: Coordinates): number {
  const pole = computeMagLat(coordinates) >= 0 ? NORTH_GEOMAGNETIC_POLE : SOUTH_GEOMAGNETIC_POLE;
  return computeBearing(coordinates, pole);
}
