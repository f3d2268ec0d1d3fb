import {range} from 'd3-array';
import {scaleLinear} from 'd3-scale';
import type {ReactNode} from 'react';
import Svg from 'react-native-svg';

import {ChartLabel} from 'components/charts/ChartLabel';
import type {ChartScale} from 'components/charts/kpScale';
import {TimeAxis, type TimeTick} from 'components/charts/TimeAxis';
import {TouchReadout} from 'components/charts/TouchReadout';
import {BzPlot} from 'components/substorm/BzPlot';
import {HpPlot} from 'components/substorm/HpPlot';
import type {Formatter} from 'content/format';
import type {Readout} from 'content/readout';
import {describeFieldBin, summarizeFieldChart} from 'content/substorm/magnetometer';
import {isFresh} from 'domain/freshness';
import {getMidpoint, type Interval, type ValueSample} from 'domain/series';
import type {FieldBin, SubstormTimeline} from 'domain/substormTimeline';
import {HOUR_MS, MINUTE_MS} from 'utils/duration';

const CHART_HEIGHT = 208;
const HP_ROW = {top: 6, bottom: 104};
const BZ_ROW = {top: 126, bottom: 182};
/** The room right of the plots for the newest values. */
const VALUE_LABEL_WIDTH = 54;
const TICK_INTERVAL_MS = 2 * HOUR_MS;
/** The last hour tick keeps this distance from the "Now" tick. */
const MIN_TICK_AGE_MS = 75 * MINUTE_MS;
/** A tick nearer to the left edge has no room for a centered label. */
const MIN_TICK_X = 14;

interface FieldChartProps {
  width: number;
  timeline: SubstormTimeline;
  baselineHp: number | null;
  formatter: Formatter;
  isOffline: boolean;
}

function createTicks(span: Interval, scaleTime: ChartScale, formatter: Formatter): TimeTick[] {
  const latestTime = span.end - MIN_TICK_AGE_MS;
  const lastHour = latestTime - Number(formatter.formatDate(latestTime, 'm')) * MINUTE_MS;
  const hourTicks = range(lastHour, span.start, -TICK_INTERVAL_MS)
    .map(time => ({x: scaleTime(time), label: formatter.formatTime(time)}))
    .filter(tick => tick.x >= MIN_TICK_X);
  return [...hourTicks, {x: scaleTime(span.end), label: 'Now'}];
}

/** Hp above Bz, on one time axis. */
export function FieldChart({width, timeline, baselineHp, formatter, isOffline}: FieldChartProps): ReactNode {
  const {span, bins, hpSamples, bzSamples} = timeline;
  const scaleTime = scaleLinear([span.start, span.end], [0, width - VALUE_LABEL_WIDTH]);

  function isStale(samples: ValueSample[]): boolean {
    return isOffline || !isFresh(samples.at(-1)?.time ?? span.start, span.end);
  }

  function getBinX(bin: FieldBin): number {
    return scaleTime(getMidpoint(bin));
  }

  function describeBin(bin: FieldBin): Readout {
    return describeFieldBin(bin, formatter);
  }

  return (
    <TouchReadout
      summary={summarizeFieldChart(timeline, baselineHp, formatter)}
      items={bins}
      getItemX={getBinX}
      describeItem={describeBin}
      initialIndex={bins.findLastIndex(bin => bin.hp !== null || bin.bz !== null)}
      width={width}
      cursorHeight={BZ_ROW.bottom}
      testID="field-chart">
      <Svg width={width} height={CHART_HEIGHT}>
        <HpPlot {...HP_ROW} timeline={timeline} scaleTime={scaleTime} isStale={isStale(hpSamples)} />
        <ChartLabel x={0} y={BZ_ROW.top - 4}>
          Bz
        </ChartLabel>
        <BzPlot {...BZ_ROW} timeline={timeline} scaleTime={scaleTime} isStale={isStale(bzSamples)} />
        <TimeAxis ticks={createTicks(span, scaleTime, formatter)} y={CHART_HEIGHT - 4} width={width} />
      </Svg>
    </TouchReadout>
  );
}
