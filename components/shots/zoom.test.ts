import {computeZoomBounds, FITTED_ZOOM, MAX_SCALE, scaleZoom, translateZoom} from 'components/shots/zoom';

const BOUNDS = computeZoomBounds({width: 300, height: 600}, 3 / 4);

it('keeps the focal point fixed while it scales', () => {
  expect(scaleZoom(FITTED_ZOOM, 3, {x: 50, y: -40}, BOUNDS)).toEqual({x: -100, y: 80, scale: 3});
});

it('limits the scale', () => {
  expect(scaleZoom(FITTED_ZOOM, 100, {x: 0, y: 0}, BOUNDS).scale).toBe(MAX_SCALE);
});

it('centers the photo when it is scaled down', () => {
  expect(scaleZoom({x: -100, y: 80, scale: 3}, 0.1, {x: 20, y: 20}, BOUNDS)).toEqual(FITTED_ZOOM);
});

it('stops a pan at the edges of the photo', () => {
  expect(translateZoom({x: 0, y: 0, scale: 2}, {x: 999, y: -999}, BOUNDS)).toEqual({x: 150, y: -100, scale: 2});
});
