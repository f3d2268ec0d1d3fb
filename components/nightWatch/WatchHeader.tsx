import type {ReactNode} from 'react';

import {Column, Row} from 'components/core';
import {RED_TEXT} from 'components/nightWatch/textStyles';
import {BodyText, SecondaryText, TitleText} from 'components/text';
import {useConditions} from 'hooks/useConditions';
import {useFormatter} from 'hooks/useFormatter';
import {GAP} from 'theme/layout';

/** The watched location and the device's clock. A location in another time zone also gets its own time. */
export function WatchHeader(): ReactNode {
  const {location, conditions} = useConditions();
  const deviceFormatter = useFormatter();
  const locationFormatter = useFormatter(location.timeZone);
  return (
    <Row gap={GAP} style={{paddingTop: GAP}}>
      <Column flex={1}>
        <BodyText role="heading" weight="bold" style={RED_TEXT.muted}>
          Night Watch
        </BodyText>
        <SecondaryText numberOfLines={1} style={RED_TEXT.muted}>
          {location.name}
        </SecondaryText>
        {locationFormatter.formatForeignZone() !== null && (
          <SecondaryText style={RED_TEXT.muted}>
            {`${locationFormatter.formatTimeWithZone(conditions.time)} there`}
          </SecondaryText>
        )}
      </Column>
      <TitleText weight="regular" style={RED_TEXT.muted}>
        {deviceFormatter.formatTime(conditions.time)}
      </TitleText>
    </Row>
  );
}
