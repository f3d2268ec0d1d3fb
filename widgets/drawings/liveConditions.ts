import {formatBz, formatKp, formatPercent} from 'content/format';
import {CLOUD_CREDIT, composeShortAdvice} from 'content/widgets';
import {isOvercast} from 'domain/cloud';
import type {Conditions} from 'domain/conditions';
import type {Reading} from 'domain/freshness';
import {computeSunAltitude} from 'domain/sky';
import {VERDICT_COLORS} from 'theme/colors';
import {
  drawHeader,
  type DrawingInput,
  FOOTER_BASELINE,
  HEADER_BASELINE,
  MARGIN,
  RIGHT_EDGES,
  TEXT_STYLES,
  type WidgetContent,
} from 'widgets/drawings/layout';
import {drawSky, type SkyPaint} from 'widgets/drawings/sky';
import {createText, type Primitive} from 'widgets/primitives';

const VALUE_BASELINE = 119;
const LABEL_BASELINE = 138;
const METRIC_COLUMN_WIDTH = 68;

interface Metric {
  label: string;
  valueText: string;
  reading: Reading<unknown> | null;
}

function selectSkyPaint({visibility, observer, time}: Conditions): SkyPaint {
  if (visibility.isDark) {
    return 'nightSky';
  }
  return computeSunAltitude(observer, time) < 0 ? 'twilightSky' : 'daySky';
}

function listMetrics({conditions: {bz, windSpeed, cloud}, formatter}: DrawingInput): Metric[] {
  return [
    {label: 'Bz, nT', valueText: formatBz(bz?.value), reading: bz},
    {label: `Wind, ${formatter.speedUnit}`, valueText: formatter.formatSpeed(windSpeed?.value), reading: windSpeed},
    {label: 'Cloud', valueText: formatPercent(cloud?.value.cloudTotal), reading: cloud},
  ];
}

function drawMetrics(metrics: Metric[]): Primitive[] {
  return metrics.flatMap(({label, valueText, reading}, index) => {
    const right = RIGHT_EDGES.medium - (metrics.length - 1 - index) * METRIC_COLUMN_WIDTH;
    const paint = reading === null || reading.isStale ? 'text.stale' : 'text';
    return [
      createText(valueText, right, VALUE_BASELINE, {...TEXT_STYLES.metric, paint, anchor: 'end'}),
      createText(label, right, LABEL_BASELINE, TEXT_STYLES.endCaption),
    ];
  });
}

function describeMetric({label, valueText, reading}: Metric): string {
  if (reading === null) {
    return `${label}: no data.`;
  }
  return `${label}: ${valueText}${reading.isStale ? ', out of date' : ''}.`;
}

export function drawLiveConditions(input: DrawingInput): WidgetContent | null {
  const {conditions, timeZone, formatter} = input;
  const {liveKp, grid, cloud, visibility} = conditions;
  const {verdict} = visibility;
  const updatedAt = liveKp?.updatedAt ?? grid?.observedAt;
  if (verdict === null || updatedAt === undefined) {
    return null;
  }
  const advice = composeShortAdvice(conditions, timeZone, formatter);
  const metrics = listMetrics(input);
  const kpText = `Kp ${formatKp(liveKp?.value)}`;
  const kpStyle = {...TEXT_STYLES.label, anchor: 'end'} as const;
  const verdictPaint = verdict === 'None' ? 'text' : VERDICT_COLORS[verdict];
  return {
    updatedAt,
    summary: `Aurora: ${verdict}. ${advice}. ${kpText}. ${metrics.map(describeMetric).join(' ')}`,
    mediumFooterAnchor: 'start',
    drawing: {
      shared: [
        ...drawSky(selectSkyPaint(conditions), verdict, isOvercast(cloud?.value.cloudTotal ?? null)),
        drawHeader('Aurora'),
        createText(verdict, MARGIN, VALUE_BASELINE, {...TEXT_STYLES.verdict, paint: verdictPaint}),
        createText(advice, MARGIN, LABEL_BASELINE, TEXT_STYLES.body),
      ],
      small: [createText(kpText, RIGHT_EDGES.small, HEADER_BASELINE, kpStyle)],
      medium: [
        createText(kpText, RIGHT_EDGES.medium, HEADER_BASELINE, kpStyle),
        ...drawMetrics(metrics),
        createText(CLOUD_CREDIT, RIGHT_EDGES.medium, FOOTER_BASELINE, {...TEXT_STYLES.endCaption, paint: 'text.stale'}),
      ],
    },
  };
}
