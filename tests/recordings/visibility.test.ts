import {max, mean} from 'd3-array';

import {readCaptureTime} from 'dev/replay/snapshot';
import {computeCorrectedCoordinates} from 'domain/geomagnetic';
import {createObserver} from 'domain/observer';
import {getCellIndex} from 'domain/oval';
import {isVerdictAtLeast} from 'domain/verdict';
import {computeVisibility} from 'domain/visibility';
import {CALGARY, EDINBURGH, HELSINKI, HOBART, QUITO, TROMSO} from 'tests/coordinates';
import {getSnapshotDirectory, readCsvRows, readSnapshotGrid} from 'tests/recordings/recordings';

it.each([
  ['2026-01-20T0611Z-kp7-grid-only', CALGARY, 'Overhead', 96, 99.2, 22.5],
  ['2026-01-20T0611Z-kp7-grid-only', EDINBURGH, 'Visible', 3, 17.3, 337.5],
  ['2026-01-20T0611Z-kp7-grid-only', QUITO, 'None', 0, 0, expect.any(Number)],
  ['2024-03-03T1507Z-kp6-grid-only', HOBART, 'Visible', 4, 13.6, 180],
  ['2026-11-04T0002Z-quiet-grid-only', EDINBURGH, 'None', 0, 1.1, expect.any(Number)],
  ['2027-01-02T1729Z-quiet', TROMSO, 'Visible', 31, 33.7, 67.5],
  ['2027-01-02T1729Z-quiet', HELSINKI, 'Possible', 3, 8.8, 0],
])('%s at %j is %s', (snapshot, coordinates, verdict, cellProbability, viewProbability, bearing) => {
  const time = readCaptureTime(getSnapshotDirectory(snapshot));

  const visibility = computeVisibility({
    observer: createObserver(coordinates),
    time,
    kp: null,
    grid: readSnapshotGrid(snapshot),
  });

  expect(visibility).toMatchObject({
    verdict,
    view: {cellProbability, viewProbability: expect.closeTo(viewProbability, 1), bearing},
  });
});

it('fills the false zeros beside the pole', () => {
  expect(readSnapshotGrid('2027-01-02T1729Z-quiet').cells[getCellIndex(-89, 0)]).toBe(9);
});

it('matches AACGM latitudes from 40° to 80° within 0.2°', () => {
  const rows = readCsvRows('data/aacgm-reference.csv')
    .map(row => row.map(Number))
    .filter(([, , mlat]) => Math.abs(mlat) >= 40 && Math.abs(mlat) <= 80);

  const maxError = max(rows, ([lat, lon, mlat]) =>
    Math.abs(computeCorrectedCoordinates({lat, lon}).correctedLat - mlat),
  );

  expect(maxError).toBeLessThan(0.2);
});

it.each([
  {reports: 'sightings', seen: '1', expectedPercent: 81},
  {reports: 'clear-sky reports of nothing', seen: '0', expectedPercent: 24},
])('the modeled verdict is at least Visible for $expectedPercent% of $reports', ({seen, expectedPercent}) => {
  const rows = readCsvRows('data/sightings-2014-2023.csv').filter(row => row[3] === seen);

  const visibleFraction = mean(rows, ([isoTime, lat, lon, , kp]) => {
    const observer = createObserver({lat: Number(lat), lon: Number(lon)});
    return Number(
      isVerdictAtLeast(computeVisibility({observer, time: Date.parse(isoTime), kp: Number(kp)}).verdict, 'Visible'),
    );
  });

  expect(Math.round(100 * visibleFraction)).toBe(expectedPercent);
});
