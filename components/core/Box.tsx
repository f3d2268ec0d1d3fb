import type {ReactNode} from 'react';
import {View, type ViewProps, type ViewStyle} from 'react-native';

import {type ColorToken, PALETTE} from 'theme/colors';

export interface BoxProps extends ViewProps {
  gap?: number;
  padding?: number;
  paddingHorizontal?: number;
  paddingVertical?: number;
  flex?: number;
  align?: ViewStyle['alignItems'];
  justify?: ViewStyle['justifyContent'];
  background?: ColorToken;
  radius?: number;
}

interface RowProps extends BoxProps {
  wrap?: boolean;
}

export function Column({
  gap,
  padding,
  paddingHorizontal,
  paddingVertical,
  flex,
  align,
  justify,
  background,
  radius,
  style,
  ...viewProps
}: BoxProps): ReactNode {
  const boxStyle: ViewStyle = {
    gap,
    padding,
    paddingHorizontal,
    paddingVertical,
    flex,
    alignItems: align,
    justifyContent: justify,
    backgroundColor: background && PALETTE[background],
    borderRadius: radius,
  };
  return <View {...viewProps} style={[boxStyle, style]} />;
}

export function Row({align = 'center', wrap = false, style, ...boxProps}: RowProps): ReactNode {
  return (
    <Column {...boxProps} align={align} style={[{flexDirection: 'row', flexWrap: wrap ? 'wrap' : 'nowrap'}, style]} />
  );
}
