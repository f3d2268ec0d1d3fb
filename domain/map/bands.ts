/** The band geometry that both maps, Planning and the oval widget draw. */
import {contours} from 'd3-contour';

import {getColumnCount, type ProbabilityField, sampleGridField, sampleModelField} from 'domain/map/probabilityField';
import type {Hemisphere, Point, Ring} from 'domain/map/projection';
import {simplifyRing, smoothRing} from 'domain/map/rings';
import type {OvalGrid} from 'domain/oval';

/** The lowest probability of each band, in ascending order. */
export const BAND_THRESHOLDS = [5, 10, 25, 50, 75];

/** In lattice steps. Marching squares leaves pairs of nearly equal points, which would show as corners. */
const MIN_POINT_SPACING = 0.6;

/** The area where the probability is at least `minProbability`. It contains every higher band. */
export interface Band {
  minProbability: number;
  /** In the polar plane. Each polygon is its exterior ring followed by its holes. */
  polygons: Ring[][];
}

export interface OvalBands {
  hemisphere: Hemisphere;
  /** One per entry of BAND_THRESHOLDS, in drawing order. */
  bands: Band[];
}

function hasArea(ring: Ring): boolean {
  return ring.length >= 3;
}

function traceBands(field: ProbabilityField): Band[] {
  const {radius, step, values} = field;
  const columnCount = getColumnCount(field);
  const generator = contours().size([columnCount, columnCount]);
  // The probability falls off exponentially. Interpolating its logarithm keeps the lattice from showing as ripples.
  const logValues = values.map(Math.log1p);

  /** d3-contour puts the value of node 0 at position 0.5. */
  function convertToPoint(position: number[]): Point {
    return [(position[0] - 0.5) * step - radius, (position[1] - 0.5) * step - radius];
  }

  function convertToRing(positions: number[][]): Ring {
    return smoothRing(simplifyRing(positions.slice(1).map(convertToPoint), MIN_POINT_SPACING * step));
  }

  return BAND_THRESHOLDS.map(minProbability => {
    const {coordinates} = generator.contour(logValues, Math.log1p(minProbability));
    const polygons = coordinates.map(rings => rings.map(convertToRing)).filter(([exterior]) => hasArea(exterior));
    return {minProbability, polygons: polygons.map(rings => rings.filter(hasArea))};
  });
}

export function computeGridBands(grid: OvalGrid, hemisphere: Hemisphere): OvalBands {
  return {hemisphere, bands: traceBands(sampleGridField(grid, hemisphere))};
}

export function computeModelBands(kp: number, time: number, hemisphere: Hemisphere): OvalBands {
  return {hemisphere, bands: traceBands(sampleModelField(kp, time, hemisphere))};
}
