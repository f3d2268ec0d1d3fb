import {cross, range} from 'd3-array';

import {computeSunMagLon} from 'domain/geomagnetic';
import {computeGridBands, computeModelBands} from 'domain/map/bands';
import {HEMISPHERES} from 'domain/map/projection';
import {createModelSampler, findNearestCell, getCellIndex, GRID_CELL_COUNT} from 'domain/oval';
import {isInsideBand} from 'tests/map/geometry';

const TIME = Date.parse('2026-10-06T03:41Z');

function createPatchGrid(lats, lons) {
  const cells = new Uint8Array(GRID_CELL_COUNT);
  cross(lats, lons).forEach(([lat, lon]) => (cells[getCellIndex(lat, lon)] = 40));
  return {observedAt: TIME, cells};
}

it.each(cross(HEMISPHERES, [1, 5, 9]))(
  'traces the modeled %s oval at Kp %d within 15%% of each threshold',
  (hemisphere, kp) => {
    const sampleOval = createModelSampler(kp, computeSunMagLon(TIME));
    const samples = cross(range(30, 90, 2), range(-180, 180, 12), (absoluteLat, lon) => {
      const lat = hemisphere === 'north' ? absoluteLat : -absoluteLat;
      return {lat, lon, probability: sampleOval(findNearestCell({lat, lon}))};
    });

    const misclassifiedSamples = computeModelBands(kp, TIME, hemisphere).bands.flatMap(band =>
      samples
        .filter(({probability}) => Math.abs(probability / band.minProbability - 1) > 0.15)
        .filter(sample => isInsideBand(band, hemisphere, sample) !== sample.probability > band.minProbability),
    );

    expect(misclassifiedSamples).toEqual([]);
  },
);

it('traces a patch across the antimeridian as one polygon in each band that it reaches', () => {
  const {bands} = computeGridBands(createPatchGrid(range(60, 70), range(165, 195)), 'north');

  expect(bands.map(band => band.polygons.length)).toEqual([1, 1, 1, 0, 0]);
});

it('draws nothing in the hemisphere that has no aurora', () => {
  const {bands} = computeGridBands(createPatchGrid(range(60, 70), range(165, 195)), 'south');

  expect(bands.flatMap(band => band.polygons)).toEqual([]);
});
