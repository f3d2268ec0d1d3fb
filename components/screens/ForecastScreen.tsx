import {type ComponentRef, type ReactNode, useRef} from 'react';
import type {ScrollView} from 'react-native';

import {TimeZoneCaption} from 'components/charts/TimeZoneCaption';
import {FeedNotice} from 'components/content/FeedNotice';
import {FeedStateView} from 'components/content/FeedStateView';
import {Screen} from 'components/content/Screen';
import {ScrollContent} from 'components/content/ScrollContent';
import {Skeleton} from 'components/content/Skeleton';
import {ForecastSections} from 'components/forecast/ForecastSections';
import {SecondaryText} from 'components/text';
import {useFeedStatus} from 'hooks/feeds/useFeedStatus';
import {useIsAwaitingDownload} from 'hooks/feeds/useIsAwaitingDownload';
import {useConditions, useConditionsQueries} from 'hooks/useConditions';
import type {RootScreenProps} from 'routes';

const SKELETON = [320, 248, 186].map(height => <Skeleton key={height} height={height} />);

export function ForecastScreen({route}: RootScreenProps<'forecast'>): ReactNode {
  const section = route.params?.section;
  const scrollRef = useRef<ComponentRef<typeof ScrollView>>(null);
  const {location, conditions} = useConditions();
  const {kpForecast, kp, minuteKp, cloud, solarWind, fallbackSolarWind} = useConditionsQueries();
  const status = useFeedStatus([kpForecast, kp, minuteKp, cloud, solarWind, fallbackSolarWind]);
  const isLoading = useIsAwaitingDownload([kpForecast]) && conditions.kpForecast === null;

  function handleScrollRequest(y: number): void {
    scrollRef.current?.scrollTo({y, animated: false});
  }

  const locationName = (
    <SecondaryText numberOfLines={1} isCompact style={{maxWidth: '45%'}}>
      {location.name}
    </SecondaryText>
  );
  return (
    <Screen title="Forecast" headerAccessory={locationName}>
      <ScrollContent ref={scrollRef} onRefresh={status.refreshFeeds} testID="forecast-screen">
        <FeedStateView status={isLoading ? {...status, state: 'loading'} : status} skeleton={SKELETON}>
          <FeedNotice status={status} />
          <TimeZoneCaption />
          <ForecastSections
            key={section}
            initialSection={section}
            onScrollRequest={handleScrollRequest}
            isOffline={status.isOffline}
          />
        </FeedStateView>
      </ScrollContent>
    </Screen>
  );
}
