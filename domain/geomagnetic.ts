import table from 'assets/data/geomagneticTable.json';
import {computeMagLon} from 'domain/dipole';
import {computeSubsolarPoint} from 'domain/sky';
import {
  convertToCoordinates,
  convertToVector,
  type Coordinates,
  DEGREES_PER_HOUR,
  normalizeBearing,
  type Vector,
} from 'domain/sphere';

export interface CorrectedCoordinates {
  correctedLat: number;
  correctedLon: number;
}

let nodeVectors: Vector[][] | undefined;

/** Rows ascend from latitude -90, and columns from longitude 0. */
function getNodeVectors(): Vector[][] {
  nodeVectors ??= table.nodes.map(row => row.map(([lat, lon]) => convertToVector({lat, lon})));
  return nodeVectors;
}

function interpolateVectors(first: Vector, second: Vector, fraction: number): Vector {
  return [
    first[0] + (second[0] - first[0]) * fraction,
    first[1] + (second[1] - first[1]) * fraction,
    first[2] + (second[2] - first[2]) * fraction,
  ];
}

/** Interpolates the table's nodes as unit vectors, so that the poles and the antimeridian need no special case. */
export function computeCorrectedCoordinates({lat, lon}: Coordinates): CorrectedCoordinates {
  const rows = getNodeVectors();
  const row = (lat + 90) / table.latStep;
  const column = normalizeBearing(lon) / table.lonStep;
  const rowIndex = Math.min(Math.floor(row), rows.length - 2);
  const westIndex = Math.floor(column);
  const eastIndex = (westIndex + 1) % rows[0].length;

  const south = interpolateVectors(rows[rowIndex][westIndex], rows[rowIndex][eastIndex], column - westIndex);
  const north = interpolateVectors(rows[rowIndex + 1][westIndex], rows[rowIndex + 1][eastIndex], column - westIndex);
  const corrected = convertToCoordinates(interpolateVectors(south, north, row - rowIndex));
  return {correctedLat: corrected.lat, correctedLon: corrected.lon};
}

export function computeSunMagLon(time: number): number {
  return computeMagLon(computeSubsolarPoint(time));
}

/** Returns hours in [0, 24), where 0 is magnetic midnight. */
export function computeMagneticLocalTime(correctedLon: number, sunMagLon: number): number {
  return normalizeBearing(180 + correctedLon - sunMagLon) / DEGREES_PER_HOUR;
}
