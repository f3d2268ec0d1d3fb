import {computeEstimatedKp, computeLocalK, computeWindDrivers, computeWindKp} from 'domain/activity';
import {computeSunMagLon} from 'domain/geomagnetic';
import {HOUR_MS} from 'utils/duration';

const TIME = Date.parse('2026-10-10T22:00Z');
const SAMPLE = {time: TIME, speed: 400, density: 5, by: 0, bz: -5};

it('computes the reference windKp', () => {
  expect(computeWindKp(computeWindDrivers([SAMPLE]), TIME)).toBeCloseTo(3.0);
});

it('weights the previous hour by 0.65', () => {
  const earlierSample = {...SAMPLE, time: TIME - 1.5 * HOUR_MS, bz: 5};
  const earlierKp = computeWindKp(computeWindDrivers([earlierSample]), TIME);

  expect(computeWindKp(computeWindDrivers([earlierSample, SAMPLE]), TIME)).toBeCloseTo((3 + 0.65 * earlierKp) / 1.65);
});

it('has no windKp without a sample in the last four hours', () => {
  expect(computeWindKp(computeWindDrivers([SAMPLE]), TIME + 4 * HOUR_MS)).toBeNull();
});

it('limits windKp to 9', () => {
  expect(computeWindKp(computeWindDrivers([{...SAMPLE, speed: 900, bz: -40}]), TIME)).toBe(9);
});

it('blends windKp and the 3-hourly Kp', () => {
  expect(computeEstimatedKp(computeWindDrivers([SAMPLE]), 6, TIME)).toBeCloseTo(3.9);
});

it('raises localK by 0.8 at magnetic midnight in the auroral zone', () => {
  expect(computeLocalK(3, {correctedLat: -66, correctedLon: computeSunMagLon(TIME) + 180}, TIME)).toBeCloseTo(3.8);
});
