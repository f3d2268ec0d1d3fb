import type {ReactNode} from 'react';
import {ActivityIndicator} from 'react-native';

import {Icon, type IconName, Row, TouchTarget} from 'components/core';
import {BodyText} from 'components/text';
import {type ColorToken, PALETTE} from 'theme/colors';
import {CONTROL_RADIUS} from 'theme/layout';

type ButtonVariant = 'primary' | 'secondary' | 'plain' | 'destructive';

const VARIANT_COLORS: Record<ButtonVariant, {background?: ColorToken; label: ColorToken}> = {
  primary: {background: 'accent', label: 'background'},
  secondary: {background: 'surface.raised', label: 'text'},
  plain: {label: 'text.muted'},
  destructive: {background: 'error', label: 'background'},
};

export interface ActionButtonProps {
  label: string;
  onPress: () => unknown;
  variant?: ButtonVariant;
  icon?: IconName;
  isBusy?: boolean;
  isDisabled?: boolean;
}

export function ActionButton({
  label,
  onPress,
  variant = 'primary',
  icon,
  isBusy,
  isDisabled,
}: ActionButtonProps): ReactNode {
  const colors = VARIANT_COLORS[variant];
  return (
    <TouchTarget onPress={onPress} disabled={isBusy || isDisabled} aria-label={label} aria-busy={isBusy}>
      <Row
        background={colors.background}
        radius={CONTROL_RADIUS}
        paddingHorizontal={20}
        paddingVertical={variant === 'plain' ? 11 : 16}
        gap={8}
        justify="center">
        {isBusy ? (
          <ActivityIndicator color={PALETTE[colors.label]} />
        ) : (
          icon && <Icon name={icon} color={colors.label} />
        )}
        <BodyText color={colors.label} weight={variant === 'plain' ? 'regular' : 'black'} align="center">
          {label}
        </BodyText>
      </Row>
    </TouchTarget>
  );
}
