import type {ReactNode} from 'react';
import {ScrollView} from 'react-native';

import {FeedStateView} from 'components/content/FeedStateView';
import {Skeleton} from 'components/content/Skeleton';
import {Row} from 'components/core';
import type {FeedStatus} from 'hooks/feeds/useFeedStatus';
import {PALETTE} from 'theme/colors';
import {CARD_PADDING, CARD_RADIUS, GAP, MIN_TOUCH_SIZE} from 'theme/layout';

const SKELETON = (
  <>
    <Row justify="space-between">
      <Skeleton height={24} width={110} color="surface.raised" />
      <Skeleton height={24} width={68} color="surface.raised" />
    </Row>
    <Skeleton height={14} width="60%" color="surface.raised" />
    <Row gap={GAP}>
      <Skeleton height={MIN_TOUCH_SIZE} width={MIN_TOUCH_SIZE} color="surface.raised" />
      <Row flex={1}>
        <Skeleton height={8} color="surface.raised" />
      </Row>
    </Row>
    <Skeleton height={20} color="surface.raised" />
  </>
);

interface PlayerPlaceholderProps {
  status: FeedStatus;
}

/** Replaces the player while there is no data: a skeleton, or the reason with a retry. */
export function PlayerPlaceholder({status}: PlayerPlaceholderProps): ReactNode {
  return (
    <ScrollView
      alwaysBounceVertical={false}
      style={{flexGrow: 0, marginTop: 'auto', borderRadius: CARD_RADIUS, backgroundColor: PALETTE.surface}}
      contentContainerStyle={{padding: CARD_PADDING}}>
      <FeedStateView status={status} skeleton={SKELETON}>
        {null}
      </FeedStateView>
    </ScrollView>
  );
}
