import {FlashList, type ListRenderItemInfo} from '@shopify/flash-list';
import type {ReactElement, ReactNode} from 'react';
import {useSafeAreaInsets} from 'react-native-safe-area-context';

import {Column, Separator} from 'components/core';
import {CaptionText} from 'components/text';
import {CARD_PADDING, CARD_RADIUS, SCREEN_MARGIN} from 'theme/layout';

const TOP_CORNERS = {borderTopLeftRadius: CARD_RADIUS, borderTopRightRadius: CARD_RADIUS};
const BOTTOM_CORNERS = {borderBottomLeftRadius: CARD_RADIUS, borderBottomRightRadius: CARD_RADIUS};
/** By default FlashList would keep a prepended item above the viewport. */
const SCROLL_ANCHORING = {disabled: true};

interface CardListProps<Item> {
  items: Item[];
  header: ReactElement;
  getKey: (item: Item) => string;
  /** Consecutive items with the same title share a card. It is called only for the items on screen. */
  getSectionTitle: (item: Item) => string;
  renderRow: (item: Item) => ReactNode;
}

/** The virtualized equivalent of a column of ListSection cards, for long lists. */
export function CardList<Item>({items, header, getKey, getSectionTitle, renderRow}: CardListProps<Item>): ReactNode {
  const insets = useSafeAreaInsets();

  function renderItem({item, index}: ListRenderItemInfo<Item>): ReactElement {
    const title = getSectionTitle(item);
    const isFirst = index === 0 || getSectionTitle(items[index - 1]) !== title;
    const isLast = index >= items.length - 1 || getSectionTitle(items[index + 1]) !== title;
    return (
      <Column>
        {isFirst && (
          <CaptionText weight="bold" role="heading" style={{paddingTop: SCREEN_MARGIN, paddingBottom: 8}}>
            {title}
          </CaptionText>
        )}
        <Column
          background="surface"
          paddingHorizontal={CARD_PADDING}
          style={[isFirst && TOP_CORNERS, isLast && BOTTOM_CORNERS]}>
          {!isFirst && <Separator />}
          {renderRow(item)}
        </Column>
      </Column>
    );
  }

  return (
    <FlashList
      data={items}
      keyExtractor={getKey}
      renderItem={renderItem}
      ListHeaderComponent={header}
      maintainVisibleContentPosition={SCROLL_ANCHORING}
      indicatorStyle="white"
      contentContainerStyle={{paddingHorizontal: SCREEN_MARGIN, paddingBottom: SCREEN_MARGIN + insets.bottom}}
    />
  );
}
