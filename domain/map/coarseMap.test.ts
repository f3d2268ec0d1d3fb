import {computeModelBands} from 'domain/map/bands';
import {COARSE_MAP_SIZE, createCoarseMap} from 'domain/map/coarseMap';
import {HEMISPHERES} from 'domain/map/projection';

describe.each(HEMISPHERES)('the coarse %s map at Kp 9', hemisphere => {
  const map = createCoarseMap(computeModelBands(9, Date.parse('2026-10-06T03:41Z'), hemisphere));

  it('fits in 10 KB of JSON', () => {
    expect(JSON.stringify(map).length).toBeLessThan(10_000);
  });

  it('keeps land and all five bands', () => {
    expect([map.land, ...map.bands].filter(rings => rings.length > 0)).toHaveLength(6);
  });

  it('has integer coordinates inside its square', () => {
    const values = [map.land, ...map.bands].flat(3);

    expect(values.filter(value => !Number.isInteger(value) || value < 0 || value > COARSE_MAP_SIZE)).toEqual([]);
  });
});
