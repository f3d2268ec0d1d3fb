import type {ReactNode} from 'react';

import {Icon, type IconName, TouchTarget} from 'components/core';
import {applyAlpha, type ColorToken} from 'theme/colors';
import {MIN_TOUCH_SIZE} from 'theme/layout';

const FILL_COLOR = applyAlpha('text', 0.14);

interface RoundButtonProps {
  icon: IconName;
  /** Spoken by screen readers. */
  label: string;
  onPress: () => unknown;
  color?: ColorToken;
  /** Adds a translucent disc, for a button over a picture. */
  isFilled?: boolean;
  isDisabled?: boolean;
}

export function RoundButton({icon, label, onPress, color, isFilled, isDisabled}: RoundButtonProps): ReactNode {
  return (
    <TouchTarget
      aria-label={label}
      onPress={onPress}
      disabled={isDisabled}
      style={{
        alignItems: 'center',
        borderRadius: MIN_TOUCH_SIZE / 2,
        backgroundColor: isFilled ? FILL_COLOR : undefined,
      }}>
      <Icon name={icon} size={22} color={color} />
    </TouchTarget>
  );
}
