import type {ReactNode} from 'react';

import {ExplanationButton} from 'components/content/ExplanationButton';
import {Column, Row} from 'components/core';
import {CaptionText} from 'components/text';
import {MAP_EXPLANATION} from 'content/map';
import {getBandStyles} from 'theme/map';

interface MapLegendProps {
  isStale: boolean;
}

export function MapLegend({isStale}: MapLegendProps): ReactNode {
  return (
    <Row>
      <Row flex={1} gap={8} accessible role="img" aria-label="Legend: five bands, from faint to strong">
        <CaptionText isCompact>Faint</CaptionText>
        <Row flex={1} gap={2} radius={3} style={{overflow: 'hidden'}}>
          {getBandStyles(isStale).map(({color}) => (
            <Column key={color} flex={1} style={{height: 6, backgroundColor: color}} />
          ))}
        </Row>
        <CaptionText isCompact>Strong</CaptionText>
      </Row>
      <ExplanationButton explanation={MAP_EXPLANATION} />
    </Row>
  );
}
