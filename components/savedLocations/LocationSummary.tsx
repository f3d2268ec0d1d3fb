import type {ReactNode} from 'react';

import {Column, Icon, Row} from 'components/core';
import {BodyText, SecondaryText} from 'components/text';
import {describeArea} from 'content/location';
import type {SavedLocation} from 'domain/location';
import {useFormatter} from 'hooks/useFormatter';

interface LocationSummaryProps {
  location: SavedLocation;
}

export function LocationSummary({location}: LocationSummaryProps): ReactNode {
  const formatter = useFormatter();
  return (
    <Column flex={1}>
      <BodyText weight="bold">{location.name}</BodyText>
      <Row gap={4}>
        {location.isCurrent && <Icon name="navigate" size={13} color="text.link" />}
        <SecondaryText>{location.isCurrent ? 'Follows your phone' : describeArea(location, formatter)}</SecondaryText>
      </Row>
    </Column>
  );
}
