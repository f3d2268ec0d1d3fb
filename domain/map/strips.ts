/**
 * Cuts shapes into polygons that Apple Maps and Google Maps draw alike: at most 60° wide, on one side of the
 * antimeridian, within the latitudes of the Mercator projection and without holes.
 */
import {extent, pairs, range, sort} from 'd3-array';
import {geoClipRectangle, geoEquirectangular} from 'd3-geo';
import type {Polygon, Position} from 'geojson';

import type {Band} from 'domain/map/bands';
import {createDaySide} from 'domain/map/geography';
import {type Hemisphere, type Point, unprojectPoint} from 'domain/map/projection';
import {projectRings, subdivideRing} from 'domain/map/rings';
import {RADIANS_PER_DEGREE} from 'domain/sphere';

const MAX_STRIP_WIDTH = 60;
const MAX_MERCATOR_LAT = 85;

export type Strip = {latitude: number; longitude: number}[];

/** Maps a position to x = longitude and y = -latitude, and cuts polygons at the antimeridian. */
const FLAT_PROJECTION = geoEquirectangular()
  .scale(1 / RADIANS_PER_DEGREE)
  .translate([0, 0])
  .precision(0);

function createPolygon(rings: Position[][]): Polygon {
  return {type: 'Polygon', coordinates: rings.map(ring => [...ring, ring[0]])};
}

function computeMiddleLon(ring: Position[]): number {
  const [westLon = 0, eastLon = 0] = extent(ring, position => position[0]);
  return (westLon + eastLon) / 2;
}

function cutIntoStrips(polygon: Polygon): Strip[] {
  // A cut through a hole turns it into a concavity of the two adjacent strips.
  const holeLons = polygon.coordinates.slice(1).map(computeMiddleLon);
  const cutLons = sort(new Set([...range(-180 + MAX_STRIP_WIDTH, 180, MAX_STRIP_WIDTH), ...holeLons]));
  const flatPolygon = createPolygon(projectRings(polygon, FLAT_PROJECTION));
  // The outer limits lie beyond ±180°, because clipping along an existing edge is numerically unstable.
  return pairs([-181, ...cutLons, 181]).flatMap(([westLon, eastLon]) => {
    const clip = {stream: geoClipRectangle(westLon, -MAX_MERCATOR_LAT, eastLon, MAX_MERCATOR_LAT)};
    return projectRings(flatPolygon, clip).map(ring => ring.map(point => ({latitude: -point[1], longitude: point[0]})));
  });
}

export function createBandStrips(band: Band, hemisphere: Hemisphere): Strip[] {
  function convertToPosition(point: Point): Position {
    const {lat, lon} = unprojectPoint(point, hemisphere);
    return [lon, lat];
  }
  // d3-contour and d3-geo wind their rings in opposite directions.
  return band.polygons.flatMap(rings =>
    cutIntoStrips(createPolygon(rings.map(ring => subdivideRing(ring).map(convertToPosition).reverse()))),
  );
}

export function createDaySideStrips(time: number): Strip[] {
  return createDaySide(time).flatMap(cutIntoStrips);
}
