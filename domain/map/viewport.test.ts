import {
  convertOffsetToPoint,
  frameViewport,
  MAX_SCALE,
  MIN_SCALE,
  panViewport,
  zoomViewport,
} from 'domain/map/viewport';

const LAYOUT = {width: 390, height: 750, insets: {top: 100, bottom: 200}};
const VIEWPORT = {x: 10, y: -40, scale: 4};

it('centers the pin between the insets in the pin framing', () => {
  const viewport = frameViewport('pin', [3, 5], [0, 40], LAYOUT);

  expect(convertOffsetToPoint(viewport, [0, -50])).toEqual([expect.closeTo(0), expect.closeTo(40)]);
});

it('keeps a pin far from the oval above the bottom inset in the oval framing', () => {
  const {y, scale} = frameViewport('oval', [3, 5], [0, 80], LAYOUT);

  expect(LAYOUT.height / 2 + y + 80 * scale).toBeLessThan(LAYOUT.height - LAYOUT.insets.bottom);
});

it('keeps the point under the fingers fixed while zooming', () => {
  const zoomedViewport = zoomViewport(VIEWPORT, 2, [50, 80]);

  expect(convertOffsetToPoint(zoomedViewport, [50, 80])).toEqual(convertOffsetToPoint(VIEWPORT, [50, 80]));
});

it.each([
  [100, MAX_SCALE],
  [0.01, MIN_SCALE],
])('limits a zoom by %d to scale %d', (factor, expectedScale) => {
  expect(zoomViewport(VIEWPORT, factor, [0, 0]).scale).toBe(expectedScale);
});

it('stops a pan when the center reaches the equator', () => {
  const center = convertOffsetToPoint(panViewport(VIEWPORT, 5000, 5000), [0, 0]);

  expect(Math.hypot(...center)).toBeCloseTo(90);
});
