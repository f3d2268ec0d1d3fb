import {useKeepAwake} from 'expo-keep-awake';
import {StatusBar} from 'expo-status-bar';
import type {ReactNode} from 'react';
import {useSafeAreaInsets} from 'react-native-safe-area-context';

import {ScrollContent} from 'components/content/ScrollContent';
import {Column, TouchTarget} from 'components/core';
import {RED_TEXT} from 'components/nightWatch/textStyles';
import {WatchConditions} from 'components/nightWatch/WatchConditions';
import {WatchHeader} from 'components/nightWatch/WatchHeader';
import {WatchNotices} from 'components/nightWatch/WatchNotices';
import {WatchStatus} from 'components/nightWatch/WatchStatus';
import {BodyText} from 'components/text';
import {useNightWatchChecks} from 'hooks/alerts/useNightWatchChecks';
import {useCloseScreen} from 'hooks/useCloseScreen';
import {useIsScreenActive} from 'hooks/useIsScreenActive';
import {CARD_PADDING, CONTROL_RADIUS, GAP, SCREEN_MARGIN} from 'theme/layout';
import {NIGHT_WATCH_COLORS} from 'theme/nightWatch';

/** While mounted, keeps the display on and hides the white status bar. */
function DisplayLock(): ReactNode {
  // Deactivation rejects when the lock was never acquired, or when Android has destroyed the activity.
  useKeepAwake(undefined, {suppressDeactivateWarnings: true});
  return <StatusBar hidden style="light" />;
}

export function NightWatchScreen(): ReactNode {
  const insets = useSafeAreaInsets();
  const isScreenActive = useIsScreenActive();
  const closeScreen = useCloseScreen();
  useNightWatchChecks();
  return (
    <Column flex={1} style={{paddingTop: insets.top, backgroundColor: NIGHT_WATCH_COLORS.background}}>
      {isScreenActive && <DisplayLock />}
      <ScrollContent
        alwaysBounceVertical={false}
        showsVerticalScrollIndicator={false}
        contentContainerStyle={{paddingBottom: 4}}>
        <WatchHeader />
        <WatchNotices />
        <WatchConditions />
        <WatchStatus />
      </ScrollContent>
      <Column paddingHorizontal={SCREEN_MARGIN} style={{paddingTop: 8, paddingBottom: insets.bottom + GAP}}>
        <TouchTarget
          onPress={closeScreen}
          style={{
            padding: CARD_PADDING,
            borderRadius: CONTROL_RADIUS,
            borderWidth: 1,
            borderColor: NIGHT_WATCH_COLORS.line,
          }}>
          <BodyText weight="bold" align="center" style={RED_TEXT.muted}>
            End Night Watch
          </BodyText>
        </TouchTarget>
      </Column>
    </Column>
  );
}
