import type {ReactNode} from 'react';

import {CardPair} from 'components/content/CardPair';
import {OpenMeteoLink} from 'components/content/OpenMeteoLink';
import {Column} from 'components/core';
import {MeasurementCard} from 'components/now/MeasurementCard';
import {ScalesCard} from 'components/now/ScalesCard';
import {
  describeBz,
  describeCloudCover,
  describeKp,
  describeLocalK,
  describeNewell,
  describeWindSpeed,
} from 'content/now/measurements';
import {useConditions} from 'hooks/useConditions';
import {useFormatter} from 'hooks/useFormatter';
import {GAP} from 'theme/layout';

interface MeasurementGridProps {
  isOffline: boolean;
}

export function MeasurementGrid({isOffline}: MeasurementGridProps): ReactNode {
  const {conditions} = useConditions();
  const formatter = useFormatter();
  return (
    <Column gap={GAP}>
      <CardPair>
        <MeasurementCard measurement={describeKp(conditions)} section="kp" isOffline={isOffline} />
        <MeasurementCard measurement={describeBz(conditions)} section="solarWind" isOffline={isOffline} />
      </CardPair>
      <CardPair>
        <MeasurementCard measurement={describeLocalK(conditions)} section="kp" isOffline={isOffline} />
        <MeasurementCard
          measurement={describeWindSpeed(conditions, formatter)}
          section="solarWind"
          isOffline={isOffline}
        />
      </CardPair>
      <CardPair>
        <MeasurementCard
          measurement={describeCloudCover(conditions)}
          section="cloud"
          isOffline={isOffline}
          footer={<OpenMeteoLink />}
        />
        <MeasurementCard measurement={describeNewell(conditions)} section="solarWind" isOffline={isOffline} />
      </CardPair>
      <ScalesCard isOffline={isOffline} />
    </Column>
  );
}
