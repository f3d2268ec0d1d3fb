/** The shapes that every widget is drawn from. Coordinates are points from the top left corner. */
import type {PaintName} from 'theme/widgets';
import {roundToDigits} from 'utils/math';

export type WidgetSize = 'small' | 'medium';

export const WIDGET_HEIGHT = 170;
export const WIDGET_WIDTHS: Record<WidgetSize, number> = {small: 170, medium: 364};

export type Box = [x: number, y: number, width: number, height: number];

/** Each box is filled separately, so a gradient restarts in each one. */
interface RectanglesPrimitive {
  type: 'rectangles';
  paint: PaintName;
  boxes: Box[];
  radius: number;
}

/** Each ring is `[x0, y0, x1, y1, ...]`. The rings are filled together, by the even-odd rule. */
interface PolygonPrimitive {
  type: 'polygon';
  paint: PaintName;
  rings: number[][];
}

/** Each segment is `[x0, y0, x1, y1, ...]`. */
interface LinePrimitive {
  type: 'line';
  paint: PaintName;
  segments: number[][];
  lineWidth: number;
}

export interface TextPrimitive {
  type: 'text';
  paint: PaintName;
  text: string;
  x: number;
  /** The baseline. */
  y: number;
  fontSize: number;
  weight: 'regular' | 'bold';
  anchor: 'start' | 'middle' | 'end';
}

export type Primitive = RectanglesPrimitive | PolygonPrimitive | LinePrimitive | TextPrimitive;

/** Both sizes draw `shared` first. The small size crops it, so artwork is stored once. */
export type Drawing = Record<'shared' | WidgetSize, Primitive[]>;

export type TextStyle = Pick<TextPrimitive, 'paint' | 'fontSize' | 'weight'> & Partial<Pick<TextPrimitive, 'anchor'>>;

function roundCoordinate(value: number): number {
  return roundToDigits(value, 1);
}

export function createRectangles(paint: PaintName, boxes: Box[], radius = 0): RectanglesPrimitive {
  return {
    type: 'rectangles',
    paint,
    boxes: boxes.map(box => box.map(roundCoordinate) as Box),
    radius: roundCoordinate(radius),
  };
}

export function createCircle(paint: PaintName, x: number, y: number, radius: number): RectanglesPrimitive {
  return createRectangles(paint, [[x - radius, y - radius, 2 * radius, 2 * radius]], radius);
}

export function createPolygon(paint: PaintName, rings: number[][]): PolygonPrimitive {
  return {type: 'polygon', paint, rings: rings.map(ring => ring.map(roundCoordinate))};
}

export function createLine(paint: PaintName, segments: number[][], lineWidth: number): LinePrimitive {
  return {
    type: 'line',
    paint,
    segments: segments.map(segment => segment.map(roundCoordinate)),
    lineWidth: roundCoordinate(lineWidth),
  };
}

export function createText(text: string, x: number, y: number, style: TextStyle): TextPrimitive {
  return {type: 'text', text, x: roundCoordinate(x), y: roundCoordinate(y), anchor: 'start', ...style};
}
