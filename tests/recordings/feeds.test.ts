import {findKpAt} from 'domain/kp';
import {computeSpaceWeather} from 'domain/spaceWeather';
import {parseCloud} from 'network/cloud';
import {parseKp} from 'network/kp';
import {parseKpForecast} from 'network/kpForecast';
import {parseMinuteKp} from 'network/minuteKp';
import {parseOvalGrid} from 'network/oval';
import {parseRtsw} from 'network/rtsw';
import {parseScales} from 'network/scales';
import {parseSolarWind} from 'network/solarWind';
import {readRecording} from 'tests/recordings/recordings';

const QUIET_SNAPSHOT = 'snapshots/2027-01-02T1729Z-quiet';

function computeRecordedWeather(feedName, value, isoTime) {
  return computeSpaceWeather({[feedName]: {value, fetchedAt: Date.parse(isoTime)}}, Date.parse(isoTime));
}

describe('faults', () => {
  it('leaves a gap when the forecast lacks the current day', () => {
    const points = parseKpForecast(readRecording('faults/kp-forecast-current-day-missing.json'));

    expect(findKpAt(points, Date.parse('2026-11-04T12:00Z'))).toBeNull();
  });

  it('ignores a premature Kp row', () => {
    const samples = parseKp(readRecording('faults/kp-premature-row.json'));

    expect(computeRecordedWeather('kp', samples, '2026-09-28T00:20Z').kp.value).toBe(0.33);
  });

  it('does not use a frozen grid', () => {
    const grid = parseOvalGrid(readRecording('faults/ovation-2026-08-11T2145Z-frozen.rebuilt.json'));

    expect(computeRecordedWeather('oval', grid, '2026-08-12T07:48Z').grid).toBeNull();
  });

  it('holds liveKp through a reset in the last row', () => {
    const samples = parseMinuteKp(readRecording('faults/planetary_k_index_1m-reset-in-last-row.json'));

    expect(computeRecordedWeather('minuteKp', samples, '2026-10-10T18:03Z').liveKp.value).toBe(7.33);
  });

  it('rejects a table that has only its header', () => {
    expect(() => parseSolarWind(readRecording('faults/plasma-1-day-header-only.json'))).toThrow('no valid row');
  });

  it('rejects a truncated body with the error that is retried', () => {
    expect(() => parseRtsw(readRecording('faults/rtsw_wind_1m-truncated.json.gz'))).toThrow(SyntaxError);
  });

  it.each([
    ['rtsw_mag_1m-trailing-nul', {bz: 4.32}],
    ['rtsw_wind_1m-nan-literals', {speed: 457.5}],
    ['rtsw_wind_1m-fill-duplicates-source-change', {speed: 385.3}],
  ])('reads the newest active row of %s', (name, expectedValues) => {
    expect(parseRtsw(readRecording(`faults/${name}.json.gz`)).at(-1)).toMatchObject(expectedValues);
  });

  it.each([
    ['2026-07-28T11:06', 391.8],
    ['2026-07-28T11:07', 378.5],
  ])('prefers the valid duplicate to the fill value at %s', (timeTag, expectedSpeed) => {
    const rows = JSON.parse(readRecording('faults/rtsw_wind_1m-fill-duplicates-source-change.json.gz'));

    const samples = parseRtsw(JSON.stringify(rows.filter(row => row.time_tag.startsWith(timeTag))));

    expect(samples.map(sample => sample.speed)).toEqual([expectedSpeed]);
  });
});

it('reads the same Bz from RTSW as from the propagated feed', () => {
  const {time, bz} = parseSolarWind(readRecording(`${QUIET_SNAPSHOT}/propagated-solar-wind-1-hour.json`)).at(-2);

  expect(parseRtsw(readRecording(`${QUIET_SNAPSHOT}/rtsw_mag_1m.json`))).toContainEqual(
    expect.objectContaining({time, bz}),
  );
});

it('reads the header-row shape of the Kp feed', () => {
  expect(parseKp(readRecording('other/noaa-planetary-k-index-2026-02-04.json'))[0]).toEqual({
    time: Date.parse('2026-01-28T00:00Z'),
    kp: 3.33,
  });
});

it('reads the current scales and not the maximum of the last day', () => {
  expect(parseScales(readRecording('other/noaa-scales-2024-05-11.json'))).toMatchObject({gScale: 4, rScale: 3});
});

describe('Open-Meteo', () => {
  it('reads times without a zone as UTC', () => {
    expect(parseCloud(readRecording('open-meteo/munich-forecast-days-3-gmt.json'))[0].time).toBe(
      Date.parse('2026-10-03T00:00Z'),
    );
  });

  it('converts local times to UTC', () => {
    expect(parseCloud(readRecording('open-meteo/paris-forecast-hours-local-time.json'))[0].time).toBe(
      Date.parse('2026-12-17T12:00Z'),
    );
  });

  it('omits hours without a value', () => {
    const text = readRecording('open-meteo/amsterdam-trailing-nulls.json');

    expect(parseCloud(text)).toHaveLength(JSON.parse(text).hourly.time.length - 24);
  });
});
