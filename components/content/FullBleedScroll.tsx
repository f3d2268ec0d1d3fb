import {type ComponentProps, type ReactNode, useState} from 'react';
import type {NativeScrollEvent, NativeSyntheticEvent} from 'react-native';
import Animated from 'react-native-reanimated';
import {useSafeAreaInsets} from 'react-native-safe-area-context';

import {ScrollContent} from 'components/content/ScrollContent';
import {Column} from 'components/core';
import {PALETTE} from 'theme/colors';

const SCROLLED_FROM_OFFSET = 8;

/** Scrolling content that starts behind the status bar. The bar gets a background once the content moves under it. */
export function FullBleedScroll(scrollProps: ComponentProps<typeof ScrollContent>): ReactNode {
  const insets = useSafeAreaInsets();
  const [isScrolled, setIsScrolled] = useState(false);

  function handleScroll(event: NativeSyntheticEvent<NativeScrollEvent>): void {
    setIsScrolled(event.nativeEvent.contentOffset.y > SCROLLED_FROM_OFFSET);
  }

  return (
    <Column flex={1} background="background">
      <ScrollContent {...scrollProps} refreshOffset={insets.top} onScroll={handleScroll} scrollEventThrottle={50} />
      <Animated.View
        style={{
          position: 'absolute',
          width: '100%',
          height: insets.top,
          backgroundColor: PALETTE.background,
          opacity: isScrolled ? 1 : 0,
          transitionProperty: 'opacity',
          transitionDuration: 150,
        }}
      />
    </Column>
  );
}
