/** The band geometry that both maps, Planning and the oval widget draw. */
import {bisectRight} from 'd3-array';
import {contours} from 'd3-contour';

import {getColumnCount, type ProbabilityField, sampleGridField, sampleModelField} from 'domain/map/probabilityField';
import type {Hemisphere, Point, Ring} from 'domain/map/projection';
import type {OvalGrid} from 'domain/oval';

/** The lowest probability of each band, in ascending order. */
export const BAND_THRESHOLDS = [5, 10, 25, 50, 75];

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

/** Returns the index of the highest band that contains `probability`, or -1 below the lowest threshold. */
export function findBandIndex(probability: number): number {
  return bisectRight(BAND_THRESHOLDS, probability) - 1;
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

  return BAND_THRESHOLDS.map(minProbability => {
    const {coordinates} = generator.contour(logValues, Math.log1p(minProbability));
    return {minProbability, polygons: coordinates.map(rings => rings.map(ring => ring.slice(1).map(convertToPoint)))};
  });
}

export function computeGridBands(grid: OvalGrid, hemisphere: Hemisphere): OvalBands {
  return {hemisphere, bands: traceBands(sampleGridField(grid, hemisphere))};
}

export function computeModelBands(kp: number, time: number, hemisphere: Hemisphere): OvalBands {
  return {hemisphere, bands: traceBands(sampleModelField(kp, time, hemisphere))};
}
