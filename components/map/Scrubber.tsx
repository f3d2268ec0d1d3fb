import {type ReactNode, useState} from 'react';
import {type LayoutChangeEvent, StyleSheet, View} from 'react-native';
import {GestureDetector} from 'react-native-gesture-handler';
import Animated, {useAnimatedStyle} from 'react-native-reanimated';

import {Column, createStepActionProps, Icon, Row, TouchTarget} from 'components/core';
import {useScrubGesture} from 'components/map/useScrubGesture';
import {CaptionText} from 'components/text';
import {FREE_TRACK_FRACTION, LAST_FRAME_INDEX} from 'domain/map/timeline';
import type {OvalPlayer} from 'hooks/map/useOvalPlayer';
import {applyAlpha, PALETTE} from 'theme/colors';
import {MIN_TOUCH_SIZE} from 'theme/layout';
import {clampValue} from 'utils/math';

export const THUMB_RADIUS = 11;
/** Used until the track has been measured. */
export const DEFAULT_TRACK_WIDTH = 254;

const TRACK_HEIGHT = 6;
const TRACK_CENTER_Y = 15;
const SEGMENT_GAP = 4;
const FORECAST_TRACK_COLOR = applyAlpha('accent', 0.4);

const styles = StyleSheet.create({
  slider: {minHeight: MIN_TOUCH_SIZE, gap: 10, paddingTop: TRACK_CENTER_Y - TRACK_HEIGHT / 2},
  segment: {height: TRACK_HEIGHT, borderRadius: TRACK_HEIGHT / 2},
  thumb: {
    position: 'absolute',
    top: TRACK_CENTER_Y - THUMB_RADIUS,
    width: 2 * THUMB_RADIUS,
    height: 2 * THUMB_RADIUS,
    borderRadius: THUMB_RADIUS,
    backgroundColor: PALETTE.text,
  },
  nowLabel: {position: 'absolute', left: THUMB_RADIUS},
  lock: {position: 'absolute', top: 0, right: 0, bottom: 0, justifyContent: 'flex-end'},
});

interface ScrubberProps {
  player: OvalPlayer;
  /** Describes the current frame to screen readers. */
  valueText: string;
  onUnlock: () => void;
}

export function Scrubber({player, valueText, onUnlock}: ScrubberProps): ReactNode {
  const [trackWidth, setTrackWidth] = useState(DEFAULT_TRACK_WIDTH);
  const {gesture, thumbFraction} = useScrubGesture(player, {left: THUMB_RADIUS, width: trackWidth});
  const thumbStyle = useAnimatedStyle(() => ({transform: [{translateX: thumbFraction.get() * trackWidth}]}));
  const freeWidth = FREE_TRACK_FRACTION * trackWidth;
  const isLocked = player.maxFrameIndex < LAST_FRAME_INDEX;

  function handleLayout(event: LayoutChangeEvent): void {
    setTrackWidth(event.nativeEvent.layout.width - 2 * THUMB_RADIUS);
  }

  function handleStep(step: number): void {
    player.seekFrame(clampValue(player.frameIndex + step, 0, LAST_FRAME_INDEX));
  }

  return (
    <Column flex={1} onLayout={handleLayout} style={{marginRight: -THUMB_RADIUS / 2}}>
      <GestureDetector gesture={gesture}>
        <View
          accessible
          accessibilityRole="adjustable"
          aria-label="Time"
          aria-valuetext={valueText}
          {...createStepActionProps(handleStep)}
          style={styles.slider}>
          <Row gap={SEGMENT_GAP} paddingHorizontal={THUMB_RADIUS}>
            <Column background="accent" style={[styles.segment, {width: freeWidth}]} />
            <Column
              flex={1}
              style={[styles.segment, {backgroundColor: isLocked ? PALETTE.divider : FORECAST_TRACK_COLOR}]}
            />
          </Row>
          <Row justify="space-between" paddingHorizontal={THUMB_RADIUS / 2}>
            <CaptionText isCompact>−1 h</CaptionText>
            <CaptionText color="text" align="center" isCompact style={[styles.nowLabel, {width: freeWidth}]}>
              Now
            </CaptionText>
            <CaptionText isCompact>+72 h</CaptionText>
          </Row>
          <Animated.View testID="scrubber-thumb" style={[styles.thumb, thumbStyle]} />
        </View>
      </GestureDetector>
      {isLocked && (
        <TouchTarget
          aria-label="Get Pro for the 72-hour forecast"
          onPress={onUnlock}
          style={[styles.lock, {left: freeWidth + 3 * THUMB_RADIUS}]}>
          <Row gap={4} justify="center" style={{paddingRight: MIN_TOUCH_SIZE}}>
            <Icon name="lock-closed" size={12} color="pro" />
            <CaptionText color="pro" weight="bold" isCompact>
              Pro
            </CaptionText>
          </Row>
        </TouchTarget>
      )}
    </Column>
  );
}
