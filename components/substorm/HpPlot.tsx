import {extent} from 'd3-array';
import {scaleLinear} from 'd3-scale';
import {area, symbol, symbolTriangle} from 'd3-shape';
import {type ReactNode, useId} from 'react';
import {Circle, Defs, LinearGradient, Path, Stop} from 'react-native-svg';

import {ChartLabel} from 'components/charts/ChartLabel';
import type {ChartScale} from 'components/charts/kpScale';
import {buildLinePath, splitAtGaps} from 'components/charts/seriesPath';
import {formatNumber} from 'content/format';
import type {ValueSample} from 'domain/series';
import type {SubstormTimeline} from 'domain/substormTimeline';
import {CHART_COLORS} from 'theme/charts';
import {PALETTE} from 'theme/colors';
import {MINUTE_MS} from 'utils/duration';

const MAX_STEP_MS = 3 * MINUTE_MS;
/** Keeps the noise of a quiet night from filling the plot. */
const MIN_RANGE_NT = 30;
/** The room below the lowest sample, which a rise marker needs. */
const BOTTOM_PADDING = 18;
const RISE_MARKER_PATH = symbol(symbolTriangle, 44)() ?? '';

interface HpPlotProps {
  timeline: SubstormTimeline;
  scaleTime: ChartScale;
  top: number;
  bottom: number;
  isStale: boolean;
}

function createHpScale(samples: ValueSample[], top: number, bottom: number): ChartScale {
  const [minHp = 0, maxHp = 0] = extent(samples, sample => sample.value);
  const marginNt = Math.max(0, MIN_RANGE_NT - (maxHp - minHp)) / 2;
  return scaleLinear([minHp - marginNt, maxHp + marginNt], [bottom - BOTTOM_PADDING, top]);
}

/** The Hp line with its newest value, and a marker under each sudden rise. */
export function HpPlot({timeline: {span, hpSamples, rises}, scaleTime, top, bottom, isStale}: HpPlotProps): ReactNode {
  const gradientId = useId();
  const newest = hpSamples.at(-1);
  if (newest === undefined) {
    return (
      <ChartLabel x={scaleTime(span.end) / 2} y={(top + bottom) / 2} anchor="middle">
        No Hp in the last 6 hours
      </ChartLabel>
    );
  }
  const scaleHp = createHpScale(hpSamples, top, bottom);
  const segments = splitAtGaps(hpSamples, MAX_STEP_MS);
  const buildAreaPath = area<ValueSample>(
    sample => scaleTime(sample.time),
    bottom,
    sample => scaleHp(sample.value),
  ).digits(1);
  const lineColor = PALETTE[isStale ? 'text.stale' : CHART_COLORS.hp];
  const riseColor = PALETTE[isStale ? 'text.stale' : CHART_COLORS.hpRise];
  const valueColor = isStale ? 'text.stale' : 'text';
  return (
    <>
      <Defs>
        <LinearGradient id={gradientId} x1={0} y1={0} x2={0} y2={1}>
          <Stop offset={0} stopColor={lineColor} stopOpacity={0.22} />
          <Stop offset={1} stopColor={lineColor} stopOpacity={0.04} />
        </LinearGradient>
      </Defs>
      <Path d={segments.map(segment => buildAreaPath(segment)).join('')} fill={`url(#${gradientId})`} />
      <Path
        testID="hp-line"
        d={buildLinePath(segments, scaleTime, scaleHp)}
        fill="none"
        stroke={lineColor}
        strokeWidth={1.8}
        strokeLinecap="round"
        strokeLinejoin="round"
      />
      {rises.map(({time}) => (
        <Path
          key={time}
          testID="hp-rise"
          d={RISE_MARKER_PATH}
          transform={`translate(${scaleTime(time)} ${bottom - 5})`}
          fill={riseColor}
        />
      ))}
      <Circle cx={scaleTime(newest.time)} cy={scaleHp(newest.value)} r={4} fill={PALETTE[valueColor]} />
      <ChartLabel x={scaleTime(newest.time) + 8} y={scaleHp(newest.value) + 4} color={valueColor} weight="bold">
        {`${formatNumber(newest.value)} nT`}
      </ChartLabel>
    </>
  );
}
