import {computeConditions} from 'domain/conditions';
import {computeForecastTimeline} from 'domain/forecastTimeline';
import {createObserver} from 'domain/observer';
import {computeOutlook} from 'domain/outlook';
import {parseKpForecast} from 'network/kpForecast';
import {EDINBURGH} from 'tests/coordinates';
import {readRecording} from 'tests/recordings/recordings';
import {getKpColor} from 'theme/colors';

function loadConditions(recordingPath, isoTime) {
  const time = Date.parse(isoTime);
  const kpForecast = {value: parseKpForecast(readRecording(recordingPath)), fetchedAt: time};
  return computeConditions({kpForecast}, createObserver(EDINBURGH), time);
}

/** Returns the start of each matching interval as `MM-ddTHH`. */
function listIntervalStarts(conditions, isMatch) {
  const {kpIntervals} = computeForecastTimeline(conditions, 'Europe/London');
  return kpIntervals.filter(isMatch).map(({start}) => new Date(start).toISOString().slice(5, 13));
}

describe('a forecast without the current day', () => {
  const conditions = loadConditions('faults/kp-forecast-current-day-missing.json', '2026-11-04T00:08Z');

  it('has a gap for exactly that day', () => {
    const expectedStarts = ['00', '03', '06', '09', '12', '15', '18', '21'].map(hour => `11-04T${hour}`);

    expect(listIntervalStarts(conditions, ({kp}) => kp === null)).toEqual(expectedStarts);
  });

  it('gives tonight no verdict, rather than None', () => {
    expect(computeOutlook(conditions, 'Europe/London', 1)[0].verdict).toBeNull();
  });
});

describe('a complete forecast', () => {
  const conditions = loadConditions(
    'snapshots/2027-01-02T1729Z-quiet/noaa-planetary-k-index-forecast.json',
    '2027-01-02T17:29Z',
  );

  it('shows the estimated rows as forecasts', () => {
    expect(listIntervalStarts(conditions, ({isObserved}) => isObserved)).toEqual(['01-02T09', '01-02T12']);
  });

  it('is empty after its last row', () => {
    expect(listIntervalStarts(conditions, ({kp}) => kp === null)).toEqual([
      '01-05T03',
      '01-05T06',
      '01-05T09',
      '01-05T12',
    ]);
  });
});

describe('the storm of May 2024', () => {
  const [, ...rows] = JSON.parse(readRecording('other/noaa-planetary-k-index-forecast-2024-05-12.json'));
  const scalesByKp = new Map(rows.map(([, kp, , noaaScale]) => [Number(kp), noaaScale ?? 'G0']));

  it.each([...scalesByKp])("Kp %d has the color of NOAA's %s", (kp, noaaScale) => {
    expect(getKpColor(kp)).toBe(`storm.${noaaScale.toLowerCase()}`);
  });
});
