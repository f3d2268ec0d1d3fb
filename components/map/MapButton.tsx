import type {ReactNode} from 'react';

import {Icon, type IconName, Row, TouchTarget} from 'components/core';
import {SecondaryText} from 'components/text';
import {PALETTE} from 'theme/colors';
import {MIN_TOUCH_SIZE} from 'theme/layout';

interface MapButtonProps {
  icon: IconName;
  /** Spoken by screen readers. */
  label: string;
  /** Shown after the icon. */
  text?: string;
  onPress: () => void;
}

/** An opaque button that floats over the map. */
export function MapButton({icon, label, text, onPress}: MapButtonProps): ReactNode {
  return (
    <TouchTarget
      aria-label={label}
      onPress={onPress}
      style={{
        borderRadius: MIN_TOUCH_SIZE / 2,
        borderWidth: 1,
        borderColor: PALETTE.divider,
        backgroundColor: PALETTE.surface,
      }}>
      <Row justify="center" gap={6} paddingHorizontal={text === undefined ? 0 : 14}>
        <Icon name={icon} />
        {text !== undefined && (
          <SecondaryText color="text" weight="bold" isCompact>
            {text}
          </SecondaryText>
        )}
      </Row>
    </TouchTarget>
  );
}
