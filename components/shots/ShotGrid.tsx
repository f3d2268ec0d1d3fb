import {FlashList, type ListRenderItemInfo} from '@shopify/flash-list';
import {type ReactElement, type ReactNode, useMemo} from 'react';
import {useSafeAreaInsets} from 'react-native-safe-area-context';

import {Row} from 'components/core';
import {ShotTile, TILE_MARGIN} from 'components/shots/ShotTile';
import {BodyText, SecondaryText} from 'components/text';
import {groupShots, type ShotGroup} from 'content/camera/shots';
import type {Shot} from 'domain/shot';
import {useFormatter} from 'hooks/useFormatter';
import {useServices} from 'hooks/useServices';
import {SCREEN_MARGIN} from 'theme/layout';

const COLUMN_COUNT = 3;

/** A group is the heading above its shots. */
type GridItem = ShotGroup | Shot;

interface ShotGridProps {
  shots: Shot[];
}

function isGroup(item: GridItem): item is ShotGroup {
  return 'shots' in item;
}

function getItemKey(item: GridItem): string {
  return isGroup(item) ? item.title : item.id;
}

function getItemType(item: GridItem): string {
  return isGroup(item) ? 'heading' : 'shot';
}

function setItemSpan(layout: {span?: number}, item: GridItem): void {
  layout.span = isGroup(item) ? COLUMN_COUNT : 1;
}

export function ShotGrid({shots}: ShotGridProps): ReactNode {
  const insets = useSafeAreaInsets();
  const {formatTime} = useFormatter();
  const timeZone = useServices().clock.getTimeZone();
  const items = useMemo(() => groupShots(shots, timeZone).flatMap(group => [group, ...group.shots]), [shots, timeZone]);

  function renderItem({item}: ListRenderItemInfo<GridItem>): ReactElement {
    if (!isGroup(item)) {
      return <ShotTile shot={item} timeText={formatTime(item.takenAt)} />;
    }
    return (
      <Row wrap justify="space-between" paddingHorizontal={TILE_MARGIN} style={{paddingTop: 14, paddingBottom: 6}}>
        <BodyText role="heading" weight="bold">
          {item.title}
        </BodyText>
        <SecondaryText>{item.summary}</SecondaryText>
      </Row>
    );
  }

  return (
    <FlashList
      data={items}
      numColumns={COLUMN_COUNT}
      keyExtractor={getItemKey}
      getItemType={getItemType}
      overrideItemLayout={setItemSpan}
      renderItem={renderItem}
      maintainVisibleContentPosition={{disabled: true}}
      indicatorStyle="white"
      contentContainerStyle={{
        paddingHorizontal: SCREEN_MARGIN - TILE_MARGIN,
        paddingBottom: SCREEN_MARGIN + insets.bottom,
      }}
    />
  );
}
