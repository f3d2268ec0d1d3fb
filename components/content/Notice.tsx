import type {ReactNode} from 'react';

import {TextButton, type TextButtonProps} from 'components/content/TextButton';
import {Column, Icon, type IconName, Row} from 'components/core';
import {SecondaryText} from 'components/text';
import {useHasLargeText} from 'hooks/useHasLargeText';
import type {ColorToken} from 'theme/colors';
import {CARD_PADDING, CARD_RADIUS} from 'theme/layout';

interface NoticeProps {
  icon: IconName;
  iconColor?: ColorToken;
  message: string;
  action?: TextButtonProps;
}

/** A one-line card about a condition that limits the screen, with an action that resolves it. */
export function Notice({icon, iconColor = 'warning', message, action}: NoticeProps): ReactNode {
  const hasLargeText = useHasLargeText();
  const button = action && <TextButton {...action} />;
  return (
    <Row background="surface" radius={CARD_RADIUS} paddingHorizontal={CARD_PADDING} gap={10}>
      <Icon name={icon} color={iconColor} />
      <Column flex={1} align="flex-start" paddingVertical={13}>
        <SecondaryText color="text">{message}</SecondaryText>
        {hasLargeText && button}
      </Column>
      {!hasLargeText && button}
    </Row>
  );
}
