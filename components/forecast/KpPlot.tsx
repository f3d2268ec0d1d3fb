import {greatest} from 'd3-array';
import type {ReactNode} from 'react';
import {Line} from 'react-native-svg';

import {ChartLabel} from 'components/charts/ChartLabel';
import {KpBar} from 'components/charts/KpBar';
import type {ChartScale} from 'components/charts/kpScale';
import type {ForecastTimeline, KpInterval} from 'domain/forecastTimeline';
import {computeGLevel, roundToNearestThird} from 'domain/kp';
import {findRuns, getMidpoint} from 'domain/series';
import {getKpColor, PALETTE} from 'theme/colors';

const BAR_GAP = 2;
const MIN_LABELED_GAP_WIDTH = 68;
/** Keeps the label of the highest bar clear of the now marker. */
const MIN_LABEL_OFFSET = 15;

interface KpPlotProps {
  timeline: ForecastTimeline;
  time: number;
  visibleKp: number | null;
  scaleTime: ChartScale;
  scaleKp: ChartScale;
  isStale: boolean;
}

/** The Kp bars, the G level of the highest forecast, and the line at `visibleKp`. */
export function KpPlot({
  timeline: {span, kpIntervals},
  time,
  visibleKp,
  scaleTime,
  scaleKp,
  isStale,
}: KpPlotProps): ReactNode {
  const forecasts = kpIntervals.filter(interval => interval.end > time);
  const peak = greatest(forecasts, interval => interval.kp);

  function renderBar({start, end, kp, isObserved}: KpInterval): ReactNode {
    const x = scaleTime(start) + BAR_GAP / 2;
    const width = scaleTime(end) - scaleTime(start) - BAR_GAP;
    return (
      kp !== null && (
        <KpBar key={start} x={x} width={width} kp={kp} scaleKp={scaleKp} isOutlined={isObserved} isStale={isStale} />
      )
    );
  }

  function renderGapLabel(gap: KpInterval[]): ReactNode {
    const left = scaleTime(Math.max(time, gap[0].start));
    const right = scaleTime(gap[gap.length - 1].end);
    return (
      right - left >= MIN_LABELED_GAP_WIDTH && (
        <ChartLabel key={left} x={(left + right) / 2} y={scaleKp(0) - 2} anchor="middle">
          No forecast
        </ChartLabel>
      )
    );
  }

  function renderPeakLabel({start, end, kp}: KpInterval): ReactNode {
    if (kp === null || computeGLevel(kp) === 0) {
      return null;
    }
    const x = Math.max(scaleTime(getMidpoint({start, end})), scaleTime(time) + MIN_LABEL_OFFSET);
    return (
      <ChartLabel
        x={x}
        y={scaleKp(kp) - 6}
        anchor="middle"
        weight="bold"
        color={isStale ? 'text.stale' : getKpColor(kp)}>
        {`G${computeGLevel(kp)}`}
      </ChartLabel>
    );
  }

  function renderThreshold(thresholdKp: number): ReactNode {
    const y = scaleKp(roundToNearestThird(thresholdKp));
    return (
      <Line
        testID="visible-kp-line"
        x1={scaleTime(span.start)}
        x2={scaleTime(span.end)}
        y1={y}
        y2={y}
        stroke={PALETTE.text}
        strokeDasharray="3 4"
      />
    );
  }

  return (
    <>
      {kpIntervals.map(renderBar)}
      {findRuns(forecasts, interval => interval.kp === null).map(renderGapLabel)}
      {visibleKp !== null && renderThreshold(visibleKp)}
      {peak && renderPeakLabel(peak)}
    </>
  );
}
