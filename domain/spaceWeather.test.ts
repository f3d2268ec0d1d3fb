import {computeSpaceWeather} from 'domain/spaceWeather';
import {HOUR_MS, MINUTE_MS} from 'utils/duration';

const TIME = Date.parse('2026-10-10T18:10Z');

function getPastTime(ageMinutes) {
  return TIME - ageMinutes * MINUTE_MS;
}

function createDownload(value, ageMinutes = 0) {
  return {value, fetchedAt: getPastTime(ageMinutes)};
}

function createWindSample(ageMinutes, changes = {}) {
  return {time: getPastTime(ageMinutes), speed: 400, density: 5, by: 0, bz: -5, ...changes};
}

const KP = createDownload([{time: Date.parse('2026-10-10T15:00Z'), kp: 6}]);

describe('liveKp', () => {
  it('is the maximum of the last hour across a three-hourly reset', () => {
    const minuteKp = createDownload([
      {time: getPastTime(70), kp: 8},
      {time: getPastTime(11), kp: 7.33},
      {time: getPastTime(4), kp: 0},
    ]);

    expect(computeSpaceWeather({minuteKp, kp: KP}, TIME).liveKp.value).toBe(7.33);
  });

  it('is the estimate when the 1-minute feed is stale', () => {
    const minuteKp = createDownload([{time: getPastTime(16), kp: 8}]);
    const solarWind = createDownload([createWindSample(5)]);

    expect(computeSpaceWeather({minuteKp, solarWind, kp: KP}, TIME).liveKp.value).toBeCloseTo(3.9);
  });

  it('is the 3-hourly Kp when the solar wind is stale too', () => {
    expect(computeSpaceWeather({solarWind: createDownload([createWindSample(16)]), kp: KP}, TIME).liveKp.value).toBe(6);
  });

  it('is null when every source is stale', () => {
    expect(computeSpaceWeather({kp: KP}, TIME + 16 * MINUTE_MS).liveKp).toBeNull();
  });

  it('is null when the data lies in the future of the device clock', () => {
    expect(computeSpaceWeather({minuteKp: createDownload([{time: TIME, kp: 8}])}, TIME - HOUR_MS).liveKp).toBeNull();
  });
});

describe('3-hourly Kp', () => {
  it('counts its age from the download', () => {
    expect(computeSpaceWeather({kp: KP}, TIME).kp).toEqual({value: 6, updatedAt: TIME, isStale: false});
  });

  it('is missing when later intervals show that the clock was set back', () => {
    const kp = createDownload(['15', '18', '21'].map(hour => ({time: Date.parse(`2026-10-10T${hour}:00Z`), kp: 6})));

    expect(computeSpaceWeather({kp}, TIME).kp).toBeNull();
  });

  it('is stale when the newest interval started over 6.5 hours ago', () => {
    const kp = createDownload([{time: Date.parse('2026-10-10T09:00Z'), kp: 6}]);

    expect(computeSpaceWeather({kp}, TIME).kp.isStale).toBe(true);
  });
});

it('takes each solar wind reading from its own newest valid sample', () => {
  const solarWind = createDownload([createWindSample(20), createWindSample(5, {speed: null})]);

  expect(computeSpaceWeather({solarWind}, TIME)).toMatchObject({
    windSpeed: {value: 400, isStale: true},
    bz: {isStale: false},
  });
});

it.each([
  [30, true],
  [31, false],
])('a grid that is %d minutes old is usable: %s', (ageMinutes, expected) => {
  const oval = createDownload({observedAt: getPastTime(ageMinutes), cells: new Uint8Array()});

  expect(computeSpaceWeather({oval}, TIME).grid !== null).toBe(expected);
});

it('discards a forecast that has expired', () => {
  const kpForecast = createDownload([{time: getPastTime(181), kp: 5, observed: false}]);

  expect(computeSpaceWeather({kpForecast}, TIME).kpForecast).toBeNull();
});
