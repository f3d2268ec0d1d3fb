import type {ReactNode} from 'react';

import {ChartLabel} from 'components/charts/ChartLabel';
import {CloudCell} from 'components/charts/CloudCell';
import type {ChartScale} from 'components/charts/kpScale';
import type {ForecastTimeline} from 'domain/forecastTimeline';
import {HOUR_MS} from 'utils/duration';

const CELL_GAP = 0.8;

interface CloudStripProps {
  timeline: ForecastTimeline;
  scaleTime: ChartScale;
  y: number;
  height: number;
}

export function CloudStrip({timeline: {span, cloudHours}, scaleTime, y, height}: CloudStripProps): ReactNode {
  if (cloudHours.length === 0) {
    return (
      <ChartLabel x={scaleTime((span.start + span.end) / 2)} y={y + height - 3} anchor="middle">
        No cloud forecast
      </ChartLabel>
    );
  }
  const cellWidth = scaleTime(span.start + HOUR_MS) - scaleTime(span.start) - CELL_GAP;
  return cloudHours.map(({time, cloudTotal}) => (
    <CloudCell key={time} x={scaleTime(time)} y={y} width={cellWidth} height={height} cloudTotal={cloudTotal} />
  ));
}
