/** The part of the polar plane that a map shows. Functions marked as worklets also run in gesture callbacks. */
import type {Point} from 'domain/map/projection';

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

export interface MapLayout {
  width: number;
  height: number;
  insets: MapInsets;
}

export const MIN_SCALE = 1.5;
export const MAX_SCALE = 24;

/** The view's center stays within this many degrees of the pole. */
const MAX_CENTER_DISTANCE = 90;
/** The distances, in degrees, that a framing shows around the pole or the pin. */
const OVAL_FRAMING_RADIUS = 44;
const PIN_FRAMING_RADIUS = 22;
const PIN_MARGIN = 11;

/** `pinPoint` is in the rotated polar plane, straight above or below the pole. */
export function frameViewport(framing: Framing, pinPoint: Point | null, {width, height, insets}: MapLayout): Viewport {
  const openHeight = height - insets.top - insets.bottom;
  const openCenterY = (insets.top - insets.bottom) / 2;
  const pinY = pinPoint?.[1] ?? 0;
  if (framing === 'pin' && pinPoint !== null) {
    const scale = Math.max(MIN_SCALE, Math.min(width, openHeight) / (2 * PIN_FRAMING_RADIUS));
    return {x: 0, y: openCenterY - scale * pinY, scale};
  }
  const minY = Math.min(-OVAL_FRAMING_RADIUS, pinY - PIN_MARGIN);
  const maxY = Math.max(OVAL_FRAMING_RADIUS, pinY + PIN_MARGIN);
  const scale = Math.max(MIN_SCALE, Math.min(width / (2 * OVAL_FRAMING_RADIUS), openHeight / (maxY - minY)));
  return {x: 0, y: openCenterY - (scale * (minY + maxY)) / 2, scale};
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
