import type {ReactNode} from 'react';

import {Icon} from 'components/core';

interface RadioIndicatorProps {
  isSelected: boolean;
  size: number;
}

export function RadioIndicator({isSelected, size}: RadioIndicatorProps): ReactNode {
  return (
    <Icon
      name={isSelected ? 'checkmark-circle' : 'ellipse-outline'}
      size={size}
      color={isSelected ? 'accent' : 'text.stale'}
    />
  );
}
