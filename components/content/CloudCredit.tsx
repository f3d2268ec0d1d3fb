import type {ReactNode} from 'react';

import {OpenMeteoLink} from 'components/content/OpenMeteoLink';
import {Row} from 'components/core';
import {CaptionText} from 'components/text';

/** The attribution line of a list that shows cloud cover. */
export function CloudCredit(): ReactNode {
  return (
    <Row wrap style={{columnGap: 4, flexShrink: 1}}>
      <CaptionText aria-hidden>Weather data by</CaptionText>
      <OpenMeteoLink />
    </Row>
  );
}
