import {type ReactNode, useState} from 'react';

import {CloudCredit} from 'components/content/CloudCredit';
import {FeedNotice} from 'components/content/FeedNotice';
import {FeedStateView} from 'components/content/FeedStateView';
import {Screen} from 'components/content/Screen';
import {ScrollContent} from 'components/content/ScrollContent';
import {Column} from 'components/core';
import {SegmentedControl, type SegmentOption} from 'components/form/SegmentedControl';
import {CaptionText} from 'components/text';
import {WidgetGallery} from 'components/widgets/WidgetGallery';
import {WidgetProCard} from 'components/widgets/WidgetProCard';
import {WidgetSteps} from 'components/widgets/WidgetSteps';
import {STALE_AFTER_MS} from 'domain/freshness';
import {useFeedStatus} from 'hooks/feeds/useFeedStatus';
import {useConditionsQueries} from 'hooks/useConditions';
import {useIsPro} from 'hooks/useIsPro';
import {MINUTE_MS} from 'utils/duration';
import type {WidgetSize} from 'widgets/primitives';

const SIZE_OPTIONS: SegmentOption<WidgetSize>[] = [
  {value: 'small', label: 'Small'},
  {value: 'medium', label: 'Medium'},
];

export function WidgetsScreen(): ReactNode {
  const isPro = useIsPro();
  const status = useFeedStatus(Object.values(useConditionsQueries()));
  const [size, setSize] = useState<WidgetSize>('medium');
  const gallery = <WidgetGallery size={size} isLoading={status.isFetchingWithoutFailure} />;
  return (
    <Screen title="Widgets">
      <ScrollContent onRefresh={status.refreshFeeds}>
        {!isPro && <WidgetProCard />}
        <FeedNotice status={status} />
        <SegmentedControl label="Widget size" options={SIZE_OPTIONS} value={size} onChange={setSize} />
        <FeedStateView status={status} skeleton={gallery}>
          {gallery}
          <Column paddingHorizontal={4} style={{marginBottom: 4}}>
            <CloudCredit />
          </Column>
        </FeedStateView>
        <WidgetSteps />
        <CaptionText>
          Widgets update each time the app checks the sky, and turn gray when their data is over{' '}
          {STALE_AFTER_MS / MINUTE_MS} minutes old. They never show your location’s name or coordinates.
        </CaptionText>
      </ScrollContent>
    </Screen>
  );
}
