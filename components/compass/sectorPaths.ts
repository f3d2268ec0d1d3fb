import {range} from 'd3-array';
import {arc} from 'd3-shape';

import {SECTOR_COUNT, SECTOR_WIDTH} from 'domain/ovalView';
import {RADIANS_PER_DEGREE} from 'domain/sphere';

const SECTOR_RADIANS = SECTOR_WIDTH * RADIANS_PER_DEGREE;

interface RingShape {
  innerRadius: number;
  outerRadius: number;
  cornerRadius: number;
  /** The gap between two sectors, in radians. */
  padAngle: number;
}

/** Returns the SVG path of each sector of a ring around the origin, clockwise from north. */
export function createSectorPaths({cornerRadius, ...ring}: RingShape): string[] {
  const buildArcPath = arc().cornerRadius(cornerRadius);
  return range(SECTOR_COUNT).map(sectorIndex => {
    const startAngle = (sectorIndex - 0.5) * SECTOR_RADIANS;
    return buildArcPath({...ring, startAngle, endAngle: startAngle + SECTOR_RADIANS}) ?? '';
  });
}
