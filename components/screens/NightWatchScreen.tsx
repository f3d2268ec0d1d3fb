import {useKeepAwake} from 'expo-keep-awake';
import {StatusBar} from 'expo-status-bar';
import type {ReactNode} from 'react';
import {useSafeAreaInsets} from 'react-native-safe-area-context';

import {ScrollContent} from 'components/content/ScrollContent';
import {Column, Row, TouchTarget} from 'components/core';
import {RED_TEXT} from 'components/nightWatch/textStyles';
import {WatchConditions} from 'components/nightWatch/WatchConditions';
import {WatchStatus} from 'components/nightWatch/WatchStatus';
import {BodyText, SecondaryText, TitleText} from 'components/text';
import {useNightWatchChecks} from 'hooks/alerts/useNightWatchChecks';
import {useCloseScreen} from 'hooks/useCloseScreen';
import {useConditions} from 'hooks/useConditions';
import {useFormatter} from 'hooks/useFormatter';
import {useIsScreenActive} from 'hooks/useIsScreenActive';
import {CARD_PADDING, CONTROL_RADIUS, GAP} from 'theme/layout';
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
  const {location, conditions} = useConditions();
  const {formatTime} = useFormatter();
  const closeScreen = useCloseScreen();
  useNightWatchChecks();
  return (
    <Column flex={1} style={{paddingTop: insets.top, backgroundColor: NIGHT_WATCH_COLORS.background}}>
      {isScreenActive && <DisplayLock />}
      <ScrollContent alwaysBounceVertical={false} showsVerticalScrollIndicator={false}>
        <Row gap={GAP} style={{paddingTop: GAP}}>
          <Column flex={1}>
            <BodyText role="heading" weight="bold" style={RED_TEXT.muted}>
              Night Watch
            </BodyText>
            <SecondaryText numberOfLines={1} style={RED_TEXT.muted}>
              {location.name}
            </SecondaryText>
          </Column>
          <TitleText weight="regular" style={RED_TEXT.muted}>
            {formatTime(conditions.time)}
          </TitleText>
        </Row>
        <WatchConditions />
        <WatchStatus />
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
      </ScrollContent>
    </Column>
  );
}
