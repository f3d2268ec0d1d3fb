import {range} from 'd3-array';

import {capitalizeText, formatPercent} from 'content/format';
import {describeCloud} from 'content/sky';
import {CLOUD_CREDIT, describeCloudTrend} from 'content/widgets';
import {type CloudHour, findCloudHour} from 'domain/cloud';
import {containsTime} from 'domain/series';
import {computeSunAltitude} from 'domain/sky';
import type {Coordinates} from 'domain/sphere';
import {HOUR_MS} from 'utils/duration';
import {WIDGET_CATALOG} from 'widgets/catalog';
import {drawSkyIcon, type IconTransform} from 'widgets/drawings/icons';
import {
  CARD_BACKGROUND,
  drawHeader,
  type DrawingInput,
  FOOTER_BASELINE,
  HEADER_BASELINE,
  MARGIN,
  RIGHT_EDGES,
  TEXT_STYLES,
  type WidgetContent,
} from 'widgets/drawings/layout';
import {createText, type Primitive, type WidgetSize} from 'widgets/primitives';

const COLUMN_STEP_MS = 2 * HOUR_MS;
/** The distance from the margin to the center of the outer columns. */
const COLUMN_INSET = 14;
const COLUMN_LAYOUTS = {small: {count: 4, labelBaseline: 106}, medium: {count: 8, labelBaseline: 87}};

function drawHourIcon(hour: CloudHour, observer: Coordinates, transform: IconTransform): Primitive[] {
  return drawSkyIcon(hour.cloudTotal, computeSunAltitude(observer, hour.time + HOUR_MS / 2) < 0, transform);
}

/** `hours` start with the current hour, and the columns with the one after it. */
function drawColumns(size: WidgetSize, hours: CloudHour[], {conditions, formatter}: DrawingInput): Primitive[] {
  const {count, labelBaseline} = COLUMN_LAYOUTS[size];
  const step = (RIGHT_EDGES[size] - MARGIN - 2 * COLUMN_INSET) / (count - 1);
  return range(count).flatMap(index => {
    const x = MARGIN + COLUMN_INSET + index * step;
    const time = hours[0].time + HOUR_MS + index * COLUMN_STEP_MS;
    const hour = findCloudHour(hours, time);
    const percentStyle = {...TEXT_STYLES.label, anchor: 'middle'} as const;
    return [
      createText(formatter.formatHour(time), x, labelBaseline, {...TEXT_STYLES.caption, anchor: 'middle'}),
      ...(hour ? drawHourIcon(hour, conditions.observer, {x, y: labelBaseline + 17, scale: 1}) : []),
      ...(size === 'medium' ? [createText(formatPercent(hour?.cloudTotal), x, labelBaseline + 45, percentStyle)] : []),
    ];
  });
}

export function drawCloudCover(input: DrawingInput): WidgetContent | null {
  const {cloud, cloudForecast, observer} = input.conditions;
  if (cloud === null || cloudForecast === null) {
    return null;
  }
  const {time, cloudTotal} = cloud.value;
  const span = {start: time, end: time + COLUMN_LAYOUTS.medium.count * COLUMN_STEP_MS};
  const hours = cloudForecast.value.filter(hour => containsTime(span, hour.time));
  const skyText = capitalizeText(describeCloud(cloudTotal));
  const trendText = describeCloudTrend(hours, input.formatter);
  return {
    updatedAt: cloud.updatedAt,
    summary: `${skyText}, ${formatPercent(cloudTotal)}. ${trendText}. Weather data by ${CLOUD_CREDIT}.`,
    mediumFooterAnchor: 'end',
    drawing: {
      shared: [CARD_BACKGROUND, createText(formatPercent(cloudTotal), MARGIN, 62, TEXT_STYLES.value)],
      small: [
        drawHeader('Cloud'),
        createText(CLOUD_CREDIT, RIGHT_EDGES.small, HEADER_BASELINE, TEXT_STYLES.endCaption),
        ...drawHourIcon(cloud.value, observer, {x: 137, y: 51, scale: 1.4}),
        createText(trendText, MARGIN, 82, TEXT_STYLES.body),
        ...drawColumns('small', hours, input),
      ],
      medium: [
        drawHeader(WIDGET_CATALOG.CloudCover.name),
        ...drawHourIcon(cloud.value, observer, {x: 328, y: 38, scale: 1.7}),
        createText(skyText, 298, 35, {...TEXT_STYLES.label, anchor: 'end'}),
        createText(trendText, 298, 53, {...TEXT_STYLES.body, anchor: 'end'}),
        ...drawColumns('medium', hours, input),
        createText(CLOUD_CREDIT, MARGIN, FOOTER_BASELINE, TEXT_STYLES.caption),
      ],
    },
  };
}
