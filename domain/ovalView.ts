/** The intensity and elevation of the oval by direction, from one point on the ground. */
import {least, maxIndex, range, sum} from 'd3-array';

import {findNearestCell, type OvalCell, type OvalSampler} from 'domain/oval';
import {
  computeArctangent,
  computeCosine,
  computeDestination,
  computeSine,
  type Coordinates,
  EARTH_RADIUS_KM,
  normalizeSignedAngle,
} from 'domain/sphere';

export const SECTOR_COUNT = 16;
export const SECTOR_WIDTH = 360 / SECTOR_COUNT;
/** The great-circle distance, in degrees, beyond which aurora is too low to see. */
export const VIEW_RANGE = 9;

const AURORA_ALTITUDE_KM = 150;
/** Indexed by distance in whole degrees. */
const DISTANCE_WEIGHTS = range(VIEW_RANGE + 1).map(distance => VIEW_RANGE - distance);
const DISTANCE_WEIGHT_SUM = sum(DISTANCE_WEIGHTS);

/** The cells along the center line of each sector, indexed by sector and then by distance in degrees. */
export type SectorCells = OvalCell[][];

export function findSectorCells(coordinates: Coordinates): SectorCells {
  const ownCell = findNearestCell(coordinates);
  return range(SECTOR_COUNT).map(sectorIndex => [
    ownCell,
    ...range(1, VIEW_RANGE + 1).map(distance =>
      findNearestCell(computeDestination(coordinates, sectorIndex * SECTOR_WIDTH, distance)),
    ),
  ]);
}

/** Returns each sector's mean probability, with a weight that falls linearly to 0 at VIEW_RANGE. */
export function computeSectorIntensity(sectorCells: SectorCells, sampleOval: OvalSampler): number[] {
  return sectorCells.map(cells => {
    let weightedSum = 0;
    for (let distance = 0; distance < VIEW_RANGE; distance++) {
      weightedSum += DISTANCE_WEIGHTS[distance] * sampleOval(cells[distance]);
    }
    return weightedSum / DISTANCE_WEIGHT_SUM;
  });
}

/** Of several equally bright sectors, returns the index of the one nearest to `poleBearing`. */
export function findBrightestSector(sectorIntensity: number[], poleBearing: number): number {
  const maxIntensity = Math.max(...sectorIntensity);
  const brightestIndexes = range(SECTOR_COUNT).filter(index => sectorIntensity[index] === maxIntensity);
  return least(brightestIndexes, index => Math.abs(normalizeSignedAngle(index * SECTOR_WIDTH - poleBearing))) ?? 0;
}

/** Returns the angle above the horizon of aurora at a great-circle `distance` in degrees. */
function computeElevationAt(distance: number): number {
  const radiusKm = EARTH_RADIUS_KM + AURORA_ALTITUDE_KM;
  return computeArctangent(radiusKm * computeCosine(distance) - EARTH_RADIUS_KM, radiusKm * computeSine(distance));
}

/** Returns the elevation of the largest weighted sample in one sector, at `minDistance` or beyond. */
export function computeSectorElevation(cells: OvalCell[], sampleOval: OvalSampler, minDistance: number): number {
  const weightedSamples = cells.map((cell, distance) => DISTANCE_WEIGHTS[distance] * sampleOval(cell));
  return computeElevationAt(minDistance + maxIndex(weightedSamples.slice(minDistance)));
}
