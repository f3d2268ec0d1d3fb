/** Each icon is defined in a box of 24 × 24 that is centered on the origin. */
import {range} from 'd3-array';

import {CLEAR_BELOW_PERCENT, CLOUDY_FROM_PERCENT, isOvercast} from 'domain/cloud';
import {computeCosine, computeSine} from 'domain/sphere';
import type {PaintName} from 'theme/widgets';
import {type Box, createLine, createPolygon, createRectangles, type Primitive} from 'widgets/primitives';

/** The center of an icon, and its size relative to 24. */
export interface IconTransform {
  x: number;
  y: number;
  scale: number;
}

function transformPoints(coordinates: number[], {x, y, scale}: IconTransform): number[] {
  return coordinates.map((coordinate, index) => (index % 2 === 0 ? x : y) + scale * coordinate);
}

function nestTransform(parent: IconTransform, offsetX: number, offsetY: number, scale: number): IconTransform {
  const [x, y] = transformPoints([offsetX, offsetY], parent);
  return {x, y, scale: scale * parent.scale};
}

function drawBox(
  paint: PaintName,
  [left, top, width, height]: Box,
  radius: number,
  transform: IconTransform,
): Primitive {
  const [x, y] = transformPoints([left, top], transform);
  const {scale} = transform;
  return createRectangles(paint, [[x, y, scale * width, scale * height]], scale * radius);
}

function computePolarPoint(angle: number, radius: number): number[] {
  return [radius * computeCosine(angle), radius * computeSine(angle)];
}

function drawCloud(paint: PaintName, transform: IconTransform): Primitive[] {
  return [drawBox(paint, [-11, -1, 22, 9], 4.5, transform), drawBox(paint, [-7.5, -7.5, 13, 13], 6.5, transform)];
}

function drawSun(transform: IconTransform): Primitive[] {
  const rays = range(0, 360, 45).map(angle =>
    transformPoints([...computePolarPoint(angle, 7.6), ...computePolarPoint(angle, 9.6)], transform),
  );
  return [drawBox('warning', [-5, -5, 10, 10], 5, transform), createLine('warning', rays, 1.6 * transform.scale)];
}

export function drawStars(transform: IconTransform): Primitive[] {
  const star = range(0, 360, 45).flatMap(angle => computePolarPoint(angle, angle % 90 === 0 ? 9 : 3));
  const largeStar = transformPoints(star, nestTransform(transform, -1, 1, 1));
  const smallStar = transformPoints(star, nestTransform(transform, 6.5, -6, 0.45));
  return [createPolygon('accent', [largeStar, smallStar])];
}

/** One icon per result of describeCloud. */
export function drawSkyIcon(cloudTotal: number, isNight: boolean, transform: IconTransform): Primitive[] {
  const drawClearSky = isNight ? drawStars : drawSun;
  if (isOvercast(cloudTotal)) {
    return [
      ...drawCloud('farCloud', nestTransform(transform, 4, -4, 0.8)),
      ...drawCloud('cloud', nestTransform(transform, -1, 1.5, 0.95)),
    ];
  }
  if (cloudTotal >= CLOUDY_FROM_PERCENT) {
    return drawCloud('cloud', transform);
  }
  if (cloudTotal < CLEAR_BELOW_PERCENT) {
    return drawClearSky(transform);
  }
  return [
    ...drawClearSky(nestTransform(transform, 5.5, -3.5, 0.75)),
    ...drawCloud('cloud', nestTransform(transform, -2, 3, 0.8)),
  ];
}

export function drawLock(transform: IconTransform): Primitive[] {
  const arc = range(180, 361, 30).flatMap(angle => computePolarPoint(angle, 4.2));
  const shackle = transformPoints([-4.2, 3, ...arc, 4.2, 3], nestTransform(transform, 0, -4.5, 1));
  return [createLine('pro', [shackle], 2 * transform.scale), drawBox('pro', [-7.5, -2, 15, 11.5], 3, transform)];
}
