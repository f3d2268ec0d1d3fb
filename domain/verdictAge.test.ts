import {computeConditions} from 'domain/conditions';
import {createObserver} from 'domain/observer';
import {computeLastKnownConditions, findFrozenSince} from 'domain/verdictAge';
import {EDINBURGH} from 'tests/coordinates';
import {MINUTE_MS} from 'utils/duration';

const OBSERVER = createObserver(EDINBURGH);
const NIGHT_TIME = Date.parse('2026-11-05T22:00Z');
const DUSK_TIME = Date.parse('2026-11-05T17:00Z');

function createFeedData(sampledAt, fetchedAt = sampledAt) {
  return {minuteKp: {fetchedAt, value: [{time: sampledAt, kp: 5}]}};
}

function computeLastVerdict(updatedAt, ageMinutes) {
  const feedData = createFeedData(updatedAt);
  const conditions = computeConditions(feedData, OBSERVER, updatedAt + ageMinutes * MINUTE_MS);
  return computeLastKnownConditions(feedData, conditions, 'UTC')?.visibility.verdict ?? null;
}

it.each([
  [120, 'Visible'],
  [121, null],
])('after %d minutes, the last known verdict is %s', (ageMinutes, expectedVerdict) => {
  expect(computeLastVerdict(NIGHT_TIME, ageMinutes)).toBe(expectedVerdict);
});

it('has no last known verdict from before dark', () => {
  expect(computeLastVerdict(DUSK_TIME, 90)).toBeNull();
});

it.each([
  [15, null],
  [16, NIGHT_TIME],
])('with a sample %d minutes older than its download, findFrozenSince returns %s', (ageMinutes, expectedTime) => {
  const fetchedAt = NIGHT_TIME + ageMinutes * MINUTE_MS;
  const feedData = createFeedData(NIGHT_TIME, fetchedAt);

  expect(findFrozenSince(feedData, computeConditions(feedData, OBSERVER, fetchedAt))).toBe(expectedTime);
});
