export const MAX_SCALE = 6;

interface Size {
  width: number;
  height: number;
}

/** An offset from the center of the viewport. */
export interface Offset {
  x: number;
  y: number;
}

/** The transform of the photo: the offset of its center, and its scale. */
export interface Zoom extends Offset {
  scale: number;
}

interface ZoomBounds {
  viewport: Size;
  /** The size of the photo at scale 1. */
  photo: Size;
}

export const FITTED_ZOOM: Zoom = {x: 0, y: 0, scale: 1};

export function computeZoomBounds(viewport: Size, aspectRatio: number): ZoomBounds {
  const width = Math.min(viewport.width, viewport.height * aspectRatio);
  return {viewport, photo: {width, height: width / aspectRatio}};
}

function limitOffset(offset: number, overflow: number): number {
  'worklet';
  return overflow > 0 ? Math.min(overflow / 2, Math.max(-overflow / 2, offset)) : 0;
}

/** Moves the photo by `change`, as far as its edges stay outside the viewport. */
export function translateZoom({x, y, scale}: Zoom, change: Offset, {viewport, photo}: ZoomBounds): Zoom {
  'worklet';
  return {
    x: limitOffset(x + change.x, scale * photo.width - viewport.width),
    y: limitOffset(y + change.y, scale * photo.height - viewport.height),
    scale,
  };
}

/** Multiplies the scale by `factor`. The part of the photo at `focalPoint` stays there. */
export function scaleZoom(zoom: Zoom, factor: number, focalPoint: Offset, bounds: ZoomBounds): Zoom {
  'worklet';
  const scale = Math.min(MAX_SCALE, Math.max(1, zoom.scale * factor));
  const growth = scale / zoom.scale - 1;
  const change = {x: growth * (zoom.x - focalPoint.x), y: growth * (zoom.y - focalPoint.y)};
  return translateZoom({x: zoom.x, y: zoom.y, scale}, change, bounds);
}
