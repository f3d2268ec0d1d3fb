/** SVG path data in the polar plane. It does not depend on the viewport, which is applied as a transform. */
import {geoGraticule, geoPath, type GeoPermissibleObjects} from 'd3-geo';

import type {Band} from 'domain/map/bands';
import {createBorders, createCircle, createDaySide, createLand} from 'domain/map/geography';
import {createPolarProjection, type Hemisphere, type Point, type Ring} from 'domain/map/projection';
import {VIEW_RANGE} from 'domain/ovalView';
import type {Coordinates} from 'domain/sphere';
import {memoizeByKey} from 'utils/memoizeByKey';

/** The polar map ends this many degrees from its pole. */
export const POLAR_MAP_RADIUS = 140;

interface BaseMapPaths {
  land: string;
  borders: string;
  graticule: string;
}

function createShapePath(shape: GeoPermissibleObjects, hemisphere: Hemisphere): string {
  return geoPath(createPolarProjection(hemisphere, POLAR_MAP_RADIUS)).digits(2)(shape) ?? '';
}

export const getBaseMapPaths = memoizeByKey((hemisphere: Hemisphere): BaseMapPaths => ({
  land: createShapePath(createLand(), hemisphere),
  borders: createShapePath(createBorders(), hemisphere),
  graticule: createShapePath(geoGraticule().stepMinor([30, 20])(), hemisphere),
}));

export function createDaySidePaths(time: number, hemisphere: Hemisphere): string[] {
  return createDaySide(time).map(shape => createShapePath(shape, hemisphere));
}

export function createViewRangePath(pin: Coordinates, hemisphere: Hemisphere): string {
  return createShapePath(createCircle(pin, VIEW_RANGE), hemisphere);
}

function formatPoint(x: number, y: number): string {
  return `${Math.round(x * 100) / 100},${Math.round(y * 100) / 100}`;
}

function formatMidpoint(first: Point, second: Point): string {
  return formatPoint((first[0] + second[0]) / 2, (first[1] + second[1]) / 2);
}

/** Joins the midpoints of the edges of `ring` with quadratic curves, so that no corner shows at any zoom. */
function createCurvePath(ring: Ring): string {
  const curves = ring.map(
    (point, index) => `Q${formatPoint(point[0], point[1])} ${formatMidpoint(point, ring[(index + 1) % ring.length])}`,
  );
  return `M${formatMidpoint(ring[ring.length - 1], ring[0])}${curves.join('')}Z`;
}

/** Fill the path with the even-odd rule. It is empty when `band` has no area. */
export function createBandPath(band: Band): string {
  return band.polygons.flat().map(createCurvePath).join('');
}
