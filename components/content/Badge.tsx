import type {ReactNode} from 'react';

import {Icon, type IconName, Row} from 'components/core';
import {SecondaryText} from 'components/text';
import {applyAlpha, type ColorToken} from 'theme/colors';

interface BadgeProps {
  label: string;
  color: ColorToken;
  icon?: IconName;
}

export function Badge({label, color, icon}: BadgeProps): ReactNode {
  // Stale text on its own tint would fall below a contrast of 4.5.
  const labelColor = color === 'text.stale' ? 'text.muted' : color;
  return (
    <Row
      radius={16}
      paddingHorizontal={11}
      paddingVertical={4}
      gap={4}
      style={{backgroundColor: applyAlpha(color, 0.15)}}>
      {icon && <Icon name={icon} size={13} color={labelColor} />}
      <SecondaryText color={labelColor} weight="bold" isCompact>
        {label}
      </SecondaryText>
    </Row>
  );
}
