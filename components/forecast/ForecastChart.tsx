import {range} from 'd3-array';
import {scaleLinear} from 'd3-scale';
import {type ReactNode, useMemo} from 'react';
import Svg, {Circle} from 'react-native-svg';

import {ChartLabel} from 'components/charts/ChartLabel';
import {DarkShading} from 'components/charts/DarkShading';
import {KP_AXIS_WIDTH, KpAxis} from 'components/charts/KpAxis';
import {type ChartScale, createKpScale} from 'components/charts/kpScale';
import {NowMarker} from 'components/charts/NowMarker';
import {TimeAxis, type TimeTick} from 'components/charts/TimeAxis';
import {TouchReadout} from 'components/charts/TouchReadout';
import {CloudStrip} from 'components/forecast/CloudStrip';
import {KpPlot} from 'components/forecast/KpPlot';
import {SectionHighlight} from 'components/forecast/SectionHighlight';
import {describeForecastHour, formatNightTick, summarizeForecastChart} from 'content/forecast/nights';
import type {Readout} from 'content/readout';
import {computeForecastTimeline} from 'domain/forecastTimeline';
import type {NightOutlook} from 'domain/outlook';
import {getMidpoint} from 'domain/series';
import {useConditions} from 'hooks/useConditions';
import {useFormatter} from 'hooks/useFormatter';
import {PALETTE} from 'theme/colors';
import {HOUR_MS} from 'utils/duration';

const CHART_HEIGHT = 212;
const PLOT_BOUNDS = {top: 16, bottom: 190};
const CLOUD_ROW = {y: 170, height: 15};
const CLOUD_HIGHLIGHT_BOUNDS = {
  top: CLOUD_ROW.y - 5,
  height: CLOUD_ROW.height + 10,
  left: KP_AXIS_WIDTH - 5,
  right: -5,
  borderRadius: 8,
};

// The room above Kp 9 holds the label of a G5 bar.
const scaleKp = createKpScale(PLOT_BOUNDS.top + 14, CLOUD_ROW.y - 10);

interface ForecastChartProps {
  width: number;
  nights: NightOutlook[];
  isStale: boolean;
  isCloudHighlighted: boolean;
}

function createNightTicks(nights: NightOutlook[], scaleTime: ChartScale): TimeTick[] {
  return nights.map((night, index) => ({
    x: scaleTime(getMidpoint(night.darkness ?? night)),
    label: formatNightTick(night, index),
  }));
}

/** Kp above the cloud strip, on one time axis. */
export function ForecastChart({width, nights, isStale, isCloudHighlighted}: ForecastChartProps): ReactNode {
  const {conditions, location} = useConditions();
  const formatter = useFormatter(location.timeZone);
  const timeline = useMemo(() => computeForecastTimeline(conditions, location.timeZone), [conditions, location]);
  const {time, liveKp, observer} = conditions;
  const {span} = timeline;
  const scaleTime = scaleLinear([span.start, span.end], [KP_AXIS_WIDTH, width]);

  function getHourX(hourStart: number): number {
    return scaleTime(hourStart + HOUR_MS / 2);
  }

  function describeHour(hourStart: number): Readout {
    return describeForecastHour(timeline, hourStart, formatter);
  }

  return (
    <TouchReadout
      summary={summarizeForecastChart(nights, observer.visibleKp)}
      items={range(span.start, span.end, HOUR_MS)}
      getItemX={getHourX}
      describeItem={describeHour}
      initialIndex={Math.floor((time - span.start) / HOUR_MS)}
      width={width}
      cursorHeight={PLOT_BOUNDS.bottom}
      testID="forecast-chart">
      <Svg width={width} height={CHART_HEIGHT}>
        <DarkShading {...PLOT_BOUNDS} intervals={timeline.darkIntervals} scaleTime={scaleTime} />
        <KpAxis scaleKp={scaleKp} />
        <KpPlot
          timeline={timeline}
          time={time}
          visibleKp={observer.visibleKp}
          scaleTime={scaleTime}
          scaleKp={scaleKp}
          isStale={isStale}
        />
        <CloudStrip {...CLOUD_ROW} timeline={timeline} scaleTime={scaleTime} />
        <NowMarker {...PLOT_BOUNDS} x={scaleTime(time)} />
        <ChartLabel x={scaleTime(time)} y={PLOT_BOUNDS.top - 6} anchor="middle" color="text">
          Now
        </ChartLabel>
        {liveKp && (
          <Circle
            cx={scaleTime(time)}
            cy={scaleKp(liveKp.value)}
            r={4.5}
            fill={PALETTE.text}
            stroke={PALETTE.background}
            strokeWidth={1.5}
          />
        )}
        <TimeAxis ticks={createNightTicks(nights, scaleTime)} y={CHART_HEIGHT - 5} width={width} />
      </Svg>
      {isCloudHighlighted && <SectionHighlight section="cloud" bounds={CLOUD_HIGHLIGHT_BOUNDS} />}
    </TouchReadout>
  );
}
