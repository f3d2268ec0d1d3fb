/** The data that the app publishes to the widgets. targets/widget/Payload.swift declares the same fields. */
import type {Paints} from 'theme/widgets';
import type {WidgetKind} from 'widgets/catalog';
import type {Drawing, Primitive, WidgetSize} from 'widgets/primitives';

type WidgetState = 'current' | 'stale' | 'noData' | 'locked';

/** One state of a widget, from `startsAt` until the next entry starts. */
export interface WidgetEntry {
  state: WidgetState;
  startsAt: number;
  url: string;
  accessibilityLabel: string;
  /** Drawn on top of the timeline's `content` in the current and stale states, and alone in the others. */
  overlay: Drawing;
}

export interface WidgetTimeline {
  content: Drawing;
  /** In ascending order of `startsAt`, and never empty. */
  entries: WidgetEntry[];
}

export interface WidgetPayload {
  paints: Paints;
  stalePaints: Paints;
  timelines: Record<WidgetKind, WidgetTimeline>;
}

/** One widget, in one size, at one time. */
export interface WidgetFrame extends Pick<WidgetEntry, 'state' | 'url' | 'accessibilityLabel'> {
  size: WidgetSize;
  primitives: Primitive[];
  paints: Paints;
}

export function selectFrame(payload: WidgetPayload, kind: WidgetKind, size: WidgetSize, time: number): WidgetFrame {
  const {content, entries} = payload.timelines[kind];
  const {state, url, accessibilityLabel, overlay} = entries.findLast(entry => entry.startsAt <= time) ?? entries[0];
  const drawings = state === 'current' || state === 'stale' ? [content, overlay] : [overlay];
  return {
    state,
    url,
    accessibilityLabel,
    size,
    primitives: drawings.flatMap(drawing => [...drawing.shared, ...drawing[size]]),
    paints: state === 'stale' ? payload.stalePaints : payload.paints,
  };
}
