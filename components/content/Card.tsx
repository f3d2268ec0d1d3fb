import type {ReactNode} from 'react';

import {type BoxProps, Column, Row} from 'components/core';
import {BodyText} from 'components/text';
import {CARD_PADDING, CARD_RADIUS, GAP} from 'theme/layout';

interface CardProps extends BoxProps {
  /** For a chart, its conclusion. */
  title?: string;
  /** Shown to the right of `title`. */
  accessory?: ReactNode;
}

export function Card({title, accessory, children, ...boxProps}: CardProps): ReactNode {
  return (
    <Column background="surface" radius={CARD_RADIUS} padding={CARD_PADDING} gap={GAP} {...boxProps}>
      {title !== undefined && (
        <Row justify="space-between" gap={GAP}>
          <BodyText weight="bold" role="heading">
            {title}
          </BodyText>
          {accessory}
        </Row>
      )}
      {children}
    </Column>
  );
}
