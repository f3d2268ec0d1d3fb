import {Image} from 'expo-image';
import type {ReactNode} from 'react';
import {useWindowDimensions, View} from 'react-native';
import {
  GestureDetector,
  GestureHandlerRootView,
  usePanGesture,
  usePinchGesture,
  useSimultaneousGestures,
  useTapGesture,
} from 'react-native-gesture-handler';
import Animated, {useAnimatedStyle, useSharedValue, withTiming} from 'react-native-reanimated';
import {useSafeAreaInsets} from 'react-native-safe-area-context';

import {RoundButton} from 'components/content/RoundButton';
import {FullScreenModal, Row} from 'components/core';
import {computeZoomBounds, FITTED_ZOOM, type Offset, scaleZoom, translateZoom} from 'components/shots/zoom';
import {CAMERA_COLORS} from 'theme/camera';
import {PALETTE} from 'theme/colors';
import {MIN_TOUCH_SIZE, SCREEN_MARGIN} from 'theme/layout';

const TOGGLED_SCALE = 3;

interface PhotoViewerProps {
  uri: string;
  label: string;
  aspectRatio: number;
  onClose: () => void;
}

/** A full-screen photo that zooms by pinch, double tap or button. */
export function PhotoViewer({uri, label, aspectRatio, onClose}: PhotoViewerProps): ReactNode {
  const insets = useSafeAreaInsets();
  const {width, height} = useWindowDimensions();
  const bounds = computeZoomBounds({width, height}, aspectRatio);
  const zoom = useSharedValue(FITTED_ZOOM);

  function toggleZoom(focalPoint: Offset): void {
    'worklet';
    const {x, y, scale} =
      zoom.get().scale > 1 ? FITTED_ZOOM : scaleZoom(FITTED_ZOOM, TOGGLED_SCALE, focalPoint, bounds);
    zoom.set(withTiming({x, y, scale}));
  }

  const gesture = useSimultaneousGestures(
    usePinchGesture({
      onUpdate: ({scaleChange, focalX, focalY}) => {
        'worklet';
        zoom.set(scaleZoom(zoom.get(), scaleChange, {x: focalX - width / 2, y: focalY - height / 2}, bounds));
      },
    }),
    usePanGesture({
      averageTouches: true,
      onUpdate: ({changeX, changeY}) => {
        'worklet';
        zoom.set(translateZoom(zoom.get(), {x: changeX, y: changeY}, bounds));
      },
    }),
    useTapGesture({
      numberOfTaps: 2,
      maxDistance: MIN_TOUCH_SIZE,
      onActivate: ({x, y}) => {
        'worklet';
        toggleZoom({x: x - width / 2, y: y - height / 2});
      },
    }),
  );

  const zoomStyle = useAnimatedStyle(() => {
    const {x, y, scale} = zoom.get();
    return {transform: [{translateX: x}, {translateY: y}, {scale}]};
  });

  function handleToggleZoom(): void {
    toggleZoom({x: 0, y: 0});
  }

  return (
    <FullScreenModal onClose={onClose}>
      {/* On Android a modal is outside the app's gesture root. */}
      <GestureHandlerRootView style={{flex: 1, overflow: 'hidden', backgroundColor: PALETTE.background}}>
        <GestureDetector gesture={gesture}>
          <View collapsable={false} style={{flex: 1, alignItems: 'center', justifyContent: 'center'}}>
            <Animated.View accessible role="img" aria-label={label} style={[{pointerEvents: 'none'}, zoomStyle]}>
              <Image source={{uri}} allowDownscaling={false} cachePolicy="none" style={bounds.photo} />
            </Animated.View>
          </View>
        </GestureDetector>
        <Row
          radius={MIN_TOUCH_SIZE / 2}
          style={{
            position: 'absolute',
            top: insets.top + 8,
            right: SCREEN_MARGIN,
            backgroundColor: CAMERA_COLORS.scrim,
          }}>
          <RoundButton icon="search-outline" label="Zoom in or out" onPress={handleToggleZoom} />
          <RoundButton icon="close" label="Close" onPress={onClose} />
        </Row>
      </GestureHandlerRootView>
    </FullScreenModal>
  );
}
