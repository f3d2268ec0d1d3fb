import type {ReactNode} from 'react';
import Svg from 'react-native-svg';

import {MoonDisc, type MoonDiscProps} from 'components/sky/MoonDisc';

type MoonIconProps = Omit<MoonDiscProps, 'x' | 'y'>;

/** A MoonDisc in an Svg of its own. */
export function MoonIcon({radius, ...discProps}: MoonIconProps): ReactNode {
  return (
    <Svg width={2 * radius} height={2 * radius} style={{flexShrink: 0}}>
      <MoonDisc {...discProps} x={radius} y={radius} radius={radius} />
    </Svg>
  );
}
