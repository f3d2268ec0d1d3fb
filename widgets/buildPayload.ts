import {max} from 'd3-array';

import {createFormatter, type DisplaySettings} from 'content/format';
import {computeConditions, type Conditions} from 'domain/conditions';
import type {FeedData} from 'domain/feedData';
import {isFresh} from 'domain/freshness';
import type {NamedLocation} from 'domain/location';
import {getObserver} from 'domain/observer';
import {STALE_WIDGET_PAINTS, WIDGET_PAINTS} from 'theme/widgets';
import {memoizeByKey} from 'utils/memoizeByKey';
import {WIDGET_KINDS, type WidgetKind} from 'widgets/catalog';
import {drawAuroraOval} from 'widgets/drawings/auroraOval';
import {drawCloudCover} from 'widgets/drawings/cloudCover';
import {drawKpForecast} from 'widgets/drawings/kpForecast';
import {drawLiveConditions} from 'widgets/drawings/liveConditions';
import type {MessageState} from 'widgets/drawings/message';
import type {WidgetPayload, WidgetTimeline} from 'widgets/payload';
import {buildMessageTimeline, buildWidgetTimeline} from 'widgets/timeline';

interface PayloadInput {
  location: NamedLocation;
  feedData: FeedData;
  time: number;
  displaySettings: DisplaySettings;
  deviceTimeZone: string;
  /** Null when Pro does not expire. */
  proExpiresAt: number | null;
}

function createPayload(getTimeline: (kind: WidgetKind) => WidgetTimeline): WidgetPayload {
  const timelines = Object.fromEntries(WIDGET_KINDS.map(kind => [kind, getTimeline(kind)]));
  return {paints: WIDGET_PAINTS, stalePaints: STALE_WIDGET_PAINTS, timelines: timelines as WidgetPayload['timelines']};
}

/** Stale data yields no verdict, so the last known one is computed at the time of the newest Kp or grid. */
function computeLastKnownConditions(conditions: Conditions, feedData: FeedData): Conditions {
  const {liveKp, minuteKp, kp, observer, time} = conditions;
  const updatedAt = max([minuteKp?.updatedAt, kp?.updatedAt, feedData.oval?.value.observedAt], value => value);
  if (liveKp !== null || updatedAt === undefined || isFresh(updatedAt, time)) {
    return conditions;
  }
  return computeConditions(feedData, observer, updatedAt);
}

/** Builds the four widgets of a Pro user, in both sizes. */
export function buildPayload(input: PayloadInput): WidgetPayload {
  const {location, feedData, time, displaySettings, deviceTimeZone, proExpiresAt} = input;
  const {timeZone} = location;
  const formatterOptions = {...displaySettings, deviceTimeZone, currentTime: time};
  const conditions = computeConditions(feedData, getObserver(location), time);
  const forecastInput = {conditions, timeZone, formatter: createFormatter({...formatterOptions, timeZone})};
  const measurementInput = {...forecastInput, conditions: computeLastKnownConditions(conditions, feedData)};
  const contents = {
    LiveConditions: drawLiveConditions(measurementInput),
    AuroraOval: drawAuroraOval(measurementInput),
    KpForecast: drawKpForecast(forecastInput),
    CloudCover: drawCloudCover(forecastInput),
  };
  const formatter = createFormatter({...formatterOptions, timeZone: deviceTimeZone});
  return createPayload(kind => buildWidgetTimeline(kind, contents[kind], {time, proExpiresAt, formatter}));
}

/** Returns the payload in which every widget shows the message of `state`. */
export const getMessagePayload = memoizeByKey((state: MessageState) =>
  createPayload(kind => buildMessageTimeline(kind, state)),
);
