import type {ReactNode} from 'react';
import {useWindowDimensions} from 'react-native';

import {FullBleedScroll} from 'components/content/FullBleedScroll';
import {Column, Icon, type IconName, Row} from 'components/core';
import {Sky} from 'components/sky/Sky';
import {BodyText, DisplayText, SecondaryText} from 'components/text';
import type {Verdict} from 'domain/verdict';
import {SCREEN_MARGIN} from 'theme/layout';

/** The height that the text and two buttons need at the default text size. */
const CONTENT_HEIGHT = 400;
const MIN_SKY_HEIGHT = 160;

interface OnboardingStepProps {
  /** The strength of the aurora in the picture. */
  verdict: Verdict;
  title: string;
  message: string;
  footnote: {icon: IconName; text: string};
  /** The step's buttons. */
  children: ReactNode;
}

export function OnboardingStep({verdict, title, message, footnote, children}: OnboardingStepProps): ReactNode {
  const {height, fontScale} = useWindowDimensions();
  const skyHeight = Math.max(MIN_SKY_HEIGHT, height - CONTENT_HEIGHT * fontScale);
  return (
    <FullBleedScroll alwaysBounceVertical={false}>
      <Sky height={skyHeight} verdict={verdict} style={{marginHorizontal: -SCREEN_MARGIN}} />
      <DisplayText role="heading">{title}</DisplayText>
      <BodyText color="text.muted">{message}</BodyText>
      <Row gap={8}>
        <Icon name={footnote.icon} color="accent" />
        <SecondaryText color="text">{footnote.text}</SecondaryText>
      </Row>
      <Column justify="flex-end" gap={4} style={{flexGrow: 1, paddingTop: 8}}>
        {children}
      </Column>
    </FullBleedScroll>
  );
}
