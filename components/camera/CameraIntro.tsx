import type {ReactNode} from 'react';
import {useWindowDimensions} from 'react-native';

import {ActionButton} from 'components/content/ActionButton';
import {FullBleedScroll} from 'components/content/FullBleedScroll';
import {ListRow} from 'components/content/ListRow';
import {Column} from 'components/core';
import {Sky} from 'components/sky/Sky';
import {TitleText} from 'components/text';
import {SCREEN_MARGIN} from 'theme/layout';

const MIN_SKY_HEIGHT = 170;
/** The text, the button and the tab bar. The sky takes the rest of the window. */
const CONTENT_HEIGHT = 440;

interface CameraIntroProps {
  onContinue: () => unknown;
}

/** Shown before the system's permission prompt. */
export function CameraIntro({onContinue}: CameraIntroProps): ReactNode {
  const skyHeight = Math.max(MIN_SKY_HEIGHT, useWindowDimensions().height - CONTENT_HEIGHT);
  return (
    <Column flex={1} background="background">
      <FullBleedScroll contentContainerStyle={{gap: 0, paddingBottom: 0}}>
        <Sky height={skyHeight} verdict="Overhead" style={{marginHorizontal: -SCREEN_MARGIN}} />
        <TitleText role="heading" style={{marginBottom: 8}}>
          Catch the aurora
        </TitleText>
        <ListRow
          icon="sparkles-outline"
          title="Presets for tonight"
          titleWeight="bold"
          subtitle="Matched to the sky right now"
        />
        <ListRow
          icon="timer-outline"
          title="Exposures up to 30 s"
          titleWeight="bold"
          subtitle="See more than your eyes can"
        />
        <ListRow
          icon="lock-closed-outline"
          title="Your photos stay yours"
          titleWeight="bold"
          subtitle="The app uploads nothing"
        />
      </FullBleedScroll>
      <Column padding={SCREEN_MARGIN}>
        <ActionButton label="Use the camera" onPress={onContinue} />
      </Column>
    </Column>
  );
}
