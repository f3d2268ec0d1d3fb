import {range} from 'd3-array';

import {
  convertToFrameIndex,
  convertToTrackFraction,
  getFrameTime,
  LAST_FRAME_INDEX,
  LAST_FREE_FRAME_INDEX,
  LIVE_FRAME_INDEX,
} from 'domain/map/timeline';

it.each([
  [0, '2026-10-05T21:41Z'],
  [LIVE_FRAME_INDEX, '2026-10-05T22:41Z'],
  [LAST_FREE_FRAME_INDEX, '2026-10-05T23:41Z'],
  [LAST_FREE_FRAME_INDEX + 1, '2026-10-06T00:00Z'],
  [LAST_FRAME_INDEX, '2026-10-08T22:00Z'],
])('puts frame %d at %s when it is 22:41', (frameIndex, expectedTime) => {
  expect(getFrameTime(frameIndex, Date.parse('2026-10-05T22:41Z'))).toBe(Date.parse(expectedTime));
});

it('gives every frame its own position on the track', () => {
  const frameIndexes = range(LAST_FRAME_INDEX + 1);

  expect(frameIndexes.map(convertToTrackFraction).map(convertToFrameIndex)).toEqual(frameIndexes);
});

it('selects the first or last frame for a position outside the track', () => {
  expect([-0.5, 1.5].map(convertToFrameIndex)).toEqual([0, LAST_FRAME_INDEX]);
});
