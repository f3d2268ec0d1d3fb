import {greatest, groups} from 'd3-array';

import {formatKp, type Formatter} from 'content/format';
import {describeStormLevel} from 'content/stormLevels';
import {computeForecastTimeline} from 'domain/forecastTimeline';
import {intersectIntervals} from 'domain/series';
import {getKpColor} from 'theme/colors';
import {WIDGET_CATALOG} from 'widgets/catalog';
import {type AxisLabel, drawKpChart, type KpBar} from 'widgets/drawings/kpChart';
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
import {createText, type Primitive} from 'widgets/primitives';

const BARS_PER_DAY = 8;
/** A day with fewer bars has no room for its name. */
const MIN_LABELED_BAR_COUNT = 3;
const SMALL_CHART = {left: MARGIN, right: RIGHT_EDGES.small, top: 72, bottom: 121};
const MEDIUM_CHART = {left: 128, right: RIGHT_EDGES.medium, top: MARGIN, bottom: 121};

interface ForecastBar extends KpBar {
  /** The bar's end if dusk falls within it, and otherwise its start. */
  viewingTime: number;
}

interface Peak {
  kp: number;
  label: string;
  timeText: string;
}

/**
 * Darkness is marked per bar, because exact times of dusk and dawn would reveal the user's position.
 * Any overlap counts, as it does for a night's peak on Forecast.
 */
function listBars({conditions, timeZone}: DrawingInput): ForecastBar[] {
  const {kpIntervals, darkIntervals} = computeForecastTimeline(conditions, timeZone, 0);
  return kpIntervals.slice(0, kpIntervals.findLastIndex(({kp}) => kp !== null) + 1).map(interval => ({
    ...interval,
    isDark: darkIntervals.some(darkness => intersectIntervals(darkness, interval) !== null),
    viewingTime: darkIntervals.some(({start}) => start > interval.start && start < interval.end)
      ? interval.end
      : interval.start,
  }));
}

/** Returns the highest dark bar, or the highest of all when none is dark. */
function findPeak(bars: ForecastBar[], {formatDate, formatTime}: Formatter): Peak | null {
  const darkBars = bars.filter(bar => bar.isDark && bar.kp !== null);
  const bar = greatest(darkBars.length > 0 ? darkBars : bars, ({kp}) => kp ?? -1);
  if (bar === undefined || bar.kp === null) {
    return null;
  }
  return {
    kp: bar.kp,
    label: bar.isDark ? 'Night peak' : 'Peak',
    timeText: `${formatDate(bar.viewingTime, 'EEE')} ${formatTime(bar.viewingTime)}`,
  };
}

function listHourLabels(bars: KpBar[], {formatHour}: Formatter): AxisLabel[] {
  return bars.filter((_bar, index) => index % 2 === 1).map(({start}) => ({text: formatHour(start), time: start}));
}

function listDayLabels(bars: KpBar[], {formatDate}: Formatter): AxisLabel[] {
  return groups(bars, bar => formatDate(bar.start, 'EEE'))
    .filter(([, dayBars]) => dayBars.length >= MIN_LABELED_BAR_COUNT)
    .map(([text, dayBars]) => ({text, time: (dayBars[0].start + dayBars[dayBars.length - 1].end) / 2}));
}

function drawSmallLayout(bars: KpBar[], peak: Peak, formatter: Formatter): Primitive[] {
  const right = RIGHT_EDGES.small;
  return [
    createText('24 h', right, HEADER_BASELINE, TEXT_STYLES.endCaption),
    createText(formatKp(peak.kp), MARGIN, 62, {...TEXT_STYLES.value, paint: getKpColor(peak.kp)}),
    createText(peak.label, right, 47, TEXT_STYLES.endCaption),
    createText(peak.timeText, right, 62, {...TEXT_STYLES.endCaption, paint: 'text', weight: 'bold'}),
    ...drawKpChart(bars, listHourLabels(bars, formatter), SMALL_CHART),
  ];
}

function drawMediumLayout(bars: KpBar[], peak: Peak, formatter: Formatter): Primitive[] {
  return [
    createText(formatKp(peak.kp), MARGIN, 62, {...TEXT_STYLES.value, paint: getKpColor(peak.kp)}),
    createText(describeStormLevel(peak.kp), MARGIN, 82, TEXT_STYLES.body),
    createText(peak.label, MARGIN, 139, TEXT_STYLES.caption),
    createText(peak.timeText, MARGIN, FOOTER_BASELINE, TEXT_STYLES.label),
    ...drawKpChart(bars, listDayLabels(bars, formatter), MEDIUM_CHART),
  ];
}

function describePeak({kp, label, timeText}: Peak, period: string): string {
  return `${label} in the next ${period}: Kp ${formatKp(kp)}, ${timeText}.`;
}

export function drawKpForecast(input: DrawingInput): WidgetContent | null {
  const {conditions, formatter} = input;
  const bars = listBars(input);
  const firstDayBars = bars.slice(0, BARS_PER_DAY);
  const peak = findPeak(bars, formatter);
  const firstDayPeak = findPeak(firstDayBars, formatter);
  if (conditions.kpForecast === null || peak === null || firstDayPeak === null) {
    return null;
  }
  return {
    updatedAt: conditions.kpForecast.updatedAt,
    summary: `${describePeak(firstDayPeak, '24 hours')} ${describePeak(peak, '3 days')}`,
    mediumFooterAnchor: 'end',
    drawing: {
      shared: [CARD_BACKGROUND, drawHeader(WIDGET_CATALOG.KpForecast.name)],
      small: drawSmallLayout(firstDayBars, firstDayPeak, formatter),
      medium: drawMediumLayout(bars, peak, formatter),
    },
  };
}
