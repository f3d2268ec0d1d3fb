import type {ReactNode} from 'react';

import {Column, Icon, type IconName, Row, TouchTarget} from 'components/core';
import {BodyText, CaptionText} from 'components/text';
import {CONTROL_RADIUS} from 'theme/layout';

interface FieldButtonProps {
  icon: IconName;
  /** Spoken by screen readers, before `value`. */
  label: string;
  value: string;
  /** Shown below `value`, unless it is empty. */
  detail: string;
  onPress: () => void;
}

/** Shows the value of a field that is edited in a picker. */
export function FieldButton({icon, label, value, detail, onPress}: FieldButtonProps): ReactNode {
  const spokenValue = detail === '' ? value : `${value}, ${detail}`;
  return (
    <TouchTarget aria-label={`${label}: ${spokenValue}`} onPress={onPress} style={{flexGrow: 1}}>
      <Row
        background="surface"
        radius={CONTROL_RADIUS}
        paddingHorizontal={14}
        paddingVertical={8}
        gap={10}
        style={{flexGrow: 1}}>
        <Icon name={icon} size={17} color="text.muted" />
        <Column style={{flexShrink: 1}}>
          <BodyText weight="bold">{value}</BodyText>
          {detail !== '' && <CaptionText>{detail}</CaptionText>}
        </Column>
      </Row>
    </TouchTarget>
  );
}
