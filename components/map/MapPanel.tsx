import {type ReactNode, useMemo, useState} from 'react';
import {type LayoutChangeEvent, StyleSheet} from 'react-native';

import {FeedNotice} from 'components/content/FeedNotice';
import {Column, Row} from 'components/core';
import {FrameMap} from 'components/map/FrameMap';
import {MapButton} from 'components/map/MapButton';
import {MapControls} from 'components/map/MapControls';
import {PlayerCard} from 'components/map/PlayerCard';
import {PlayerPlaceholder} from 'components/map/PlayerPlaceholder';
import {LIVE_FRAME_INDEX} from 'domain/map/timeline';
import type {FeedStatus} from 'hooks/feeds/useFeedStatus';
import {useMapDisplay} from 'hooks/map/useMapDisplay';
import {useOvalFrame} from 'hooks/map/useOvalFrame';
import {useOvalPlayer} from 'hooks/map/useOvalPlayer';
import {GAP, MIN_TOUCH_SIZE, SCREEN_MARGIN} from 'theme/layout';

/** Used until the card has been measured. */
const DEFAULT_CARD_HEIGHT = 172;

const styles = StyleSheet.create({
  overlay: {pointerEvents: 'box-none'},
});

interface MapPanelProps {
  status: FeedStatus;
  /** The height that the status bar and the view switch cover. */
  topInset: number;
}

/** The full-bleed map with its floating controls and player. */
export function MapPanel({status, topInset}: MapPanelProps): ReactNode {
  const display = useMapDisplay();
  const player = useOvalPlayer();
  const frame = useOvalFrame(player.frameIndex);
  const [cardHeight, setCardHeight] = useState(DEFAULT_CARD_HEIGHT);
  // A southern pin lies above its oval, where the controls would cover it.
  const mapTop = topInset + (display.hemisphere === 'south' ? MIN_TOUCH_SIZE : 0);
  const insets = useMemo(() => ({top: mapTop, bottom: cardHeight + GAP}), [mapTop, cardHeight]);
  // On the polar map, the notice lies opposite the pin. The native map has its provider's logo at the bottom.
  const isNoticeOnTop = !display.isPolar || display.pinHemisphere === 'north';
  const isStale = status.isOffline || frame.source?.isStale === true;

  function handleCardLayout(event: LayoutChangeEvent): void {
    setCardHeight(event.nativeEvent.layout.height);
  }

  function handleReturnToLive(): void {
    player.seekFrame(LIVE_FRAME_INDEX);
  }

  return (
    <Column flex={1}>
      <FrameMap frame={frame} display={display} insets={insets} isStale={isStale} />
      <Column
        flex={1}
        gap={8}
        paddingHorizontal={SCREEN_MARGIN}
        style={[styles.overlay, {paddingTop: topInset, paddingBottom: GAP}]}>
        {status.state === 'ready' ? (
          <>
            {isNoticeOnTop && <FeedNotice status={status} />}
            <Row flex={1} align="flex-start" style={styles.overlay}>
              {(!frame.isLive || player.isPlaying) && (
                <MapButton icon="arrow-undo" label="Back to now" text="Now" onPress={handleReturnToLive} />
              )}
              <MapControls display={display} />
            </Row>
            {!isNoticeOnTop && <FeedNotice status={status} />}
            <PlayerCard player={player} frame={frame} isStale={isStale} onLayout={handleCardLayout} />
          </>
        ) : (
          <PlayerPlaceholder status={status} />
        )}
      </Column>
    </Column>
  );
}
