import {Children, Fragment, type ReactNode} from 'react';

import {Card} from 'components/content/Card';
import {Column, Separator} from 'components/core';
import {CaptionText} from 'components/text';

interface ListSectionProps {
  title?: string;
  footer?: string;
  children: ReactNode;
}

/** A card of rows with a separator between each pair. */
export function ListSection({title, footer, children}: ListSectionProps): ReactNode {
  return (
    <Column gap={8}>
      {title !== undefined && (
        <CaptionText weight="bold" role="heading">
          {title}
        </CaptionText>
      )}
      <Card gap={0} paddingVertical={2}>
        {Children.map(Children.toArray(children), (child, index) => (
          <Fragment>
            {index > 0 && <Separator />}
            {child}
          </Fragment>
        ))}
      </Card>
      {footer !== undefined && <CaptionText>{footer}</CaptionText>}
    </Column>
  );
}
