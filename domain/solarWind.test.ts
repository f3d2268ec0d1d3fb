import {
  computeArrivalMinutes,
  computeNewell,
  computePressure,
  countMinutesBelow,
  mergeSolarWind,
} from 'domain/solarWind';
import {HOUR_MS, MINUTE_MS} from 'utils/duration';

const SAMPLE = {time: 0, speed: 400, density: 5, by: 0, bz: -5};

function createBzSamples(minutes, value) {
  return minutes.map(minute => ({time: minute * MINUTE_MS, value}));
}

it('computes the reference Newell coupling', () => {
  expect(computeNewell(SAMPLE)).toBeCloseTo(8618, 0);
});

it('has no Newell coupling without By', () => {
  expect(computeNewell({...SAMPLE, by: null})).toBeNull();
});

it('computes the dynamic pressure', () => {
  expect(computePressure(SAMPLE)).toBeCloseTo(1.338);
});

it.each([
  [500, 50],
  [0, null],
  [null, null],
])('at speed %s the wind arrives after %s minutes', (speed, expectedMinutes) => {
  expect(computeArrivalMinutes(speed)).toBe(expectedMinutes);
});

describe('mergeSolarWind', () => {
  it('keeps a stored value when the new one is missing', () => {
    expect(mergeSolarWind([SAMPLE], [{...SAMPLE, speed: null, bz: -7}])).toEqual([{...SAMPLE, bz: -7}]);
  });

  it('keeps six hours', () => {
    const stored = [0, 1].map(hour => ({...SAMPLE, time: hour * HOUR_MS}));

    const merged = mergeSolarWind(stored, [{...SAMPLE, time: 6.5 * HOUR_MS}]);

    expect(merged.map(sample => sample.time / HOUR_MS)).toEqual([1, 6.5]);
  });
});

describe('countMinutesBelow', () => {
  it('carries the count across 5 missing minutes', () => {
    expect(countMinutesBelow(createBzSamples([0, 6], -8), -5).at(-1).value).toBe(7);
  });

  it('restarts the count after a longer gap', () => {
    expect(countMinutesBelow(createBzSamples([0, 7], -8), -5).at(-1).value).toBe(1);
  });
});
