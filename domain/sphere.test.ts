import fc from 'fast-check';

import {
  computeAngularDistance,
  computeBearing,
  computeDestination,
  computeDistanceKm,
  normalizeSignedAngle,
} from 'domain/sphere';
import {EDINBURGH, HELSINKI} from 'tests/coordinates';

it('measures the distance between two cities', () => {
  expect(computeDistanceKm(EDINBURGH, HELSINKI)).toBeCloseTo(1707, -1);
});

it('wraps a destination across the antimeridian', () => {
  expect(computeDestination({lat: 0, lon: 178}, 90, 5).lon).toBeCloseTo(-177);
});

it('recovers the bearing and distance of any destination', () => {
  const origins = fc.record({lat: fc.integer({min: -89, max: 89}), lon: fc.integer({min: -180, max: 180})});
  const property = fc.property(origins, fc.nat(359), fc.integer({min: 1, max: 170}), (origin, bearing, distance) => {
    const destination = computeDestination(origin, bearing, distance);

    expect(computeAngularDistance(origin, destination)).toBeCloseTo(distance);
    expect(normalizeSignedAngle(computeBearing(origin, destination) - bearing)).toBeCloseTo(0);
  });
  fc.assert(property, {seed: 1});
});
