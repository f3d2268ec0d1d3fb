import {geoPath, type GeoPermissibleObjects, type GeoStreamWrapper} from 'd3-geo';

import type {Ring} from 'domain/map/projection';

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
