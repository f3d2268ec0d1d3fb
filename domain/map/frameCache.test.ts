import {range} from 'd3-array';

import {FRAME_CACHE_CAPACITY, FrameCache} from 'domain/map/frameCache';
import {GRID_CELL_COUNT} from 'domain/oval';

function getModelBands(cache, time, kp = 0) {
  return cache.getBands({time, source: {kind: 'forecast', kp}}, 'north');
}

it('traces a frame once', () => {
  const cache = new FrameCache();

  expect(getModelBands(cache, 0)).toBe(getModelBands(cache, 0));
});

it('traces a frame again when its Kp changes', () => {
  const cache = new FrameCache();

  expect(getModelBands(cache, 0, 2)).not.toEqual(getModelBands(cache, 0, 5));
});

it('keeps the bands of a grid while the clock advances', () => {
  const cache = new FrameCache();
  const source = {kind: 'grid', grid: {observedAt: 0, cells: new Uint8Array(GRID_CELL_COUNT)}};

  expect(cache.getBands({time: 60_000, source}, 'north')).toBe(cache.getBands({time: 0, source}, 'north'));
});

it('evicts the least recently used frame when it exceeds its capacity', () => {
  const cache = new FrameCache();
  const [firstBands, secondBands] = range(FRAME_CACHE_CAPACITY).map(time => getModelBands(cache, time));

  getModelBands(cache, 0);
  getModelBands(cache, FRAME_CACHE_CAPACITY);

  expect(getModelBands(cache, 0)).toBe(firstBands);
  expect(getModelBands(cache, 1)).not.toBe(secondBands);
});
