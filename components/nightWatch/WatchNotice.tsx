import type {ReactNode} from 'react';

import {Column, Row, TouchTarget} from 'components/core';
import {RED_TEXT} from 'components/nightWatch/textStyles';
import {SecondaryText} from 'components/text';
import type {BlockerAction} from 'hooks/alerts/useBlockerActions';
import {useHasLargeText} from 'hooks/useHasLargeText';
import {CARD_PADDING, CONTROL_RADIUS, GAP} from 'theme/layout';
import {NIGHT_WATCH_COLORS} from 'theme/nightWatch';

interface WatchNoticeProps {
  message: string;
  action: BlockerAction;
}

export function WatchNotice({message, action}: WatchNoticeProps): ReactNode {
  const hasLargeText = useHasLargeText();
  const button = (
    <TouchTarget onPress={action.onPress}>
      <SecondaryText weight="bold" isCompact style={[RED_TEXT.primary, {textDecorationLine: 'underline'}]}>
        {action.label}
      </SecondaryText>
    </TouchTarget>
  );
  return (
    <Row
      gap={GAP}
      radius={CONTROL_RADIUS}
      paddingHorizontal={CARD_PADDING}
      style={{borderWidth: 1, borderColor: NIGHT_WATCH_COLORS.mutedText}}>
      <Column flex={1} align="flex-start" paddingVertical={8}>
        <SecondaryText style={RED_TEXT.primary}>{message}</SecondaryText>
        {hasLargeText && button}
      </Column>
      {!hasLargeText && button}
    </Row>
  );
}
