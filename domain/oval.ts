import {computeCorrectedCoordinates, computeMagneticLocalTime, type CorrectedCoordinates} from 'domain/geomagnetic';
import {type Coordinates, normalizeBearing} from 'domain/sphere';

export const GRID_COLUMN_COUNT = 360;
export const GRID_ROW_COUNT = 181;
export const GRID_CELL_COUNT = GRID_COLUMN_COUNT * GRID_ROW_COUNT;
export const MAX_PROBABILITY = 100;

const RADIANS_PER_HOUR = Math.PI / 12;

/** Fitted to 31 NOAA grids, and extrapolated above Kp 5.6. */
const OVAL_MODEL = {
  centerLat: 71.9,
  centerShiftPerKp: 0.63,
  centerAmplitude: 4.4,
  lowestCenterHour: 23.3,
  brightestHour: 22.3,
  basePeak: 10,
  peakPerSquaredKp: 2.8,
  daysideShare: 0.3,
  widthLat: 4.2,
};

/** NOAA's aurora probabilities, one byte per cell of 1° × 1°, addressed by `getCellIndex`. */
export interface OvalGrid {
  observedAt: number;
  cells: Uint8Array;
}

export interface OvalCell extends CorrectedCoordinates {
  index: number;
}

/** Returns the aurora probability of `cell`, from 0 to 100. */
export type OvalSampler = (cell: OvalCell) => number;

/** `lat` and `lon` are whole degrees. */
export function getCellIndex(lat: number, lon: number): number {
  return normalizeBearing(lon) * GRID_ROW_COUNT + lat + 90;
}

export function findNearestCell(coordinates: Coordinates): OvalCell {
  const lat = Math.round(coordinates.lat);
  const lon = Math.round(coordinates.lon);
  const {correctedLat, correctedLon} = computeCorrectedCoordinates({lat, lon});
  return {index: getCellIndex(lat, lon), correctedLat, correctedLon};
}

export function computeModelProbability(kp: number, correctedLat: number, magneticLocalTime: number): number {
  const center =
    OVAL_MODEL.centerLat -
    OVAL_MODEL.centerShiftPerKp * kp -
    OVAL_MODEL.centerAmplitude * Math.cos(RADIANS_PER_HOUR * (magneticLocalTime - OVAL_MODEL.lowestCenterHour));
  const nightFactor = ((1 + Math.cos(RADIANS_PER_HOUR * (magneticLocalTime - OVAL_MODEL.brightestHour))) / 2) ** 2;
  const peak =
    (OVAL_MODEL.basePeak + OVAL_MODEL.peakPerSquaredKp * kp ** 2) *
    (OVAL_MODEL.daysideShare + (1 - OVAL_MODEL.daysideShare) * nightFactor);
  const probability = peak * Math.exp(-((Math.abs(correctedLat) - center) ** 2) / (2 * OVAL_MODEL.widthLat ** 2));
  return Math.min(MAX_PROBABILITY, probability);
}

export function createGridSampler(grid: OvalGrid): OvalSampler {
  return cell => grid.cells[cell.index];
}

export function createModelSampler(kp: number, sunMagLon: number): OvalSampler {
  return cell => computeModelProbability(kp, cell.correctedLat, computeMagneticLocalTime(cell.correctedLon, sunMagLon));
}
