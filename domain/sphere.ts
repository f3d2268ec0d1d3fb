/** Spherical geometry. Every angle and distance is in degrees. */

export interface Coordinates {
  lat: number;
  lon: number;
}

export type Vector = [x: number, y: number, z: number];

export const EARTH_RADIUS_KM = 6371.2;
export const RADIANS_PER_DEGREE = Math.PI / 180;
export const DEGREES_PER_HOUR = 15;
export const KM_PER_DEGREE = EARTH_RADIUS_KM * RADIANS_PER_DEGREE;

export function computeSine(degrees: number): number {
  return Math.sin(degrees * RADIANS_PER_DEGREE);
}

export function computeCosine(degrees: number): number {
  return Math.cos(degrees * RADIANS_PER_DEGREE);
}

export function computeArctangent(y: number, x: number): number {
  return Math.atan2(y, x) / RADIANS_PER_DEGREE;
}

/** Returns the equivalent angle in [0, 360). */
export function normalizeBearing(degrees: number): number {
  return ((degrees % 360) + 360) % 360;
}

/** Returns the equivalent angle in [-180, 180). */
export function normalizeSignedAngle(degrees: number): number {
  return normalizeBearing(degrees + 180) - 180;
}

export function convertToVector({lat, lon}: Coordinates): Vector {
  const cosLat = computeCosine(lat);
  return [cosLat * computeCosine(lon), cosLat * computeSine(lon), computeSine(lat)];
}

/** The vector can have any length above 0. */
export function convertToCoordinates([x, y, z]: Vector): Coordinates {
  return {lat: computeArctangent(z, Math.hypot(x, y)), lon: computeArctangent(y, x)};
}

/** Returns the unit vector of `target` as north, east and up components at `origin`. */
function convertToLocalVector(origin: Coordinates, target: Coordinates): Vector {
  const [x, east, z] = convertToVector({lat: target.lat, lon: target.lon - origin.lon});
  const sinLat = computeSine(origin.lat);
  const cosLat = computeCosine(origin.lat);
  return [cosLat * z - sinLat * x, east, sinLat * z + cosLat * x];
}

export function computeAngularDistance(origin: Coordinates, target: Coordinates): number {
  return 90 - convertToCoordinates(convertToLocalVector(origin, target)).lat;
}

export function computeDistanceKm(origin: Coordinates, target: Coordinates): number {
  return computeAngularDistance(origin, target) * KM_PER_DEGREE;
}

/** Returns the initial great-circle bearing, clockwise from true north. */
export function computeBearing(origin: Coordinates, target: Coordinates): number {
  return normalizeBearing(convertToCoordinates(convertToLocalVector(origin, target)).lon);
}

export function computeDestination(origin: Coordinates, bearing: number, distance: number): Coordinates {
  const [north, east, up] = convertToVector({lat: 90 - distance, lon: bearing});
  const sinLat = computeSine(origin.lat);
  const cosLat = computeCosine(origin.lat);
  const {lat, lon} = convertToCoordinates([cosLat * up - sinLat * north, east, sinLat * up + cosLat * north]);
  return {lat, lon: normalizeSignedAngle(origin.lon + lon)};
}
