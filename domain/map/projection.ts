/**
 * The polar plane: an azimuthal equidistant projection with the pole at the origin, 1 unit per degree and y pointing
 * down. Longitude 0 runs down from the north pole and up from the south pole, so north is up along it in both.
 */
import {geoAzimuthalEquidistant, type GeoProjection} from 'd3-geo';

import {computeArctangent, computeCosine, computeSine, type Coordinates, RADIANS_PER_DEGREE} from 'domain/sphere';

export const HEMISPHERES = ['north', 'south'] as const;
export type Hemisphere = (typeof HEMISPHERES)[number];

export type Point = [x: number, y: number];
/** A closed outline. The first point is not repeated at the end. */
export type Ring = Point[];

export const OPPOSITE_HEMISPHERES: Record<Hemisphere, Hemisphere> = {north: 'south', south: 'north'};

const HEMISPHERE_SIGNS: Record<Hemisphere, number> = {north: 1, south: -1};

export function getHemisphere({lat}: Coordinates): Hemisphere {
  return lat >= 0 ? 'north' : 'south';
}

export function projectCoordinates({lat, lon}: Coordinates, hemisphere: Hemisphere): Point {
  const sign = HEMISPHERE_SIGNS[hemisphere];
  const radius = 90 - sign * lat;
  return [radius * computeSine(lon), sign * radius * computeCosine(lon)];
}

export function unprojectPoint([x, y]: Point, hemisphere: Hemisphere): Coordinates {
  const sign = HEMISPHERE_SIGNS[hemisphere];
  return {lat: sign * (90 - Math.hypot(x, y)), lon: computeArctangent(x, sign * y)};
}

/** The same projection for d3-geo, clipped at `clipRadius` degrees from the pole. */
export function createPolarProjection(hemisphere: Hemisphere, clipRadius: number): GeoProjection {
  return geoAzimuthalEquidistant()
    .rotate([0, -90 * HEMISPHERE_SIGNS[hemisphere]])
    .scale(1 / RADIANS_PER_DEGREE)
    .translate([0, 0])
    .clipAngle(clipRadius)
    .precision(0);
}

/** Returns the clockwise rotation of the polar plane that makes north point up at longitude `lon`. */
export function computeNorthUpRotation(lon: number, hemisphere: Hemisphere): number {
  return HEMISPHERE_SIGNS[hemisphere] * lon;
}

/** Rotates clockwise about the pole. */
export function rotatePoint([x, y]: Point, degrees: number): Point {
  const sine = computeSine(degrees);
  const cosine = computeCosine(degrees);
  return [x * cosine - y * sine, x * sine + y * cosine];
}
