import {
  advanceHeading,
  computeDeclination,
  computeMagneticHeading,
  computeTurn,
  isFieldStrengthValid,
  isTurnAligned,
} from 'domain/compass/heading';
import {computeCosine, computeSine} from 'domain/sphere';
import {HOBART} from 'tests/coordinates';

/** Converts a vector in the axes of a flat phone to those of a phone whose top edge is raised by `pitch`. */
function applyPitch([x, y, z], pitch) {
  return [x, y * computeCosine(pitch) + z * computeSine(pitch), z * computeCosine(pitch) - y * computeSine(pitch)];
}

it.each([
  [[0, 12, -50], 0],
  [[-12, 0, -50], 90],
  [[0, -12, -50], 180],
  [[12, 0, 50], 270],
])('reads the field %j on a flat phone as heading %d', (field, expectedHeading) => {
  expect(computeMagneticHeading(field, [0, 0, 1])).toBeCloseTo(expectedHeading);
});

it('compensates for a tilted phone', () => {
  expect(computeMagneticHeading(applyPitch([-9, 9, -50], 30), applyPitch([0, 0, 1.1], 30))).toBeCloseTo(45);
});

it.each([
  [[0, 12, -50], true],
  [[0, 0, 0], false],
  [[150, 12, -50], false],
])('reports the strength of the field %j as valid: %s', (field, expected) => {
  expect(isFieldStrengthValid(field)).toBe(expected);
});

it('finds a declination of about 15° east in Hobart', () => {
  expect(Math.abs(computeDeclination(HOBART, Date.UTC(2026, 0)) - 15)).toBeLessThan(1);
});

it('holds the last declination after the magnetic model expires', () => {
  expect(computeDeclination(HOBART, Date.UTC(2035, 0))).toBeCloseTo(computeDeclination(HOBART, Date.UTC(2029, 9)), 1);
});

it.each([
  [359, 3, 363],
  [3, 359, -1],
  [725, 350, 710],
])('advances from %d to heading %d as %d, without a spin at north', (previous, heading, expected) => {
  expect(advanceHeading(previous, heading)).toBe(expected);
});

it('ignores a change of 1°', () => {
  expect(advanceHeading(40, 41)).toBe(40);
});

it.each([
  [326, 0, 35],
  [10, 337.5, -30],
  [-35, 180, -145],
])('turns from heading %d to bearing %d by %d', (heading, bearing, expectedTurn) => {
  expect(computeTurn(heading, bearing)).toBe(expectedTurn);
});

it.each([
  {turn: 5, wasAligned: false, expected: true},
  {turn: -10, wasAligned: false, expected: false},
  {turn: -15, wasAligned: true, expected: true},
  {turn: 20, wasAligned: true, expected: false},
])('reports alignment $expected for turn $turn and wasAligned $wasAligned', ({turn, wasAligned, expected}) => {
  expect(isTurnAligned(turn, wasAligned)).toBe(expected);
});
