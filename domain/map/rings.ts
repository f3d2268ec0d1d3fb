import {geoPath, type GeoPermissibleObjects, type GeoStreamWrapper} from 'd3-geo';

import type {Point, Ring} from 'domain/map/projection';

/** Returns the rings of the polygons in `shape`, after `projection` has projected and clipped them. */
export function projectRings(shape: GeoPermissibleObjects, projection: GeoStreamWrapper): Ring[] {
  const rings: Ring[] = [];
  const drawShape = geoPath(projection, {
    moveTo: (x, y) => rings.push([[x, y]]),
    lineTo: (x, y) => rings[rings.length - 1].push([x, y]),
    beginPath: () => undefined,
    closePath: () => undefined,
    arc: () => undefined,
  });
  drawShape(shape);
  return rings;
}

/** Drops each point that is nearer than `pointSpacing` to the last point kept. */
export function simplifyRing(ring: Ring, pointSpacing: number): Ring {
  const keptPoints = [ring[0]];
  for (const point of ring) {
    const lastPoint = keptPoints[keptPoints.length - 1];
    if (Math.hypot(point[0] - lastPoint[0], point[1] - lastPoint[1]) >= pointSpacing) {
      keptPoints.push(point);
    }
  }
  return keptPoints;
}

/** Moves each point halfway to the midpoint of its two neighbors. */
export function smoothRing(ring: Ring): Ring {
  return ring.map((point, index) => {
    const previous = ring[(index + ring.length - 1) % ring.length];
    const next = ring[(index + 1) % ring.length];
    return [(previous[0] + 2 * point[0] + next[0]) / 4, (previous[1] + 2 * point[1] + next[1]) / 4];
  });
}

/** Doubles the points with one step of Chaikin's algorithm, for a renderer that draws only straight edges. */
export function subdivideRing(ring: Ring): Ring {
  return ring.flatMap((point, index): Point[] => {
    const next = ring[(index + 1) % ring.length];
    return [
      [0.75 * point[0] + 0.25 * next[0], 0.75 * point[1] + 0.25 * next[1]],
      [0.25 * point[0] + 0.75 * next[0], 0.25 * point[1] + 0.75 * next[1]],
    ];
  });
}
