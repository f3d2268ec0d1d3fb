import {scaleLinear} from 'd3-scale';
import type {ReactNode} from 'react';
import Svg, {Circle, Path, Rect} from 'react-native-svg';

import {ChartLabel} from 'components/charts/ChartLabel';
import {TouchReadout} from 'components/charts/TouchReadout';
import {describeWindSegment, summarizeWindTransit} from 'content/forecast/windTransit';
import {formatNumber, type Formatter} from 'content/format';
import type {Readout} from 'content/readout';
import type {WindSegment, WindTransit} from 'domain/windTransit';
import {CHART_COLORS} from 'theme/charts';
import {PALETTE} from 'theme/colors';

const CHART_HEIGHT = 52;
const CENTER_Y = 15;
const LABEL_Y = 48;
const BODY_RADIUS = 14;
const L1_X = 56;
const PATH_START_X = L1_X + 14;
const BAR_WIDTH_FRACTION = 0.7;
const BAR_HEIGHTS = {south: 20, north: 10};

const getSouthOpacity = scaleLinear([0, -10], [0.45, 1]).clamp(true);

interface WindTransitChartProps {
  width: number;
  transit: WindTransit | null;
  formatter: Formatter;
  isStale: boolean;
}

/** The Sun, L1 and Earth, with one bar for each segment of the wind between the last two. */
export function WindTransitChart({width, transit, formatter, isStale}: WindTransitChartProps): ReactNode {
  const earthX = width - BODY_RADIUS - 1;
  const pathWidth = earthX - BODY_RADIUS - 6 - PATH_START_X;
  const segments = transit?.segments ?? [];
  const segmentWidth = pathWidth / segments.length;

  function getSegmentX(segment: WindSegment): number {
    return PATH_START_X + (segments.indexOf(segment) + 0.5) * segmentWidth;
  }

  function describeSegment(segment: WindSegment): Readout {
    return describeWindSegment(segment, formatter);
  }

  function renderSegment(segment: WindSegment, index: number): ReactNode {
    const {bz} = segment;
    const centerX = getSegmentX(segment);
    if (bz === null) {
      return <Circle key={index} cx={centerX} cy={CENTER_Y} r={1} fill={PALETTE['text.stale']} />;
    }
    const isSouth = bz < 0;
    const barWidth = BAR_WIDTH_FRACTION * segmentWidth;
    const barHeight = isSouth ? BAR_HEIGHTS.south : BAR_HEIGHTS.north;
    const color = isSouth ? CHART_COLORS.bzSouth : CHART_COLORS.bzNorth;
    return (
      <Rect
        key={index}
        x={centerX - barWidth / 2}
        y={CENTER_Y - barHeight / 2}
        width={barWidth}
        height={barHeight}
        rx={2}
        fill={PALETTE[isStale ? 'text.stale' : color]}
        opacity={isSouth ? getSouthOpacity(bz) : 1}
      />
    );
  }

  return (
    <TouchReadout
      summary={summarizeWindTransit(transit)}
      items={segments}
      getItemX={getSegmentX}
      describeItem={describeSegment}
      width={width}
      cursorHeight={2 * CENTER_Y}
      testID="wind-chart">
      <Svg width={width} height={CHART_HEIGHT}>
        <Circle cx={BODY_RADIUS} cy={CENTER_Y} r={BODY_RADIUS} fill={PALETTE[CHART_COLORS.sun]} />
        <ChartLabel x={BODY_RADIUS} y={LABEL_Y} anchor="middle">
          Sun
        </ChartLabel>
        <Path d={`M${L1_X - 8} ${CENTER_Y}l8 -8l8 8l-8 8Z`} fill={PALETTE.text} />
        <ChartLabel x={L1_X} y={LABEL_Y} anchor="middle">
          L1
        </ChartLabel>
        {segments.map(renderSegment)}
        {transit && (
          <ChartLabel x={PATH_START_X + pathWidth / 2} y={LABEL_Y} anchor="middle" color="text.muted">
            {`${formatNumber(transit.travelMinutes)} min trip`}
          </ChartLabel>
        )}
        <Circle cx={earthX} cy={CENTER_Y} r={BODY_RADIUS} fill={PALETTE[CHART_COLORS.earth]} />
        <ChartLabel x={width} y={LABEL_Y} anchor="end">
          Earth
        </ChartLabel>
      </Svg>
    </TouchReadout>
  );
}
