import {composeAdvice} from 'content/advice';
import {HOBART, MIAMI, TROMSO} from 'tests/coordinates';
import {createConditions, createTestFormatter} from 'tests/createConditions';

it.each([
  ['Look north, about one fist above the horizon.', {liveKp: 5}],
  ['Look south, about one fist above the horizon.', {liveKp: 5, coordinates: HOBART, isoTime: '2026-08-12T13:30Z'}],
  ['Look straight up and to the', {liveKp: 5, coordinates: TROMSO}],
  ['A camera may catch a glow to the north', {liveKp: 3.67}],
  ['Cloud is in the way. Watch for gaps to the north', {liveKp: 5, getCloud: () => 75}],
  ['Cloud may hide it.', {liveKp: 5, getCloud: () => 50}],
  ['A bright moon dims it.', {liveKp: 5, isoTime: '2026-11-24T22:00Z'}],
  ['Too quiet. It is visible here from about Kp\u00a04.3.', {}],
  ['The aurora almost never comes this far from the poles.', {coordinates: MIAMI, isoTime: '2026-11-05T04:00Z'}],
  ['Daylight. It is dark enough from 17:48.', {isoTime: '2026-11-05T13:00Z'}],
  ['Still some daylight.', {isoTime: '2026-11-05T17:30Z'}],
  ['Dawn is breaking.', {isoTime: '2026-11-05T06:30Z'}],
  ['Daylight all night. Darkness returns on 1\u00a0September.', {coordinates: TROMSO, isoTime: '2026-06-21T22:00Z'}],
  ['There is no current aurora data.', {liveKp: null}],
])('says "%s"', (expectedText, options) => {
  expect(composeAdvice(createConditions(options), 'UTC', createTestFormatter())).toContain(expectedText);
});

it('names the zone of a time at a remote location', () => {
  const formatter = createTestFormatter({deviceTimeZone: 'America/Chicago'});

  expect(composeAdvice(createConditions({isoTime: '2026-11-05T13:00Z'}), 'UTC', formatter)).toContain('17:48 (UTC)');
});
