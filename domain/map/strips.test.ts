import {cross, max, range} from 'd3-array';

import {computeGridBands, computeModelBands} from 'domain/map/bands';
import {HEMISPHERES} from 'domain/map/projection';
import {createBandStrips, createDaySideStrips} from 'domain/map/strips';
import {getCellIndex, GRID_CELL_COUNT} from 'domain/oval';
import {computeSunAltitude} from 'domain/sky';
import {createStripCounter, isInsideBand, measureStripWidth} from 'tests/map/geometry';

const TIME = Date.parse('2026-10-06T11:00Z');
const POSITIONS = cross(range(-83.5, 84, 3), range(-179.5, 180, 359 / 30), (lat, lon) => ({lat, lon: lon + 0.01}));

describe.each(cross(HEMISPHERES, [0, 4, 9]))('the %s oval at Kp %d', (hemisphere, kp) => {
  const {bands} = computeModelBands(kp, TIME, hemisphere);
  const strips = bands.flatMap(band => createBandStrips(band, hemisphere));

  it('covers the same positions as on the polar map, each once', () => {
    const mismatches = bands.flatMap(band => {
      const countStrips = createStripCounter(createBandStrips(band, hemisphere));
      return POSITIONS.filter(position => countStrips(position) !== Number(isInsideBand(band, hemisphere, position)));
    });

    // Subdivision trims each corner, which can move an edge across a position.
    expect(mismatches.length).toBeLessThanOrEqual(2);
  });

  it('has no strip wider than 60°', () => {
    expect(max(strips, measureStripWidth)).toBeLessThan(60.001);
  });

  it('has no vertex beyond latitude 85°', () => {
    expect(max(strips.flat(), vertex => Math.abs(vertex.latitude))).toBeLessThan(85.001);
  });
});

it('leaves a hole open when it lies inside one strip', () => {
  const cells = new Uint8Array(GRID_CELL_COUNT);
  cross(range(45, 75), range(8, 52)).forEach(([lat, lon]) => (cells[getCellIndex(lat, lon)] = 20));
  cross(range(55, 65), range(20, 40)).forEach(([lat, lon]) => (cells[getCellIndex(lat, lon)] = 0));
  const [band] = computeGridBands({observedAt: TIME, cells}, 'north').bands;

  const countStrips = createStripCounter(createBandStrips(band, 'north'));

  expect([countStrips({lat: 50, lon: 27}), countStrips({lat: 60, lon: 27})]).toEqual([1, 0]);
});

it.each(['2026-03-20T14:46Z', '2026-06-21T00:00Z', '2026-10-06T03:41Z', '2026-12-21T12:00Z'])(
  'shades daylight twice, twilight once and darkness not at all at %s',
  isoTime => {
    const time = Date.parse(isoTime);
    const countStrips = createStripCounter(createDaySideStrips(time));

    function listCounts(minAltitude, maxAltitude) {
      const positions = POSITIONS.filter(position => {
        const altitude = computeSunAltitude(position, time);
        return altitude > minAltitude && altitude < maxAltitude;
      });
      return [...new Set(positions.map(countStrips))];
    }

    expect([listCounts(1, 90), listCounts(-11, -1), listCounts(-90, -13)]).toEqual([[2], [1], [0]]);
  },
);
