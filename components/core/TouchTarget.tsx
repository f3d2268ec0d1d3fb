import type {ReactNode} from 'react';
import {
  Pressable,
  type PressableProps,
  type PressableStateCallbackType,
  type StyleProp,
  type ViewStyle,
} from 'react-native';

import {MIN_TOUCH_SIZE} from 'theme/layout';

export interface TouchTargetProps extends Omit<PressableProps, 'style' | 'onPress'> {
  onPress: () => unknown;
  style?: StyleProp<ViewStyle>;
}

/** The base of every control: a button role, a minimum size and a pressed state. */
export function TouchTarget({style, role = 'button', ...pressableProps}: TouchTargetProps): ReactNode {
  function getStyle({pressed}: PressableStateCallbackType): StyleProp<ViewStyle> {
    return [
      {minHeight: MIN_TOUCH_SIZE, minWidth: MIN_TOUCH_SIZE, justifyContent: 'center'},
      style,
      pressed && {opacity: 0.6},
      pressableProps.disabled && {opacity: 0.45},
    ];
  }
  return <Pressable {...pressableProps} role={role} style={getStyle} />;
}
