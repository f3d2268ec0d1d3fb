import {extent} from 'd3-array';

import {projectCoordinates} from 'domain/map/projection';

function isInsideRing(ring, [x, y]) {
  let isInside = false;
  for (let index = 0; index < ring.length; index++) {
    const start = ring[index];
    const end = ring[(index + 1) % ring.length];
    if (start[1] > y !== end[1] > y && x < start[0] + ((end[0] - start[0]) * (y - start[1])) / (end[1] - start[1])) {
      isInside = !isInside;
    }
  }
  return isInside;
}

/** Applies the even-odd rule, as the polar map does. */
export function isInsideBand(band, hemisphere, coordinates) {
  const point = projectCoordinates(coordinates, hemisphere);
  return band.polygons.flat().filter(ring => isInsideRing(ring, point)).length % 2 === 1;
}

/** Returns a function that counts the strips that cover a position. */
export function createStripCounter(strips) {
  const rings = strips.map(strip => strip.map(({latitude, longitude}) => [longitude, latitude]));
  return ({lat, lon}) => rings.filter(ring => isInsideRing(ring, [lon, lat])).length;
}

/** Returns the span of longitudes. It is near 360 for a strip that crosses the antimeridian. */
export function measureStripWidth(strip) {
  const [westLon, eastLon] = extent(strip, vertex => vertex.longitude);
  return eastLon - westLon;
}
