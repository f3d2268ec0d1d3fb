import {scaleLinear} from 'd3-scale';
import type {ReactNode} from 'react';
import Svg, {G, Rect} from 'react-native-svg';

import {ChartLabel} from 'components/charts/ChartLabel';
import {CloudCell} from 'components/charts/CloudCell';
import {NowMarker} from 'components/charts/NowMarker';
import type {Formatter} from 'content/format';
import type {OutlookHour} from 'domain/outlook';
import {containsTime, findRuns} from 'domain/series';
import type {Verdict} from 'domain/verdict';
import {type ColorToken, PALETTE, VERDICT_COLORS} from 'theme/colors';

const LABEL_WIDTH = 44;
const CHART_HEIGHT = 110;
const BAR_GAP = 4;
const ROW_Y = {auroraBase: 50, cloud: 58, moon: 81, axis: 106};
const CLOUD_HEIGHT = 12;
const MOON_HEIGHT = 4;
const PAST_OPACITY = 0.4;
const MIN_TICK_SPACING = 44;

/** Each verdict has its own range of bar heights, so that height and color never contradict each other. */
const BAR_HEIGHT_SCALES: Record<Verdict, (viewProbability: number) => number> = {
  None: scaleLinear([0, 7], [4, 11]).clamp(true),
  Possible: scaleLinear([3, 10], [14, 21]).clamp(true),
  Visible: scaleLinear([10, 50], [25, 39]).clamp(true),
  Overhead: scaleLinear([30, 80], [42, 48]).clamp(true),
};

interface TonightChartProps {
  width: number;
  hours: OutlookHour[];
  time: number;
  formatter: Formatter;
  isStale: boolean;
}

function getBarColor(verdict: Verdict, isStale: boolean): ColorToken {
  if (verdict === 'None') {
    return 'divider';
  }
  return isStale ? 'text.stale' : VERDICT_COLORS[verdict];
}

export function TonightChart({width, hours, time, formatter, isStale}: TonightChartProps): ReactNode {
  const span = {start: hours[0].start, end: hours[hours.length - 1].end};
  const scaleTime = scaleLinear([span.start, span.end], [LABEL_WIDTH, width + BAR_GAP]);
  const hourWidth = scaleTime(hours[0].end) - LABEL_WIDTH;
  const barWidth = hourWidth - BAR_GAP;
  const hoursPerTick = 3 * hourWidth >= MIN_TICK_SPACING ? 3 : 6;

  function renderHour({start, end, verdict, viewProbability, cloudTotal}: OutlookHour): ReactNode {
    const x = scaleTime(start);
    const barHeight = verdict === null ? 0 : BAR_HEIGHT_SCALES[verdict](viewProbability ?? 0);
    return (
      <G key={start} opacity={end <= time ? PAST_OPACITY : 1}>
        {verdict !== null && (
          <Rect
            x={x}
            y={ROW_Y.auroraBase - barHeight}
            width={barWidth}
            height={barHeight}
            rx={Math.min(4, barHeight / 2)}
            fill={PALETTE[getBarColor(verdict, isStale)]}
          />
        )}
        {cloudTotal !== null && (
          <CloudCell x={x} y={ROW_Y.cloud} width={barWidth} height={CLOUD_HEIGHT} cloudTotal={cloudTotal} />
        )}
      </G>
    );
  }

  function renderMoonTrack(trackHours: OutlookHour[], color: ColorToken, opacity: number): ReactNode {
    const x = scaleTime(trackHours[0].start);
    const trackWidth = trackHours.length * hourWidth - BAR_GAP;
    return (
      <Rect
        key={x}
        x={x}
        y={ROW_Y.moon}
        width={trackWidth}
        height={MOON_HEIGHT}
        rx={2}
        fill={PALETTE[color]}
        opacity={opacity}
      />
    );
  }

  return (
    <Svg width={width} height={CHART_HEIGHT}>
      <ChartLabel x={0} y={ROW_Y.auroraBase - 3}>
        Aurora
      </ChartLabel>
      <ChartLabel x={0} y={ROW_Y.cloud + 10}>
        Cloud
      </ChartLabel>
      <ChartLabel x={0} y={ROW_Y.moon + 6}>
        Moon
      </ChartLabel>
      {hours.map(renderHour)}
      {hours.every(hour => hour.cloudTotal === null) && (
        <ChartLabel x={LABEL_WIDTH} y={ROW_Y.cloud + 10}>
          No forecast
        </ChartLabel>
      )}
      {renderMoonTrack(hours, 'surface.raised', 1)}
      {findRuns(hours, hour => hour.moon.altitude > 0).map(run =>
        renderMoonTrack(run, 'moon', 0.35 + 0.65 * run[0].moon.fraction),
      )}
      {hours
        .slice(0, -1)
        .filter(({start}) => Number(formatter.formatDate(start, 'H')) % hoursPerTick === 0)
        .map(({start}) => (
          <ChartLabel key={start} x={scaleTime(start) + barWidth / 2} y={ROW_Y.axis} anchor="middle">
            {formatter.formatHour(start)}
          </ChartLabel>
        ))}
      {containsTime(span, time) && <NowMarker x={scaleTime(time) - BAR_GAP / 2} top={1} bottom={ROW_Y.moon + 9} />}
    </Svg>
  );
}
