import type {ReactNode} from 'react';

import {Icon, type IconName, Row, TouchTarget} from 'components/core';
import {SecondaryText} from 'components/text';
import {CAMERA_COLORS} from 'theme/camera';
import {type ColorToken, PALETTE} from 'theme/colors';

interface OverlayChipProps {
  label: string;
  onPress: () => unknown;
  icon?: IconName;
  color?: ColorToken;
  isSelected?: boolean;
}

/** A small button that stays legible over the camera's picture. */
export function OverlayChip({label, onPress, icon, color = 'text', isSelected}: OverlayChipProps): ReactNode {
  const labelColor = isSelected ? 'background' : color;
  return (
    <TouchTarget onPress={onPress}>
      <Row
        radius={20}
        paddingHorizontal={10}
        paddingVertical={6}
        gap={4}
        style={{
          borderWidth: 1,
          borderColor: CAMERA_COLORS.scrimBorder,
          backgroundColor: isSelected ? PALETTE.accent : CAMERA_COLORS.scrim,
        }}>
        {icon && <Icon name={icon} size={15} color={labelColor} />}
        <SecondaryText color={labelColor} weight="bold" isCompact>
          {label}
        </SecondaryText>
      </Row>
    </TouchTarget>
  );
}
