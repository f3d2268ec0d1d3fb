import {cross, max, min, range} from 'd3-array';

import {findLookTarget} from 'domain/compass/lookTarget';
import {computeGridBands} from 'domain/map/bands';
import {createCoarseMap} from 'domain/map/coarseMap';
import {HEMISPHERES} from 'domain/map/projection';
import {createBandStrips} from 'domain/map/strips';
import {createObserver} from 'domain/observer';
import {getCellIndex} from 'domain/oval';
import {computeDestination} from 'domain/sphere';
import {computeVisibility} from 'domain/visibility';
import {HOBART} from 'tests/coordinates';
import {createStripCounter, isInsideBand, measureStripWidth} from 'tests/map/geometry';
import {readSnapshotGrid} from 'tests/recordings/recordings';

const SNAPSHOT_NAMES = [
  '2024-03-03T1507Z-kp6-grid-only',
  '2024-05-11T0612Z-kp8-grid-only',
  '2024-05-12T1951Z-kp4-grid-only',
  '2026-01-20T0611Z-kp7-grid-only',
  '2026-04-18T0632Z-kp5-grid-only',
  '2026-11-04T0002Z-quiet-grid-only',
  '2027-01-02T1729Z-quiet',
];
/** Smoothing may move a band's edge by this many degrees. */
const EDGE_TOLERANCE = 1.5;

/** Returns a sample of the cells, each with the lowest and highest probability within EDGE_TOLERANCE of it. */
function sampleCells(grid, hemisphere) {
  return cross(range(0, 85), range(-179, 180, 6), (absoluteLat, lon) => {
    const cell = {lat: hemisphere === 'north' ? absoluteLat : -absoluteLat, lon};
    const neighbors = range(0, 360, 45).map(bearing => computeDestination(cell, bearing, EDGE_TOLERANCE));
    const values = [cell, ...neighbors].map(({lat, lon}) => grid.cells[getCellIndex(Math.round(lat), Math.round(lon))]);
    return {...cell, lowest: min(values), highest: max(values)};
  });
}

describe.each(cross(SNAPSHOT_NAMES, HEMISPHERES))('%s, %s', (snapshotName, hemisphere) => {
  const grid = readSnapshotGrid(snapshotName);
  const oval = computeGridBands(grid, hemisphere);
  const cells = sampleCells(grid, hemisphere);
  const strips = oval.bands.flatMap(band => createBandStrips(band, hemisphere));

  /** Returns how many times the polar map and the native map cover each cell that `isSelected` accepts. */
  function measureCoverage(isSelected) {
    return oval.bands.flatMap(band => {
      const countStrips = createStripCounter(createBandStrips(band, hemisphere));
      return cells
        .filter(cell => isSelected(cell, band.minProbability))
        .map(cell => ({
          cell,
          polarCount: Number(isInsideBand(band, hemisphere, cell)),
          nativeCount: countStrips(cell),
        }));
    });
  }

  it('covers the cells above each threshold once on both maps', () => {
    const coverage = measureCoverage((cell, threshold) => cell.lowest > threshold);

    expect(coverage.length).toBeGreaterThan(0);
    expect(coverage.filter(({polarCount, nativeCount}) => polarCount !== 1 || nativeCount !== 1)).toEqual([]);
  });

  it('covers no cell below a threshold on either map', () => {
    const coverage = measureCoverage((cell, threshold) => cell.highest < threshold);

    expect(coverage.filter(({polarCount, nativeCount}) => polarCount + nativeCount > 0)).toEqual([]);
  });

  it('draws nothing within 30° of the equator', () => {
    expect(min(strips.flat(), vertex => Math.abs(vertex.latitude))).toBeGreaterThan(30);
  });

  it('has no native polygon that spans the antimeridian', () => {
    expect(max(strips, measureStripWidth)).toBeLessThan(60.001);
    expect(max(strips.flat(), vertex => Math.abs(vertex.longitude))).toBeLessThanOrEqual(180);
  });

  it('needs fewer than 80 native polygons', () => {
    expect(strips.length).toBeLessThan(80);
  });

  it('fits the coarse map in 10 KB', () => {
    expect(JSON.stringify(createCoarseMap(oval)).length).toBeLessThan(10_000);
  });
});

it('points the arrow south in Hobart', () => {
  const grid = readSnapshotGrid('2024-03-03T1507Z-kp6-grid-only');
  const observer = createObserver(HOBART);

  const target = findLookTarget(observer, computeVisibility({observer, time: grid.observedAt, kp: null, grid}));

  expect(target).toMatchObject({kind: 'aurora', bearing: 180});
});
