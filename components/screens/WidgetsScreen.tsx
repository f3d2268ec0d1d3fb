import {type ReactNode, useState} from 'react';

import {FeedNotice} from 'components/content/FeedNotice';
import {FeedStateView} from 'components/content/FeedStateView';
import {OpenMeteoLink} from 'components/content/OpenMeteoLink';
import {Screen} from 'components/content/Screen';
import {ScrollContent} from 'components/content/ScrollContent';
import {Skeleton} from 'components/content/Skeleton';
import {Column, Row} from 'components/core';
import {SegmentedControl, type SegmentOption} from 'components/form/SegmentedControl';
import {CaptionText} from 'components/text';
import {WidgetGallery} from 'components/widgets/WidgetGallery';
import {WidgetProCard} from 'components/widgets/WidgetProCard';
import {WidgetSteps} from 'components/widgets/WidgetSteps';
import {STALE_AFTER_MS} from 'domain/freshness';
import {useConditionsQueries} from 'hooks/useConditions';
import {useFeedStatus} from 'hooks/useFeedStatus';
import {useIsPro} from 'hooks/useIsPro';
import {MINUTE_MS} from 'utils/duration';
import {WIDGET_KINDS} from 'widgets/catalog';
import {WIDGET_HEIGHT, type WidgetSize} from 'widgets/primitives';

const SIZE_OPTIONS: SegmentOption<WidgetSize>[] = [
  {value: 'small', label: 'Small'},
  {value: 'medium', label: 'Medium'},
];

const SKELETON = WIDGET_KINDS.map(kind => (
  <Column key={kind} gap={10} paddingVertical={4}>
    <Skeleton height={WIDGET_HEIGHT} />
    <Skeleton height={16} width="35%" />
    <Skeleton height={12} width="70%" />
  </Column>
));

export function WidgetsScreen(): ReactNode {
  const isPro = useIsPro();
  const status = useFeedStatus(Object.values(useConditionsQueries()));
  const [size, setSize] = useState<WidgetSize>('medium');
  return (
    <Screen title="Widgets">
      <ScrollContent onRefresh={status.refreshFeeds}>
        {!isPro && <WidgetProCard />}
        <FeedNotice status={status} />
        <SegmentedControl label="Widget size" options={SIZE_OPTIONS} value={size} onChange={setSize} />
        <FeedStateView status={status} skeleton={SKELETON}>
          <WidgetGallery size={size} />
          <Row wrap gap={4} paddingHorizontal={4} style={{marginBottom: 4}}>
            <CaptionText>Weather data by</CaptionText>
            <OpenMeteoLink />
          </Row>
        </FeedStateView>
        <WidgetSteps />
        <CaptionText>
          Widgets update each time the app checks the sky, and turn grey when their data is over{' '}
          {STALE_AFTER_MS / MINUTE_MS} minutes old. They never show your place name or coordinates.
        </CaptionText>
      </ScrollContent>
    </Screen>
  );
}
