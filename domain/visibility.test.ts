import {createObserver} from 'domain/observer';
import {GRID_CELL_COUNT} from 'domain/oval';
import {computeVisibility} from 'domain/visibility';
import {EDINBURGH, HOBART, MIAMI} from 'tests/coordinates';

const EDINBURGH_NIGHT = {observer: createObserver(EDINBURGH), time: Date.parse('2026-11-05T23:00Z'), kp: null};
const HOBART_NIGHT = {observer: createObserver(HOBART), time: Date.parse('2026-08-19T13:30Z'), kp: null};

function createUniformGrid(probability) {
  return {observedAt: 0, cells: new Uint8Array(GRID_CELL_COUNT).fill(probability)};
}

it('is None in daylight at any Kp', () => {
  const visibility = computeVisibility({...EDINBURGH_NIGHT, time: Date.parse('2026-06-21T23:59Z'), kp: 9});

  expect(visibility).toMatchObject({verdict: 'None', isDark: false});
});

it('has no verdict in darkness without a grid or a Kp', () => {
  expect(computeVisibility(EDINBURGH_NIGHT)).toMatchObject({verdict: null, view: null});
});

it('prefers the grid to the model', () => {
  const {view} = computeVisibility({...EDINBURGH_NIGHT, kp: 1, grid: createUniformGrid(12)});

  expect(view).toMatchObject({source: 'live', viewProbability: 12, cellProbability: 12});
});

it('points south in the southern hemisphere', () => {
  expect(computeVisibility({...HOBART_NIGHT, kp: 6}).view.bearing).toBe(180);
});

it.each([
  [EDINBURGH_NIGHT, 337.5],
  [HOBART_NIGHT, 180],
])('breaks a tie towards the geomagnetic pole (%#)', (input, expectedBearing) => {
  expect(computeVisibility({...input, grid: createUniformGrid(100)}).view.bearing).toBe(expectedBearing);
});

it('points straight up when the verdict is Overhead', () => {
  expect(computeVisibility({...EDINBURGH_NIGHT, grid: createUniformGrid(60)}).view.elevation).toBe(90);
});

it('points at least one degree away when the verdict is Visible', () => {
  expect(computeVisibility({...EDINBURGH_NIGHT, grid: createUniformGrid(12)}).view.elevation).toBeCloseTo(52.6, 0);
});

it('is never Visible in Miami', () => {
  expect(
    computeVisibility({observer: createObserver(MIAMI), time: Date.parse('2026-11-06T04:00Z'), kp: 9}).verdict,
  ).toBe('None');
});
