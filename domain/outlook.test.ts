import {computeOutlook} from 'domain/outlook';
import {containsTime} from 'domain/series';
import {createConditions} from 'tests/createConditions';

function computeTonight(options) {
  return computeOutlook(createConditions(options), 'UTC', 1)[0];
}

function findHour(night, isoTime) {
  return night.hours.find(hour => containsTime(hour, Date.parse(isoTime)));
}

it('repeats the live verdict in the current hour', () => {
  expect(findHour(computeTonight({liveKp: 6}), '2026-11-05T20:30Z')).toMatchObject({verdict: 'Visible', kp: 6});
});

it('has no verdict for a dark hour that the forecast does not cover', () => {
  const tonight = computeTonight({getForecastKp: hour => (hour === 21 ? null : 6)});

  expect(findHour(tonight, '2026-11-05T22:30Z').verdict).toBeNull();
});

it('puts the best window on the strongest hours', () => {
  expect(computeTonight({getForecastKp: hour => (hour === 24 ? 7 : 5)}).bestWindow).toMatchObject({
    start: Date.parse('2026-11-06T00:00Z'),
    end: Date.parse('2026-11-06T03:00Z'),
  });
});

it('moves the best window to a gap in the cloud', () => {
  const tonight = computeTonight({getForecastKp: () => 6, getCloud: hour => (hour === 27 ? 10 : 95)});

  expect(tonight.bestWindow).toMatchObject({
    start: Date.parse('2026-11-06T03:00Z'),
    end: Date.parse('2026-11-06T04:00Z'),
  });
});

it('ignores hours that have passed', () => {
  const tonight = computeTonight({isoTime: '2026-11-05T23:00Z', getForecastKp: hour => (hour === 18 ? 7 : 1)});

  expect(tonight).toMatchObject({verdict: 'None', bestWindow: null, peakKp: 1});
});

it('takes the peak Kp from the dark hours only', () => {
  const tonight = computeTonight({isoTime: '2026-11-05T10:00Z', getForecastKp: hour => (hour === 12 ? 8 : 2)});

  expect(tonight.peakKp).toBe(2);
});
