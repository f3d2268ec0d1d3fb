import {Children, type PropsWithChildren, type ReactNode} from 'react';

import {Column, Row} from 'components/core';
import {useHasLargeText} from 'hooks/useHasLargeText';
import {GAP} from 'theme/layout';

/** Two cards of equal width side by side, or one above the other at large text sizes. */
export function CardPair({children}: PropsWithChildren): ReactNode {
  if (useHasLargeText()) {
    return <Column gap={GAP}>{children}</Column>;
  }
  return (
    <Row gap={GAP} align="stretch">
      {Children.map(children, child => (
        <Column flex={1}>{child}</Column>
      ))}
    </Row>
  );
}
