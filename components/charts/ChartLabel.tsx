import type {ReactNode} from 'react';
import {Text} from 'react-native-svg';

import {type ColorToken, PALETTE} from 'theme/colors';
import {FONT_FAMILIES, type FontWeight, TEXT_VARIANTS} from 'theme/typography';

interface ChartLabelProps {
  x: number;
  /** The baseline. */
  y: number;
  anchor?: 'start' | 'middle' | 'end';
  color?: ColorToken;
  weight?: FontWeight;
  children: string;
}

/** Text inside an Svg. */
export function ChartLabel({
  x,
  y,
  anchor = 'start',
  color = 'text.stale',
  weight = 'regular',
  children,
}: ChartLabelProps): ReactNode {
  return (
    <Text
      x={x}
      y={y}
      textAnchor={anchor}
      fill={PALETTE[color]}
      fontFamily={FONT_FAMILIES[weight]}
      fontSize={TEXT_VARIANTS.caption.fontSize}>
      {children}
    </Text>
  );
}
