/** The part of the polar plane that a map shows. Functions marked as worklets also run in gesture callbacks. */
import type {Hemisphere, Point} from 'domain/map/projection';
import type {Coordinates} from 'domain/sphere';

export interface Viewport {
  /** The offset of the pole from the center of the view, in points. */
  x: number;
  y: number;
  /** Points per degree. */
  scale: number;
}

/** `oval` shows the whole oval and the pin. `pin` zooms in on the pin and its view range. */
export type Framing = 'oval' | 'pin';

/** The heights, in points, that floating controls cover. */
export interface MapInsets {
  top: number;
  bottom: number;
}

interface MapLayout {
  width: number;
  height: number;
  insets: MapInsets;
}

/** The approximate center of each oval, which lies near the corrected geomagnetic pole. */
export const OVAL_CENTERS: Record<Hemisphere, Coordinates> = {north: {lat: 83, lon: -80}, south: {lat: -75, lon: 125}};

export const MIN_SCALE = 1.5;
export const MAX_SCALE = 24;

/** The view's center stays within this many degrees of the pole. */
const MAX_CENTER_DISTANCE = 90;
/** The distances, in degrees, that a framing shows around the oval's center or the pin. */
const OVAL_FRAMING_RADIUS = 40;
const PIN_FRAMING_RADIUS = 22;
const PIN_MARGIN = 11;

interface Disc {
  center: Point;
  radius: number;
}

function selectDiscs(framing: Framing, ovalCenter: Point, pinPoint: Point | null): Disc[] {
  const ovalDisc = {center: ovalCenter, radius: OVAL_FRAMING_RADIUS};
  if (pinPoint === null) {
    return [ovalDisc];
  }
  return framing === 'pin'
    ? [{center: pinPoint, radius: PIN_FRAMING_RADIUS}]
    : [ovalDisc, {center: pinPoint, radius: PIN_MARGIN}];
}

function measureDiscs(discs: Disc[], axisIndex: 0 | 1): {middle: number; span: number} {
  const min = Math.min(...discs.map(({center, radius}) => center[axisIndex] - radius));
  const max = Math.max(...discs.map(({center, radius}) => center[axisIndex] + radius));
  return {middle: (min + max) / 2, span: max - min};
}

/** Fits the framed area between the insets. Both points are in the rotated polar plane. */
export function frameViewport(
  framing: Framing,
  ovalCenter: Point,
  pinPoint: Point | null,
  {width, height, insets}: MapLayout,
): Viewport {
  const discs = selectDiscs(framing, ovalCenter, pinPoint);
  const horizontal = measureDiscs(discs, 0);
  const vertical = measureDiscs(discs, 1);
  const uncoveredHeight = height - insets.top - insets.bottom;
  const scale = Math.max(MIN_SCALE, Math.min(width / horizontal.span, uncoveredHeight / vertical.span));
  return {x: -scale * horizontal.middle, y: (insets.top - insets.bottom) / 2 - scale * vertical.middle, scale};
}

function limitCenter({x, y, scale}: Viewport): Viewport {
  'worklet';
  const excessRatio = Math.max(1, Math.hypot(x, y) / (scale * MAX_CENTER_DISTANCE));
  return {x: x / excessRatio, y: y / excessRatio, scale};
}

export function panViewport({x, y, scale}: Viewport, changeX: number, changeY: number): Viewport {
  'worklet';
  return limitCenter({x: x + changeX, y: y + changeY, scale});
}

/** Zooms by `factor` about `focus`, an offset from the center of the view. */
export function zoomViewport(viewport: Viewport, factor: number, focus: Point): Viewport {
  'worklet';
  const scale = Math.min(MAX_SCALE, Math.max(MIN_SCALE, viewport.scale * factor));
  const appliedFactor = scale / viewport.scale;
  return limitCenter({
    x: focus[0] + (viewport.x - focus[0]) * appliedFactor,
    y: focus[1] + (viewport.y - focus[1]) * appliedFactor,
    scale,
  });
}

/** Converts an offset from the center of the view to a point in the rotated polar plane. */
export function convertOffsetToPoint({x, y, scale}: Viewport, offset: Point): Point {
  'worklet';
  return [(offset[0] - x) / scale, (offset[1] - y) / scale];
}
