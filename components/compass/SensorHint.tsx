import type {ReactNode} from 'react';

import {Notice} from 'components/content/Notice';
import {SecondaryText} from 'components/text';
import type {SensorStatus} from 'hooks/compass/useHeadingStore';

interface SensorHintProps {
  status: SensorStatus;
}

export function SensorHint({status}: SensorHintProps): ReactNode {
  switch (status) {
    case 'inaccurate':
      return (
        <Notice
          icon="infinite"
          message="The compass needs calibrating. Move the phone in a figure eight, away from metal."
        />
      );
    case 'unavailable':
      return (
        <Notice
          icon="compass-outline"
          iconColor="text.muted"
          message="This phone has no compass sensor, so the dial stays still with north at the top."
        />
      );
    default:
      return <SecondaryText align="center">Hold the phone flat, away from metal.</SecondaryText>;
  }
}
