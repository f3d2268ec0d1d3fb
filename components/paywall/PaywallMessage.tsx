import type {ReactNode} from 'react';

import {ActionButton, type ActionButtonProps} from 'components/content/ActionButton';
import {Card} from 'components/content/Card';
import {Icon, type IconName, Row} from 'components/core';
import {HeadingText, SecondaryText} from 'components/text';
import type {ColorToken} from 'theme/colors';

interface PaywallMessageProps {
  icon: IconName;
  color: ColorToken;
  title: string;
  message: string;
  action: ActionButtonProps;
}

/** Replaces the offerings and their button when there is nothing to purchase. */
export function PaywallMessage({icon, color, title, message, action}: PaywallMessageProps): ReactNode {
  return (
    <>
      <Card gap={6}>
        <Row gap={8}>
          <Icon name={icon} size={22} color={color} />
          <HeadingText role="heading">{title}</HeadingText>
        </Row>
        <SecondaryText>{message}</SecondaryText>
      </Card>
      <ActionButton {...action} />
    </>
  );
}
