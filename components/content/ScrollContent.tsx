import {TabBarLayoutContext} from '@react-navigation/bottom-tabs';
import {type ComponentRef, type ReactNode, type Ref, use} from 'react';
import {RefreshControl, ScrollView, type ScrollViewProps} from 'react-native';
import {useSafeAreaInsets} from 'react-native-safe-area-context';

import {useBusyAction} from 'hooks/useBusyAction';
import {PALETTE} from 'theme/colors';
import {GAP, SCREEN_MARGIN} from 'theme/layout';

interface ScrollContentProps extends ScrollViewProps {
  /** Enables pull to refresh. The indicator shows until the promise settles. */
  onRefresh?: () => Promise<unknown>;
  /** The distance from the top to the refresh indicator. */
  refreshOffset?: number;
  ref?: Ref<ComponentRef<typeof ScrollView>>;
}

/** A screen's scrolling column of cards. It ends above the home bar. */
export function ScrollContent({
  onRefresh,
  refreshOffset,
  contentContainerStyle,
  ...scrollProps
}: ScrollContentProps): ReactNode {
  const insets = useSafeAreaInsets();
  const isAboveTabBar = use(TabBarLayoutContext) !== undefined;
  const [isRefreshing, handleRefresh] = useBusyAction(async () => {
    await onRefresh?.();
  });

  return (
    <ScrollView
      keyboardShouldPersistTaps="handled"
      indicatorStyle="white"
      refreshControl={
        onRefresh && (
          <RefreshControl
            refreshing={isRefreshing}
            onRefresh={handleRefresh}
            progressViewOffset={refreshOffset}
            tintColor={PALETTE.text}
            colors={[PALETTE.accent]}
            progressBackgroundColor={PALETTE['surface.raised']}
          />
        )
      }
      contentContainerStyle={[
        {
          flexGrow: 1,
          gap: GAP,
          paddingHorizontal: SCREEN_MARGIN,
          paddingBottom: SCREEN_MARGIN + (isAboveTabBar ? 0 : insets.bottom),
        },
        contentContainerStyle,
      ]}
      {...scrollProps}
    />
  );
}
