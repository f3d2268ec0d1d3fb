/** A polar map as plain point lists, small enough to store in a widget's snapshot. */
import type {OvalBands} from 'domain/map/bands';
import {createLand} from 'domain/map/geography';
import {createPolarProjection, type Hemisphere, type Point, type Ring} from 'domain/map/projection';
import {projectRings, simplifyRing} from 'domain/map/rings';
import {memoizeByKey} from 'utils/memoizeByKey';

/** The map is the disc inscribed in a square with this side. Coordinates are integers, with y pointing down. */
export const COARSE_MAP_SIZE = 500;

/** The disc's radius in degrees. */
const MAP_RADIUS = 52;
/** The smallest distances between consecutive points, in degrees. */
const LAND_POINT_SPACING = 1.8;
const BAND_POINT_SPACING = 3;
const MIN_RING_POINT_COUNT = 4;

/** Fill each list of rings as one path, with the even-odd rule. */
interface CoarseMap {
  land: Ring[];
  /** One list of rings per entry of BAND_THRESHOLDS, in drawing order. */
  bands: Ring[][];
}

function scalePoint([x, y]: Point): Point {
  const scale = COARSE_MAP_SIZE / (2 * MAP_RADIUS);
  return [Math.round((x + MAP_RADIUS) * scale), Math.round((y + MAP_RADIUS) * scale)];
}

function coarsenRings(rings: Ring[], pointSpacing: number): Ring[] {
  return rings
    .map(ring => simplifyRing(ring, pointSpacing).map(scalePoint))
    .filter(ring => ring.length >= MIN_RING_POINT_COUNT);
}

const getCoarseLand = memoizeByKey((hemisphere: Hemisphere) =>
  coarsenRings(projectRings(createLand(), createPolarProjection(hemisphere, MAP_RADIUS)), LAND_POINT_SPACING),
);

/** The map is centered on the pole and never rotated, so it reveals nothing about the user but the hemisphere. */
export function createCoarseMap({hemisphere, bands}: OvalBands): CoarseMap {
  return {
    land: getCoarseLand(hemisphere),
    bands: bands.map(band => coarsenRings(band.polygons.flat(), BAND_POINT_SPACING)),
  };
}
