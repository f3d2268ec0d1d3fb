/** The states that a widget goes through without the app running. */
import type {Formatter} from 'content/format';
import {isFresh, STALE_AFTER_MS} from 'domain/freshness';
import {DEEP_LINKS} from 'routes';
import {WIDGET_CATALOG, type WidgetKind} from 'widgets/catalog';
import {FOOTER_BASELINE, MARGIN, RIGHT_EDGES, TEXT_STYLES, type WidgetContent} from 'widgets/drawings/layout';
import {drawMessage, MESSAGES, type MessageState} from 'widgets/drawings/message';
import type {WidgetEntry, WidgetTimeline} from 'widgets/payload';
import {createText, type Drawing} from 'widgets/primitives';

const EMPTY_DRAWING: Drawing = {shared: [], small: [], medium: []};

interface TimelineOptions {
  time: number;
  /** Null when Pro does not expire. */
  proExpiresAt: number | null;
  /** Writes times in the device's time zone, so that they compare with the clock on the home screen. */
  formatter: Formatter;
}

function drawFooter(smallText: string, mediumText: string, anchor: WidgetContent['mediumFooterAnchor']): Drawing {
  const mediumX = anchor === 'start' ? MARGIN : RIGHT_EDGES.medium;
  return {
    shared: [],
    small: [createText(smallText, MARGIN, FOOTER_BASELINE, TEXT_STYLES.caption)],
    medium: [createText(mediumText, mediumX, FOOTER_BASELINE, {...TEXT_STYLES.caption, anchor})],
  };
}

function createMessageEntry(kind: WidgetKind, state: MessageState, startsAt: number): WidgetEntry {
  const {name, url} = WIDGET_CATALOG[kind];
  return {
    state,
    startsAt,
    url: state === 'locked' ? DEEP_LINKS.paywall : url,
    accessibilityLabel: `${name}. ${MESSAGES[state].title}. ${MESSAGES[state].action}.`,
    overlay: drawMessage(name, state),
  };
}

export function buildMessageTimeline(kind: WidgetKind, state: MessageState): WidgetTimeline {
  return {content: EMPTY_DRAWING, entries: [createMessageEntry(kind, state, 0)]};
}

function buildContentTimeline(kind: WidgetKind, content: WidgetContent, options: TimelineOptions): WidgetTimeline {
  const {name, url} = WIDGET_CATALOG[kind];
  const {drawing, summary, updatedAt, mediumFooterAnchor} = content;
  const timeText = options.formatter.formatTime(updatedAt);
  // The stale entry can stay on screen for days, so it names the date.
  const dateTimeText = `${options.formatter.formatDate(updatedAt, 'd MMM')}, ${timeText}`;
  const currentEntry: WidgetEntry = {
    state: 'current',
    startsAt: 0,
    url,
    accessibilityLabel: `${name}. ${summary} Updated ${timeText}.`,
    overlay: drawFooter(`Updated ${timeText}`, `Updated ${timeText}`, mediumFooterAnchor),
  };
  const staleEntry: WidgetEntry = {
    state: 'stale',
    startsAt: updatedAt + STALE_AFTER_MS + 1,
    url,
    accessibilityLabel: `${name}. Out of date, last updated ${dateTimeText}. ${summary}`,
    overlay: drawFooter(`Updated ${dateTimeText}`, `Last updated ${dateTimeText}`, mediumFooterAnchor),
  };
  const entries = isFresh(updatedAt, options.time) ? [currentEntry, staleEntry] : [{...staleEntry, startsAt: 0}];
  return {content: drawing, entries};
}

/** `content` is null when the widget has no data. */
export function buildWidgetTimeline(
  kind: WidgetKind,
  content: WidgetContent | null,
  options: TimelineOptions,
): WidgetTimeline {
  const {proExpiresAt} = options;
  const timeline = content ? buildContentTimeline(kind, content, options) : buildMessageTimeline(kind, 'noData');
  if (proExpiresAt === null) {
    return timeline;
  }
  const proEntries = timeline.entries.filter(entry => entry.startsAt < proExpiresAt);
  return {...timeline, entries: [...proEntries, createMessageEntry(kind, 'locked', proExpiresAt)]};
}
