/** The layout constants and types that the four widgets share. */
import type {Formatter} from 'content/format';
import type {Conditions} from 'domain/conditions';
import {
  createRectangles,
  createText,
  type Drawing,
  type Primitive,
  type TextStyle,
  WIDGET_HEIGHT,
  WIDGET_WIDTHS,
} from 'widgets/primitives';

export const MARGIN = 16;
export const RIGHT_EDGES = {small: WIDGET_WIDTHS.small - MARGIN, medium: WIDGET_WIDTHS.medium - MARGIN};
export const HEADER_BASELINE = 27;
export const FOOTER_BASELINE = 156;

export const TEXT_STYLES = {
  value: {paint: 'text', fontSize: 32, weight: 'bold'},
  verdict: {paint: 'text', fontSize: 28, weight: 'bold'},
  metric: {paint: 'text', fontSize: 21, weight: 'bold'},
  label: {paint: 'text', fontSize: 13, weight: 'bold'},
  body: {paint: 'text', fontSize: 13, weight: 'regular'},
  caption: {paint: 'text.muted', fontSize: 11, weight: 'regular'},
  endCaption: {paint: 'text.muted', fontSize: 11, weight: 'regular', anchor: 'end'},
} satisfies Record<string, TextStyle>;

export const CARD_BACKGROUND = createRectangles('card', [[0, 0, WIDGET_WIDTHS.medium, WIDGET_HEIGHT]]);

export interface DrawingInput {
  conditions: Conditions;
  /** The location's time zone, in which `formatter` writes times. */
  timeZone: string;
  formatter: Formatter;
}

/** A widget's picture of its data, without the time of the update. */
export interface WidgetContent {
  drawing: Drawing;
  /** The same information in sentences, for screen readers. */
  summary: string;
  /** The time from which the age of the data counts. */
  updatedAt: number;
  /** The bottom corner that the medium size leaves free for the time of the update. */
  mediumFooterAnchor: 'start' | 'end';
}

export function drawHeader(title: string, x = MARGIN): Primitive {
  return createText(title, x, HEADER_BASELINE, TEXT_STYLES.label);
}
