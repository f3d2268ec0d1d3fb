import {extent} from 'd3-array';
import {scaleLinear} from 'd3-scale';
import type {ReactNode} from 'react';
import Svg, {Path} from 'react-native-svg';

import {buildLinePath, splitAtGaps} from 'components/charts/seriesPath';
import type {ValueSample} from 'domain/series';
import {type ColorToken, PALETTE} from 'theme/colors';

const CHART_WIDTH = 52;
const CHART_HEIGHT = 26;
const STROKE_WIDTH = 1.6;

interface SparklineProps {
  samples: ValueSample[];
  maxStepMs: number;
  color: ColorToken;
}

/** A small trend line without axes. It narrows when its row is short of space. */
export function Sparkline({samples, maxStepMs, color}: SparklineProps): ReactNode {
  const [minValue, maxValue] = extent(samples, sample => sample.value);
  if (minValue === undefined || samples.length < 2) {
    return null;
  }
  const scaleTime = scaleLinear(
    [samples[0].time, samples[samples.length - 1].time],
    [STROKE_WIDTH, CHART_WIDTH - STROKE_WIDTH],
  );
  const scaleValue = scaleLinear([minValue, maxValue], [CHART_HEIGHT - STROKE_WIDTH, STROKE_WIDTH]);
  return (
    <Svg
      width={CHART_WIDTH}
      height={CHART_HEIGHT}
      viewBox={`0 0 ${CHART_WIDTH} ${CHART_HEIGHT}`}
      preserveAspectRatio="none"
      style={{flexShrink: 1}}>
      <Path
        d={buildLinePath(splitAtGaps(samples, maxStepMs), scaleTime, scaleValue)}
        fill="none"
        stroke={PALETTE[color]}
        strokeWidth={STROKE_WIDTH}
        strokeLinecap="round"
        strokeLinejoin="round"
      />
    </Svg>
  );
}
