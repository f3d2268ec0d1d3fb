import type {ReactNode} from 'react';

import {ActionButton, type ActionButtonProps} from 'components/content/ActionButton';
import {Illustration} from 'components/content/Illustration';
import {Column, type IconName} from 'components/core';
import {BodyText, HeadingText} from 'components/text';
import type {ColorToken} from 'theme/colors';
import {SCREEN_MARGIN} from 'theme/layout';

export interface MessageViewProps {
  icon: IconName;
  color?: ColorToken;
  title: string;
  message: string;
  action?: ActionButtonProps;
}

/** An empty, error or permission state: a drawing, one sentence and one action. */
export function MessageView({icon, color, title, message, action}: MessageViewProps): ReactNode {
  return (
    <Column align="center" justify="center" gap={20} padding={SCREEN_MARGIN} style={{flexGrow: 1}}>
      <Illustration icon={icon} color={color} />
      <Column gap={6} style={{maxWidth: 320}}>
        <HeadingText role="heading" align="center">
          {title}
        </HeadingText>
        <BodyText color="text.muted" align="center">
          {message}
        </BodyText>
      </Column>
      {action && (
        <Column style={{minWidth: 180}}>
          <ActionButton {...action} />
        </Column>
      )}
    </Column>
  );
}
