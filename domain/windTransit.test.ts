import {range} from 'd3-array';

import {computeWindTransit} from 'domain/windTransit';
import {MINUTE_MS} from 'utils/duration';

const TIME = Date.parse('2026-10-06T05:00Z');

/** `getBz` takes the age of a sample in minutes. The speed was measured 5 minutes ago. */
function computeTestTransit(speed, getBz = _ageMinutes => -8) {
  const bzSamples = range(120, -1, -1)
    .map(ageMinutes => ({time: TIME - ageMinutes * MINUTE_MS, value: getBz(ageMinutes)}))
    .filter(sample => sample.value !== null);
  return computeWindTransit({value: speed, updatedAt: TIME - 5 * MINUTE_MS, isStale: false}, bzSamples, TIME);
}

it('counts 1.5 million km / speed from the time of the measurement', () => {
  expect(computeTestTransit(500)).toMatchObject({travelMinutes: 50, arrivalAt: TIME + 45 * MINUTE_MS});
});

it.each([0, -400])('is null at speed %d', speed => {
  expect(computeTestTransit(speed)).toBeNull();
});

it('is null without a speed', () => {
  expect(computeWindTransit(null, [], TIME)).toBeNull();
});

it('orders the segments from the newest wind to the wind that is about to arrive', () => {
  const {segments} = computeTestTransit(500, ageMinutes => ageMinutes);

  expect([segments[0].bz, segments.at(-1).bz]).toEqual([0.5, 49]);
});

it('gives a segment the time at which its wind reaches Earth', () => {
  const {segments} = computeTestTransit(500, ageMinutes => (ageMinutes === 31 ? -8 : null));

  const [segment] = segments.filter(({bz}) => bz !== null);

  expect(Math.round((segment.arrivalAt - TIME) / MINUTE_MS)).toBe(19);
});

it.each([250, 612, 900, 2000])('has no empty segment at %d km/s when no sample is missing', speed => {
  expect(computeTestTransit(speed).segments.map(({bz}) => bz)).not.toContain(null);
});
