import type {ReactNode} from 'react';
import {Circle, G, Path} from 'react-native-svg';

import type {Moon} from 'domain/sky';
import {PALETTE} from 'theme/colors';

export interface MoonDiscProps {
  x: number;
  y: number;
  radius: number;
  moon: Pick<Moon, 'fraction' | 'isWaxing'>;
  /** South of the equator, the waxing moon is lit from the left. */
  isSouthern: boolean;
}

/** The moon in its phase, as an element inside an Svg. */
export function MoonDisc({x, y, radius, moon, isSouthern}: MoonDiscProps): ReactNode {
  const terminatorRadius = radius * Math.abs(1 - 2 * moon.fraction);
  const limb = `M0 ${-radius}A${radius} ${radius} 0 0 1 0 ${radius}`;
  const terminator = `A${terminatorRadius} ${radius} 0 0 ${moon.fraction > 0.5 ? 1 : 0} 0 ${-radius}Z`;
  return (
    <G transform={`translate(${x} ${y}) scale(${moon.isWaxing === isSouthern ? -1 : 1} 1)`}>
      <Circle r={radius} fill={PALETTE.cloud} opacity={0.16} />
      <Path d={limb + terminator} fill={PALETTE.moon} />
    </G>
  );
}
