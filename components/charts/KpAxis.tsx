import type {ReactNode} from 'react';

import {ChartLabel} from 'components/charts/ChartLabel';
import type {ChartScale} from 'components/charts/kpScale';

/** The plot starts this far from the left edge of the Svg. */
export const KP_AXIS_WIDTH = 18;
const KP_AXIS_TICKS = [3, 6, 9];

interface KpAxisProps {
  /** Must leave 6 points above Kp 9 for its label. */
  scaleKp: ChartScale;
}

export function KpAxis({scaleKp}: KpAxisProps): ReactNode {
  return KP_AXIS_TICKS.map(kp => (
    <ChartLabel key={kp} x={0} y={scaleKp(kp) + 4}>
      {String(kp)}
    </ChartLabel>
  ));
}
