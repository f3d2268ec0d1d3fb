import type {ReactNode} from 'react';

import {Icon, type IconName, Row, TouchTarget} from 'components/core';
import {BodyText} from 'components/text';
import {CONTROL_RADIUS} from 'theme/layout';

interface FieldButtonProps {
  icon: IconName;
  /** Spoken by screen readers, before `value`. */
  label: string;
  value: string;
  onPress: () => void;
}

/** Shows the value of a field that is edited in a picker. */
export function FieldButton({icon, label, value, onPress}: FieldButtonProps): ReactNode {
  return (
    <TouchTarget aria-label={`${label}: ${value}`} onPress={onPress}>
      <Row background="surface" radius={CONTROL_RADIUS} padding={12} gap={8}>
        <Icon name={icon} size={17} color="text.muted" />
        <BodyText numberOfLines={1}>{value}</BodyText>
      </Row>
    </TouchTarget>
  );
}
