import {describeTonight} from 'content/outlook';
import {computeOutlook} from 'domain/outlook';
import {createConditions, createTestFormatter} from 'tests/createConditions';

it.each([
  ['Best tonight: 21:00 to 00:00', {getForecastKp: hour => (hour === 21 ? 6 : 1)}],
  ['Best tonight: now to 21:00', {liveKp: 6}],
  ['Faint chance: 21:00 to 00:00', {getForecastKp: hour => (hour === 21 ? 3.67 : 1)}],
  ['Unlikely tonight. Saturday looks better.', {getForecastKp: hour => (hour === 69 ? 6 : 1)}],
  ['Unlikely for the next three nights', {}],
  ['Clouded out tonight', {getForecastKp: () => 6, getCloud: () => 95}],
  ['Clouded out tonight. Friday looks better.', {getForecastKp: () => 5, getCloud: hour => (hour < 36 ? 95 : 0)}],
  ['No forecast for tonight yet', {liveKp: null, getForecastKp: () => null}],
  ['No forecast for tonight yet', {liveKp: 1, getForecastKp: () => null}],
  ['No darkness tonight', {isoTime: '2026-06-21T20:30Z'}],
])('says "%s" (%#)', (expectedTitle, options) => {
  const conditions = createConditions(options);

  expect(describeTonight(computeOutlook(conditions, 'UTC', 3), conditions.time, createTestFormatter())).toBe(
    expectedTitle,
  );
});
