import {
  describeForecastHour,
  describeNightDetails,
  describeNightWindow,
  describePeakNight,
  summarizeForecastChart,
} from 'content/forecast/nights';
import {computeForecastTimeline} from 'domain/forecastTimeline';
import {computeOutlook} from 'domain/outlook';
import {createConditions, createTestFormatter} from 'tests/createConditions';

const formatter = createTestFormatter();

function createForecast(options) {
  const conditions = createConditions(options);
  return {conditions, time: conditions.time, nights: computeOutlook(conditions, 'UTC', 3)};
}

describe('describePeakNight', () => {
  it.each([
    [
      'names the night of the peak',
      {getForecastKp: hour => (hour === 48 ? 6.67 : 2)},
      'Friday night peaks at Kp\u00a06.7',
    ],
    ['ignores a daytime peak', {getForecastKp: hour => (hour === 36 ? 7 : 2)}, 'Tonight peaks at Kp\u00a02.0'],
    ['includes a live Kp above the forecast', {liveKp: 7}, 'Tonight peaks at Kp\u00a07.0'],
    ['says when there is no forecast', {getForecastKp: () => null}, 'No Kp forecast right now'],
  ])('%s', (_name, options, expectedTitle) => {
    const {nights, conditions} = createForecast(options);

    expect(describePeakNight(nights, conditions, 'UTC')).toBe(expectedTitle);
  });

  it('names the date on which darkness returns', () => {
    const {nights, conditions} = createForecast({isoTime: '2026-06-21T22:00Z'});

    expect(describePeakNight(nights, conditions, 'UTC')).toMatch(/^No darkness until \d+ July$/);
  });
});

it.each([
  [{getForecastKp: () => 4.33}, 'Kp 4.3 · Cloud 0%, low —'],
  [{getForecastKp: () => 4.67, getCloud: () => null}, 'Kp 4.7 (G1) · No cloud forecast'],
  [{getForecastKp: () => null, getCloud: () => 40}, 'No Kp forecast · Cloud 40%, low —'],
])(
  'describeForecastHour gives the Kp and cloud of an hour, or names the missing forecast (%#)',
  (options, expectedValue) => {
    const timeline = computeForecastTimeline(createConditions(options), 'UTC');

    expect(describeForecastHour(timeline, Date.parse('2026-11-06T23:00Z'), formatter)).toEqual({
      label: 'Fri 23:00',
      value: expectedValue,
    });
  },
);

it.each([
  ['21:00 to 00:00, clear', {getForecastKp: hour => (hour === 45 ? 6 : 1)}],
  ['21:00 to 00:00, clouded out', {getForecastKp: hour => (hour === 45 ? 6 : 1), getCloud: () => 90}],
  ['Briefly at 06:00, clear', {getForecastKp: hour => (hour === 54 ? 6 : 1)}],
  ['Unlikely, cloud unknown', {getCloud: () => null}],
  ['No forecast yet, clear', {getForecastKp: hour => (hour < 30 ? 1 : null)}],
])('describeNightWindow gives "%s" for the second night', (expectedText, options) => {
  const {nights, time} = createForecast(options);

  expect(describeNightWindow(nights[1], time, formatter)).toBe(expectedText);
});

describe('describeNightDetails', () => {
  it('says when the Kp forecast ends during the night', () => {
    const {nights, time} = createForecast({getForecastKp: hour => (hour <= 72 ? 2 : null)});

    expect(nights.map(night => describeNightDetails(night, time).includes('partial'))).toEqual([false, false, true]);
  });

  it('names a bright moon', () => {
    const {nights, time} = createForecast({isoTime: '2026-11-24T20:30Z'});

    expect(describeNightDetails(nights[0], time)).toBe('Bright full moon · Kp\u00a01.0');
  });
});

it('summarizeForecastChart gives Kp and cloud for each night, and the threshold', () => {
  const {nights} = createForecast({getForecastKp: hour => (hour < 60 ? 5 : null), getCloud: () => 30});

  expect(summarizeForecastChart(nights, 4.33)).toBe(
    'Chart of Kp and cloud for three days. Tonight: up to Kp 5.0 (G1), 30% cloud. ' +
      'Friday night: up to Kp 5.0 (G1), 30% cloud. Saturday night: no Kp forecast, 30% cloud. Visible here from Kp 4.3.',
  );
});
