import type {ReactNode} from 'react';
import {useWindowDimensions} from 'react-native';

import {LatestShotButton} from 'components/camera/LatestShotButton';
import {ActionButton} from 'components/content/ActionButton';
import {FullBleedScroll} from 'components/content/FullBleedScroll';
import {ListRow} from 'components/content/ListRow';
import {Column, Row} from 'components/core';
import {Sky} from 'components/sky/Sky';
import {TitleText} from 'components/text';
import {useStore} from 'hooks/useStore';
import {SHOTS_STORE} from 'storage/shots';
import {GAP, SCREEN_MARGIN} from 'theme/layout';

const MIN_SKY_HEIGHT = 170;
/** The text, the button and the tab bar. The sky takes the rest of the window. */
const CONTENT_HEIGHT = 420;

interface CameraIntroProps {
  onContinue: () => unknown;
}

/** Shown before the system's permission prompt, which returns after a one-time grant expires. */
export function CameraIntro({onContinue}: CameraIntroProps): ReactNode {
  const hasShots = useStore(SHOTS_STORE).value.length > 0;
  const {height, fontScale} = useWindowDimensions();
  const skyHeight = Math.max(MIN_SKY_HEIGHT, height - Math.max(1, fontScale) * CONTENT_HEIGHT);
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
      <Row padding={SCREEN_MARGIN} gap={GAP}>
        {hasShots && <LatestShotButton />}
        <Column flex={1}>
          <ActionButton label="Use the camera" onPress={onContinue} />
        </Column>
      </Row>
    </Column>
  );
}
