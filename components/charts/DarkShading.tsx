import type {ReactNode} from 'react';
import {Rect} from 'react-native-svg';

import type {ChartScale} from 'components/charts/kpScale';
import type {Interval} from 'domain/series';
import {PALETTE} from 'theme/colors';

interface DarkShadingProps {
  intervals: Interval[];
  scaleTime: ChartScale;
  top: number;
  bottom: number;
}

/** Shades the dark hours. Draw it before the data. */
export function DarkShading({intervals, scaleTime, top, bottom}: DarkShadingProps): ReactNode {
  return intervals.map(({start, end}) => (
    <Rect
      key={start}
      x={scaleTime(start)}
      y={top}
      width={scaleTime(end) - scaleTime(start)}
      height={bottom - top}
      rx={6}
      fill={PALETTE.background}
    />
  ));
}
