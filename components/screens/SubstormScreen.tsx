import type {ReactNode} from 'react';

import {TimeZoneCaption} from 'components/charts/TimeZoneCaption';
import {ExplanationButton} from 'components/content/ExplanationButton';
import {FeedNotice} from 'components/content/FeedNotice';
import {FeedStateView} from 'components/content/FeedStateView';
import {Notice} from 'components/content/Notice';
import {Screen} from 'components/content/Screen';
import {ScrollContent} from 'components/content/ScrollContent';
import {Skeleton} from 'components/content/Skeleton';
import {FieldCard} from 'components/substorm/FieldCard';
import {PhaseCard} from 'components/substorm/PhaseCard';
import {PressureCard} from 'components/substorm/PressureCard';
import {describeCoverageGap, SUBSTORM_EXPLANATION} from 'content/substorm/phase';
import {useFeedStatus} from 'hooks/feeds/useFeedStatus';
import {useGoesFeeds} from 'hooks/feeds/useGoesFeeds';
import {useIsAwaitingDownload} from 'hooks/feeds/useIsAwaitingDownload';
import {useConditions, useConditionsQueries} from 'hooks/useConditions';
import {useFormatter} from 'hooks/useFormatter';
import {useIsScreenActive} from 'hooks/useIsScreenActive';

const SKELETON = [206, 130, 272].map(height => <Skeleton key={height} height={height} />);

export function SubstormScreen(): ReactNode {
  const {conditions, location} = useConditions();
  const formatter = useFormatter(location.timeZone);
  const {solarWind, fallbackSolarWind} = useConditionsQueries();
  // ConditionsProvider pauses the GOES feeds in daylight.
  const {primaryGoes, secondaryGoes} = useGoesFeeds(useIsScreenActive());
  const queries = [solarWind, fallbackSolarWind, primaryGoes, secondaryGoes];
  const status = useFeedStatus(queries);
  const isLoading = useIsAwaitingDownload(queries) && conditions.substorm.phase === 'Unknown';
  const coverageGap = describeCoverageGap(conditions, formatter);
  return (
    <Screen title="Substorm Watch" isTab headerAccessory={<ExplanationButton explanation={SUBSTORM_EXPLANATION} />}>
      <ScrollContent onRefresh={status.refreshFeeds} testID="substorm-screen">
        <FeedStateView status={isLoading ? {...status, state: 'loading'} : status} skeleton={SKELETON}>
          <FeedNotice status={status} />
          <TimeZoneCaption />
          <PhaseCard isOffline={status.isOffline} />
          {coverageGap !== null && <Notice icon="eye-off-outline" message={coverageGap} />}
          <PressureCard isOffline={status.isOffline} />
          <FieldCard isOffline={status.isOffline} />
        </FeedStateView>
      </ScrollContent>
    </Screen>
  );
}
