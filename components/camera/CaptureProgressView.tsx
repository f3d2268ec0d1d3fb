import {useKeepAwake} from 'expo-keep-awake';
import type {ReactNode} from 'react';

import {Column} from 'components/core';
import {BodyText, TitleText} from 'components/text';
import {describeProgress} from 'content/camera/capture';
import type {CaptureProgress} from 'tasks/camera/captureControl';
import {SCREEN_MARGIN} from 'theme/layout';

interface CaptureProgressViewProps {
  progress: CaptureProgress;
}

/** Replaces the controls during a capture. While it is mounted, the screen does not lock, which would stop the camera. */
export function CaptureProgressView({progress}: CaptureProgressViewProps): ReactNode {
  useKeepAwake('capture', {suppressDeactivateWarnings: true});
  const {title, hint} = describeProgress(progress);
  return (
    <Column accessible role="progressbar" aria-label={`${title}. ${hint}`} gap={4} padding={SCREEN_MARGIN}>
      <TitleText align="center" isCompact>
        {title}
      </TitleText>
      <BodyText color="text.muted" align="center" isCompact>
        {hint}
      </BodyText>
    </Column>
  );
}
