import {computeForecastTimeline} from 'domain/forecastTimeline';
import {createConditions} from 'tests/createConditions';
import {HOUR_MS} from 'utils/duration';

const DAY_START = Date.parse('2026-11-05T00:00Z');

function getHourTime(hour) {
  return DAY_START + hour * HOUR_MS;
}

function findInterval(conditions, hour) {
  return computeForecastTimeline(conditions, 'UTC').kpIntervals.find(({start}) => start === getHourTime(hour));
}

it('spans 6 hours before and 72 hours from the start of the current Kp interval', () => {
  expect(computeForecastTimeline(createConditions(), 'UTC').span).toEqual({
    start: getHourTime(12),
    end: getHourTime(90),
  });
});

it("leaves the intervals after NOAA's last row empty", () => {
  const conditions = createConditions({getForecastKp: hour => (hour <= 72 ? 2 : null)});

  expect([72, 75, 87].map(hour => findInterval(conditions, hour).kp)).toEqual([2, null, null]);
});

it('keeps Kp 0 as a value', () => {
  expect(findInterval(createConditions({getForecastKp: () => 0}), 24).kp).toBe(0);
});

it('takes an ended interval from the feed that Now shows', () => {
  const conditions = createConditions();
  conditions.series.kp = [{time: getHourTime(15), kp: 4}];

  expect(findInterval(conditions, 15)).toMatchObject({kp: 4, isObserved: true});
});

it('does not mark a running interval as observed', () => {
  const conditions = createConditions();
  conditions.kpForecast.value = [{time: getHourTime(18), kp: 4, observed: true}];

  expect(findInterval(conditions, 18).isObserved).toBe(false);
});

it('omits an hour without a cloud forecast', () => {
  const conditions = createConditions({getCloud: hour => (hour === 30 ? null : 0)});

  expect(computeForecastTimeline(conditions, 'UTC').cloudHours).toHaveLength(77);
});

it('clips the dark intervals to the span', () => {
  const {span, darkIntervals} = computeForecastTimeline(createConditions({isoTime: '2026-11-05T04:00Z'}), 'UTC');

  expect(darkIntervals).toMatchObject([{start: span.start}, {}, {}, {end: span.end}]);
});

it('has no dark interval in a northern summer', () => {
  expect(computeForecastTimeline(createConditions({isoTime: '2026-06-21T22:00Z'}), 'UTC').darkIntervals).toEqual([]);
});
