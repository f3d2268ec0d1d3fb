import fc from 'fast-check';

import {
  computeNorthUpRotation,
  createPolarProjection,
  HEMISPHERES,
  projectCoordinates,
  rotatePoint,
  unprojectPoint,
} from 'domain/map/projection';
import {computeAngularDistance} from 'domain/sphere';

const coordinatesArbitrary = fc.record({lat: fc.integer({min: -89, max: 89}), lon: fc.integer({min: -180, max: 180})});

describe.each(HEMISPHERES)('the %s polar plane', hemisphere => {
  it('unprojects a point to the coordinates that it came from', () => {
    const property = fc.property(coordinatesArbitrary, coordinates => {
      const result = unprojectPoint(projectCoordinates(coordinates, hemisphere), hemisphere);
      expect(computeAngularDistance(coordinates, result)).toBeCloseTo(0);
    });
    fc.assert(property, {seed: 1});
  });

  it('agrees with the d3 projection that draws the coastlines', () => {
    const projection = createPolarProjection(hemisphere, 140);
    const property = fc.property(coordinatesArbitrary, ({lat, lon}) => {
      const [x, y] = projectCoordinates({lat, lon}, hemisphere);
      expect(projection([lon, lat])).toEqual([expect.closeTo(x), expect.closeTo(y)]);
    });
    fc.assert(property, {seed: 1});
  });
});

it.each([
  {hemisphere: 'north', lat: 50, expectedY: 40},
  {hemisphere: 'south', lat: -50, expectedY: -40},
])('rotates the $hemisphere plane so that north is up at the pin', ({hemisphere, lat, expectedY}) => {
  const point = rotatePoint(projectCoordinates({lat, lon: 147}, hemisphere), computeNorthUpRotation(147, hemisphere));

  expect(point).toEqual([expect.closeTo(0), expect.closeTo(expectedY)]);
});
