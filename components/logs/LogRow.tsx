import type {ReactNode} from 'react';

import {Column, Row} from 'components/core';
import {BodyText, SecondaryText} from 'components/text';

interface LogRowProps {
  title: string;
  subtitle: string;
  badge: ReactNode;
}

/** Unlike in ListRow, `subtitle` has the full width, and a wide `badge` wraps below `title`. */
export function LogRow({title, subtitle, badge}: LogRowProps): ReactNode {
  return (
    <Column accessible gap={2} paddingVertical={11}>
      <Row justify="space-between" gap={4} wrap>
        <BodyText>{title}</BodyText>
        {badge}
      </Row>
      <SecondaryText>{subtitle}</SecondaryText>
    </Column>
  );
}
