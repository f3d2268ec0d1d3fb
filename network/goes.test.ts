import {range} from 'd3-array';

import {parseMagnetometer} from 'network/goes';
import {MINUTE_MS} from 'utils/duration';

const START_TIME = Date.parse('2026-10-06T05:00Z');

/** Parses ten 1-minute rows. `getChanges` replaces fields of the row at each minute. */
function parseTestRows(getChanges) {
  const rows = range(10).map(minute => ({
    time_tag: new Date(START_TIME + minute * MINUTE_MS).toISOString(),
    satellite: 19,
    Hp: 80,
    arcjet_flag: false,
    ...getChanges(minute),
  }));
  return parseMagnetometer(JSON.stringify(rows));
}

function listMinutes({samples}) {
  return samples.map(({time}) => (time - START_TIME) / MINUTE_MS);
}

it('discards an arcjet row and the 5 minutes after it', () => {
  expect(listMinutes(parseTestRows(minute => ({arcjet_flag: minute === 2})))).toEqual([0, 1, 8, 9]);
});

it.each([null, -999, -9999])('omits a row whose Hp is %s', Hp => {
  expect(listMinutes(parseTestRows(minute => minute > 1 && {Hp}))).toEqual([0, 1]);
});

it('keeps the negative Hp of a storm', () => {
  expect(parseTestRows(() => ({Hp: -152})).samples[0].hp).toBe(-152);
});

it('keeps only the rows of the newest satellite after a reassignment', () => {
  const series = parseTestRows(minute => minute >= 8 && {satellite: 18});

  expect([series.satellite, listMinutes(series)]).toEqual([18, [8, 9]]);
});

it('throws when no row is usable', () => {
  expect(() => parseTestRows(() => ({Hp: null}))).toThrow('no valid row');
});
