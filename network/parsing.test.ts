import fc from 'fast-check';

import {buildProviderResponse} from 'dev/providers/FakeProviders';
import {SCENARIOS} from 'dev/scenarios';
import {computeConditions} from 'domain/conditions';
import {createObserver} from 'domain/observer';
import {computeOutlook} from 'domain/outlook';
import {parseCloud} from 'network/cloud';
import {parseMagnetometer} from 'network/goes';
import {parseKp} from 'network/kp';
import {parseKpForecast} from 'network/kpForecast';
import {parseMinuteKp} from 'network/minuteKp';
import {parseOvalGrid} from 'network/oval';
import {parseJson, parseUtcTime} from 'network/parsing';
import {parseRtsw} from 'network/rtsw';
import {parseScales} from 'network/scales';
import {parseSolarWind} from 'network/solarWind';

const TIME = Date.parse('2027-01-02T12:00Z');

it.each(['2027-01-02T12:00:00', '2027-01-02T12:00:00Z', '2027-01-02 12:00:00.000', '2027-01-02T12:00'])(
  'reads %s as UTC',
  timestamp => {
    expect(parseUtcTime(timestamp)).toBe(TIME);
  },
);

it('reads bare NaN and Infinity as null', () => {
  expect(parseJson('[NaN,NaN, {"a": -Infinity, "b": "NaN"}]')).toEqual([null, null, {a: null, b: 'NaN'}]);
});

it('ignores trailing NUL bytes', () => {
  expect(parseJson('[1]\0\0')).toEqual([1]);
});

it.each([
  '[{"time_tag": "2027-01-02T12:00:00", "Kp": 5.33}]',
  '[["Kp", "time_tag"], ["5.33", "2027-01-02 12:00:00.000"]]',
])('reads the shape %s', text => {
  expect(parseKp(text)).toEqual([{time: TIME, kp: 5.33}]);
});

it.each([
  null,
  'row',
  {time_tag: 'soon', Kp: 2},
  {time_tag: '2027-01-02T15:00', Kp: ''},
  {time_tag: '2027-01-02T15:00', Kp: -999},
])('skips the bad row %j', badRow => {
  expect(parseKp(JSON.stringify([{time_tag: '2027-01-02T12:00', Kp: 2}, badRow]))).toEqual([{time: TIME, kp: 2}]);
});

it('skips a lone row that is dated a day ahead', () => {
  const rows = ['02T11:59', '03T12:00', '02T12:00'].map(timeTag => ({time_tag: `2027-01-${timeTag}`, estimated_kp: 2}));

  expect(parseMinuteKp(JSON.stringify(rows)).at(-1).time).toBe(TIME);
});

it('reads a fill value as missing and keeps the rest of its row', () => {
  const text = '[["time_tag", "speed", "density", "by", "bz"], ["2027-01-02T12:00Z", -9999, null, -999.9, -4]]';

  expect(parseSolarWind(text)).toEqual([{time: TIME, speed: null, density: null, by: null, bz: -4}]);
});

it('reads a null scale as missing and not as 0', () => {
  const observation = {
    DateStamp: '2027-01-02',
    TimeStamp: '12:00:00',
    G: {Scale: '2'},
    S: {Scale: null},
    R: {Scale: '0'},
  };

  expect(parseScales(JSON.stringify({'0': observation}))).toEqual({time: TIME, gScale: 2, sScale: null, rScale: 0});
});

describe('a mutated body', () => {
  const {location, startTime} = SCENARIOS.storm;
  const observer = createObserver(location);
  const insertions = fc.constantFrom('', '9', '-', '0', '.', 'e9', 'null', 'NaN', '"', ',', ']', '{}', '\0');
  const mutations = fc.array(fc.record({offset: fc.noBias(fc.nat()), deleteCount: fc.nat(2), insertion: insertions}), {
    minLength: 1,
    maxLength: 2,
  });

  function applyMutation(text, {offset, deleteCount, insertion}) {
    const index = offset % text.length;
    return text.slice(0, index) + insertion + text.slice(index + deleteCount);
  }

  function parseOrDiscard(parseBody, text) {
    try {
      return {value: parseBody(text), fetchedAt: startTime};
    } catch {
      return undefined;
    }
  }

  function hasOnlyFiniteNumbers(value) {
    return typeof value === 'object' && value !== null
      ? Object.values(value).every(hasOnlyFiniteNumbers)
      : typeof value !== 'number' || Number.isFinite(value);
  }

  it.each([
    ['kp', parseKp, '/noaa-planetary-k-index.json', 60],
    ['minuteKp', parseMinuteKp, '/planetary_k_index_1m.json', 60],
    ['kpForecast', parseKpForecast, '/noaa-planetary-k-index-forecast.json', 60],
    ['scales', parseScales, '/noaa-scales.json', 60],
    ['solarWind', parseSolarWind, '/propagated-solar-wind-1-hour.json', 60],
    ['fallbackSolarWind', parseRtsw, '/rtsw_wind_1m.json', 20],
    ['primaryGoes', parseMagnetometer, '/primary/magnetometers-6-hour.json', 60],
    ['oval', parseOvalGrid, '/ovation_aurora_latest.json', 15],
    ['cloud', parseCloud, '/v1/forecast?past_hours=2&forecast_hours=30', 60],
  ])('of %s is rejected or gives finite conditions', (feedName, parseBody, path, numRuns) => {
    const {body} = buildProviderResponse(SCENARIOS.storm, startTime, `https://provider.test${path}`);
    const property = fc.property(mutations, changes => {
      const download = parseOrDiscard(parseBody, changes.reduce(applyMutation, body));
      const conditions = computeConditions({[feedName]: download}, observer, startTime);

      expect(hasOnlyFiniteNumbers([conditions, computeOutlook(conditions, 'UTC', 1)])).toBe(true);
    });
    fc.assert(property, {seed: 1, numRuns});
  });
});
