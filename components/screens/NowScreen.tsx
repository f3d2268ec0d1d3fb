import type {ReactNode} from 'react';
import {useWindowDimensions} from 'react-native';
import {useSafeAreaInsets} from 'react-native-safe-area-context';

import {CardPair} from 'components/content/CardPair';
import {FeedNotice} from 'components/content/FeedNotice';
import {FeedStateView} from 'components/content/FeedStateView';
import {FullBleedScroll} from 'components/content/FullBleedScroll';
import {Skeleton} from 'components/content/Skeleton';
import {Column} from 'components/core';
import {CurrentSky} from 'components/now/CurrentSky';
import {LocationHeader} from 'components/now/LocationHeader';
import {MeasurementGrid} from 'components/now/MeasurementGrid';
import {SubstormLink} from 'components/now/SubstormLink';
import {TonightCard} from 'components/now/TonightCard';
import {VerdictSummary} from 'components/now/VerdictSummary';
import {useFeedStatus} from 'hooks/feeds/useFeedStatus';
import {useConditionsQueries} from 'hooks/useConditions';

const SKY_HEIGHT_FRACTION = 0.28;
const MIN_SKY_HEIGHT = 190;
/** The verdict starts this far above the lower edge of the sky, in front of the ridges. */
const VERDICT_OVERLAP = 44;

const SKELETON = (
  <>
    <Skeleton height={198} />
    {[0, 1, 2].map(rowIndex => (
      <CardPair key={rowIndex}>
        <Skeleton height={103} />
        <Skeleton height={103} />
      </CardPair>
    ))}
  </>
);

export function NowScreen(): ReactNode {
  const insets = useSafeAreaInsets();
  const windowHeight = useWindowDimensions().height;
  const skyHeight = insets.top + Math.max(MIN_SKY_HEIGHT, Math.round(SKY_HEIGHT_FRACTION * windowHeight));
  const status = useFeedStatus(Object.values(useConditionsQueries()));
  return (
    <FullBleedScroll onRefresh={status.refreshFeeds} testID="now-screen">
      <CurrentSky height={skyHeight} />
      <Column style={{minHeight: skyHeight - VERDICT_OVERLAP, paddingTop: insets.top + 8}}>
        <LocationHeader />
      </Column>
      <VerdictSummary status={status} />
      <FeedStateView status={status} skeleton={SKELETON}>
        <FeedNotice status={status} />
        <TonightCard isOffline={status.isOffline} />
        <SubstormLink />
        <MeasurementGrid isOffline={status.isOffline} />
      </FeedStateView>
    </FullBleedScroll>
  );
}
