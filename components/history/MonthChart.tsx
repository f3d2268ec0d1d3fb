import {range} from 'd3-array';
import {scaleBand} from 'd3-scale';
import type {ReactNode} from 'react';
import Svg, {Line} from 'react-native-svg';

import {KP_AXIS_WIDTH, KpAxis} from 'components/charts/KpAxis';
import {KpBar} from 'components/charts/KpBar';
import {createKpScale} from 'components/charts/kpScale';
import {TimeAxis} from 'components/charts/TimeAxis';
import {TouchReadout} from 'components/charts/TouchReadout';
import {composeDayReadout, describeMonthPeak, formatMonth} from 'content/history';
import type {Readout} from 'content/readout';
import {type CalendarMonth, type DailyKp, getMonthDate} from 'domain/history/calendar';
import {roundToNearestThird} from 'domain/kp';
import {PALETTE} from 'theme/colors';

const CHART_HEIGHT = 146;
const PLOT_BOTTOM = 126;
const LABELED_DAYS = [1, 11, 21];

const scaleKp = createKpScale(6, PLOT_BOTTOM);

interface MonthChartProps {
  month: CalendarMonth;
  dailyKp: DailyKp;
  visibleKp: number | null;
  width: number;
}

interface VisibleKpLineProps {
  x1: number;
  x2: number;
  y: number;
}

export function VisibleKpLine({x1, x2, y}: VisibleKpLineProps): ReactNode {
  return <Line x1={x1} x2={x2} y1={y} y2={y} stroke={PALETTE.text} strokeWidth={1.2} strokeDasharray={[3, 4]} />;
}

export function MonthChart({month, dailyKp, visibleKp, width}: MonthChartProps): ReactNode {
  const days = range(1, dailyKp.length + 1);
  const scaleDay = scaleBand(days, [KP_AXIS_WIDTH, width]).paddingInner(0.24);
  const barWidth = scaleDay.bandwidth();
  const ticks = [...LABELED_DAYS, days.length].map(day => ({x: getDayX(day), label: String(day)}));

  function getDayX(day: number): number {
    return (scaleDay(day) ?? 0) + barWidth / 2;
  }

  function describeDay(day: number): Readout {
    return composeDayReadout(getMonthDate(month, day), dailyKp[day - 1]);
  }

  function renderBar(day: number): ReactNode {
    const kp = dailyKp[day - 1];
    return (
      kp !== null && <KpBar key={day} x={getDayX(day) - barWidth / 2} width={barWidth} kp={kp} scaleKp={scaleKp} />
    );
  }

  return (
    <TouchReadout
      testID="month-chart"
      summary={`Daily maximum Kp in ${formatMonth(month)}. ${describeMonthPeak(month, dailyKp)}.`}
      items={days}
      getItemX={getDayX}
      describeItem={describeDay}
      width={width}
      cursorHeight={PLOT_BOTTOM}>
      <Svg width={width} height={CHART_HEIGHT}>
        <KpAxis scaleKp={scaleKp} />
        <Line x1={KP_AXIS_WIDTH} x2={width} y1={PLOT_BOTTOM + 0.5} y2={PLOT_BOTTOM + 0.5} stroke={PALETTE.divider} />
        {days.map(renderBar)}
        {visibleKp !== null && (
          <VisibleKpLine x1={KP_AXIS_WIDTH} x2={width} y={scaleKp(roundToNearestThird(visibleKp))} />
        )}
        <TimeAxis ticks={ticks} y={CHART_HEIGHT - 3} width={width} />
      </Svg>
    </TouchReadout>
  );
}
