import {type ReactNode, useMemo, useSyncExternalStore} from 'react';
import {useWindowDimensions} from 'react-native';

import {CompassDial} from 'components/compass/CompassDial';
import {CompassHeadline} from 'components/compass/CompassHeadline';
import {DirectionCards} from 'components/compass/DirectionCards';
import {SensorHint} from 'components/compass/SensorHint';
import {FeedNotice} from 'components/content/FeedNotice';
import {RetryNotice} from 'components/content/RetryNotice';
import {ScrollContent} from 'components/content/ScrollContent';
import {Column} from 'components/core';
import {findLookTarget} from 'domain/compass/lookTarget';
import {useHeadingStore} from 'hooks/compass/useHeadingStore';
import type {FeedStatus} from 'hooks/feeds/useFeedStatus';
import {useConditions} from 'hooks/useConditions';
import {SCREEN_MARGIN} from 'theme/layout';

const MAX_DIAL_HEIGHT_FRACTION = 0.39;

interface CompassPanelProps {
  status: FeedStatus;
  /** The height that the status bar and the view switch cover. */
  topInset: number;
}

/** The compass works without data, so having none is a notice and does not replace it. */
function DataNotice({status}: Pick<CompassPanelProps, 'status'>): ReactNode {
  if (status.state === 'ready' || status.state === 'loading') {
    return <FeedNotice status={status} />;
  }
  const message = status.isOffline ? 'You are offline.' : 'Could not load the aurora data.';
  return <RetryNotice isOffline={status.isOffline} message={message} onRetry={status.refreshFeeds} />;
}

export function CompassPanel({status, topInset}: CompassPanelProps): ReactNode {
  const {location, conditions} = useConditions();
  const {observer, visibility} = conditions;
  const {width, height} = useWindowDimensions();
  const headingStore = useHeadingStore(location);
  const sensorStatus = useSyncExternalStore(headingStore.subscribe, () => headingStore.status);
  const target = useMemo(() => findLookTarget(observer, visibility), [observer, visibility]);
  const isLoading = target.kind === 'unknown' && (status.state === 'loading' || status.isFetchingWithoutFailure);
  const isStale = status.isOffline || target.kind === 'unknown';

  return (
    <Column flex={1} style={{paddingTop: topInset}}>
      <ScrollContent onRefresh={status.refreshFeeds}>
        <DataNotice status={status} />
        <Column align="center" justify="center" gap={10} style={{flexGrow: 1}}>
          <CompassHeadline
            headingStore={headingStore}
            target={target}
            verdict={visibility.verdict}
            isLoading={isLoading}
          />
          <CompassDial
            size={Math.min(width - 2 * SCREEN_MARGIN, Math.round(MAX_DIAL_HEIGHT_FRACTION * height))}
            headingStore={headingStore}
            hasSensor={sensorStatus !== 'unavailable'}
            sectorIntensity={visibility.view?.sectorIntensity ?? null}
            target={target}
            isStale={isStale}
          />
        </Column>
        <SensorHint status={sensorStatus} />
        {target.kind !== 'tooFar' && (
          <DirectionCards target={target} locationName={location.name} isLoading={isLoading} isStale={isStale} />
        )}
      </ScrollContent>
    </Column>
  );
}
