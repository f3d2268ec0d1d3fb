import type {ReactNode} from 'react';

import {ChartLabel} from 'components/charts/ChartLabel';
import {clampValue} from 'utils/math';

/** SVG text cannot be measured before it is drawn. This is the width of a digit in a ChartLabel. */
const CHARACTER_WIDTH = 7;

export interface TimeTick {
  x: number;
  label: string;
}

interface TimeAxisProps {
  ticks: TimeTick[];
  /** The baseline of the labels. */
  y: number;
  /** The width of the Svg. */
  width: number;
}

/** Centers each label on its tick, and shifts a label that would cross an edge of the Svg. */
export function TimeAxis({ticks, y, width}: TimeAxisProps): ReactNode {
  return ticks.map(({x, label}) => {
    const halfWidth = (label.length * CHARACTER_WIDTH) / 2;
    return (
      <ChartLabel key={x} x={clampValue(x, halfWidth, width - halfWidth)} y={y} anchor="middle">
        {label}
      </ChartLabel>
    );
  });
}
