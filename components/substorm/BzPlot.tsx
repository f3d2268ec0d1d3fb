import {extent} from 'd3-array';
import {scaleLinear} from 'd3-scale';
import type {ReactNode} from 'react';
import {Line, Path} from 'react-native-svg';

import {ChartLabel} from 'components/charts/ChartLabel';
import type {ChartScale} from 'components/charts/kpScale';
import {buildLinePath} from 'components/charts/seriesPath';
import {formatBz} from 'content/format';
import type {ValueSample} from 'domain/series';
import {GROWTH_BZ_NT} from 'domain/substorm';
import {BIN_DURATION_MS, type SubstormTimeline} from 'domain/substormTimeline';
import {CHART_COLORS} from 'theme/charts';
import {type ColorToken, PALETTE} from 'theme/colors';

const BAR_WIDTH_FRACTION = 0.66;
const HISTORY_NOTE_WIDTH = 156;

interface BzPlotProps {
  timeline: SubstormTimeline;
  scaleTime: ChartScale;
  top: number;
  bottom: number;
  isStale: boolean;
}

/** Bz as bars from a zero line. Southward Bz extends below it. */
export function BzPlot({timeline: {span, bins, bzSamples}, scaleTime, top, bottom, isStale}: BzPlotProps): ReactNode {
  const [minBz = 0, maxBz = 0] = extent(bzSamples, sample => sample.value);
  const scaleBz = scaleLinear([Math.min(minBz, GROWTH_BZ_NT), Math.max(maxBz, -GROWTH_BZ_NT)], [bottom, top]);
  const bars = bins.flatMap(({start, bz}) => (bz === null ? [] : {time: start + BIN_DURATION_MS / 2, value: bz}));
  const newest = bzSamples.at(-1);
  // NOAA serves one hour of Bz, so the earlier hours are empty until the app has collected them.
  const emptyWidth = scaleTime(bzSamples.at(0)?.time ?? span.end);

  function renderBars(samples: ValueSample[], color: ColorToken): ReactNode {
    const segments = samples.map(sample => [{...sample, value: 0}, sample]);
    const barWidth = BAR_WIDTH_FRACTION * scaleTime(span.start + BIN_DURATION_MS);
    return <Path d={buildLinePath(segments, scaleTime, scaleBz)} stroke={PALETTE[color]} strokeWidth={barWidth} />;
  }

  return (
    <>
      <Line x1={0} x2={scaleTime(newest?.time ?? span.end)} y1={scaleBz(0)} y2={scaleBz(0)} stroke={PALETTE.divider} />
      {renderBars(
        bars.filter(bar => bar.value >= 0),
        CHART_COLORS.bzNorth,
      )}
      {renderBars(
        bars.filter(bar => bar.value < 0),
        isStale ? 'text.stale' : CHART_COLORS.bzSouth,
      )}
      {emptyWidth >= HISTORY_NOTE_WIDTH && (
        <ChartLabel x={emptyWidth / 2} y={Math.min(scaleBz(0) + 18, bottom)} anchor="middle">
          {newest ? 'History builds up over time' : 'No Bz in the last 6 hours'}
        </ChartLabel>
      )}
      {newest && (
        <ChartLabel
          x={scaleTime(newest.time) + 10}
          y={scaleBz(newest.value) + 4}
          color={isStale ? 'text.stale' : 'text'}
          weight="bold">
          {formatBz(newest.value)}
        </ChartLabel>
      )}
    </>
  );
}
