import type {ReactNode} from 'react';

import {Column, Icon, type IconName, Row, TouchTarget} from 'components/core';
import {BodyText, SecondaryText} from 'components/text';
import type {ColorToken} from 'theme/colors';
import {GAP} from 'theme/layout';
import type {FontWeight} from 'theme/typography';

export interface ListRowProps {
  title: string;
  titleWeight?: FontWeight;
  subtitle?: string;
  icon?: IconName;
  iconColor?: ColorToken;
  /** Shown at the end of the row. A pressable row without one shows a chevron. */
  accessory?: ReactNode;
  onPress?: () => unknown;
}

export function ListRow({
  title,
  titleWeight,
  subtitle,
  icon,
  iconColor = 'accent',
  accessory,
  onPress,
}: ListRowProps): ReactNode {
  const content = (
    <Row gap={GAP} paddingVertical={11} style={{minHeight: 52}}>
      {icon && (
        <Column background="surface.raised" radius={20} padding={10}>
          <Icon name={icon} color={iconColor} />
        </Column>
      )}
      <Column flex={1}>
        <BodyText weight={titleWeight}>{title}</BodyText>
        {subtitle !== undefined && <SecondaryText>{subtitle}</SecondaryText>}
      </Column>
      {accessory ?? (onPress && <Icon name="chevron-forward" size={18} color="text.stale" />)}
    </Row>
  );
  return onPress ? <TouchTarget onPress={onPress}>{content}</TouchTarget> : content;
}
