/** Samples the oval on a square lattice in the polar plane, where neither the pole nor the antimeridian is an edge. */
import {blur2, cross, range} from 'd3-array';

import {
  computeCorrectedCoordinates,
  computeMagneticLocalTime,
  computeSunMagLon,
  type CorrectedCoordinates,
} from 'domain/geomagnetic';
import {type Hemisphere, unprojectPoint} from 'domain/map/projection';
import {computeModelProbability, getCellIndex, type OvalGrid} from 'domain/oval';
import type {Coordinates} from 'domain/sphere';
import {memoizeByKey} from 'utils/memoizeByKey';

/** Nodes are `step` degrees apart, in rows from the top left. Those at `radius` or more from the pole hold 0. */
interface Lattice {
  radius: number;
  step: number;
}

export interface ProbabilityField extends Lattice {
  values: number[];
}

interface LatticeNode extends Coordinates {
  index: number;
}

/** At Kp 9 the faintest modeled band ends up to 53° from the pole. */
const MODEL_LATTICE: Lattice = {radius: 56, step: 2};
const GRID_LATTICE: Lattice = {radius: 62, step: 1};
/** Equals a Gaussian blur of 1°, which removes the steps between the grid's integer values. */
const GRID_BLUR_RADIUS = 0.25;

export function getColumnCount({radius, step}: Lattice): number {
  return (2 * radius) / step + 1;
}

function listNodes({radius, step}: Lattice, hemisphere: Hemisphere): LatticeNode[] {
  const offsets = range(-radius, radius + step, step);
  return cross(offsets, offsets, (y, x) => unprojectPoint([x, y], hemisphere))
    .map(({lat, lon}, index) => ({lat, lon, index}))
    .filter(({lat}) => 90 - Math.abs(lat) < radius);
}

function createEmptyField(lattice: Lattice): ProbabilityField {
  return {...lattice, values: new Array<number>(getColumnCount(lattice) ** 2).fill(0)};
}

const getGridNodes = memoizeByKey((hemisphere: Hemisphere) => listNodes(GRID_LATTICE, hemisphere));

const getModelNodes = memoizeByKey((hemisphere: Hemisphere): (CorrectedCoordinates & {index: number})[] =>
  listNodes(MODEL_LATTICE, hemisphere).map(node => ({index: node.index, ...computeCorrectedCoordinates(node)})),
);

export function sampleModelField(kp: number, time: number, hemisphere: Hemisphere): ProbabilityField {
  const sunMagLon = computeSunMagLon(time);
  const field = createEmptyField(MODEL_LATTICE);
  for (const {index, correctedLat, correctedLon} of getModelNodes(hemisphere)) {
    field.values[index] = computeModelProbability(kp, correctedLat, computeMagneticLocalTime(correctedLon, sunMagLon));
  }
  return field;
}

function interpolateGrid({cells}: OvalGrid, {lat, lon}: Coordinates): number {
  const southLat = Math.min(Math.floor(lat), 89);
  const westLon = Math.floor(lon);
  const westIndex = getCellIndex(southLat, westLon);
  const eastIndex = getCellIndex(southLat, westLon + 1);
  const westValue = cells[westIndex] + (cells[westIndex + 1] - cells[westIndex]) * (lat - southLat);
  const eastValue = cells[eastIndex] + (cells[eastIndex + 1] - cells[eastIndex]) * (lat - southLat);
  return westValue + (eastValue - westValue) * (lon - westLon);
}

export function sampleGridField(grid: OvalGrid, hemisphere: Hemisphere): ProbabilityField {
  const field = createEmptyField(GRID_LATTICE);
  for (const node of getGridNodes(hemisphere)) {
    field.values[node.index] = interpolateGrid(grid, node);
  }
  blur2({data: field.values, width: getColumnCount(field)}, GRID_BLUR_RADIUS);
  return field;
}
