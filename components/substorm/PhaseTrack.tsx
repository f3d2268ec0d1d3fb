import type {ReactNode} from 'react';
import {useWindowDimensions} from 'react-native';

import {Column, Row} from 'components/core';
import {CaptionText} from 'components/text';
import {SUBSTORM_PHASES, type SubstormPhase} from 'domain/substorm';
import type {ColorToken} from 'theme/colors';

/** In a narrower window, at the default text size, "Expansion" does not fit in a fifth of the track. */
const MIN_WIDTH_FOR_EQUAL_STEPS = 375;

interface PhaseTrackProps {
  phase: SubstormPhase;
  color: ColorToken;
}

export function PhaseTrack({phase, color}: PhaseTrackProps): ReactNode {
  const {width, fontScale} = useWindowDimensions();
  const flexBasis = width / fontScale >= MIN_WIDTH_FOR_EQUAL_STEPS ? 0 : 'auto';
  const label =
    phase === 'Unknown'
      ? 'Phase unknown'
      : `Phase ${SUBSTORM_PHASES.indexOf(phase) + 1} of ${SUBSTORM_PHASES.length}: ${phase}`;
  return (
    <Row accessible role="img" aria-label={label} gap={4}>
      {SUBSTORM_PHASES.map(step => (
        <Column key={step} gap={8} style={{flexGrow: 1, flexShrink: 1, flexBasis}}>
          <Column background={step === phase ? color : 'divider'} radius={3} style={{height: 6}} />
          <CaptionText
            align="center"
            color={step === phase ? 'text' : 'text.stale'}
            numberOfLines={1}
            adjustsFontSizeToFit
            isCompact>
            {step}
          </CaptionText>
        </Column>
      ))}
    </Row>
  );
}
