import {type ReactNode, useState} from 'react';
import {StyleSheet, View} from 'react-native';
import {GestureDetector} from 'react-native-gesture-handler';
import Animated, {useAnimatedStyle} from 'react-native-reanimated';

import {LandLayer} from 'components/map/LandLayer';
import {OvalLayer} from 'components/map/OvalLayer';
import {useViewportGestures} from 'components/map/useViewportGestures';
import type {OvalBands} from 'domain/map/bands';
import {POLAR_MAP_RADIUS} from 'domain/map/polarPaths';
import {
  computeNorthUpRotation,
  getHemisphere,
  type Point,
  projectCoordinates,
  rotatePoint,
  unprojectPoint,
} from 'domain/map/projection';
import {frameViewport, type Framing, type MapInsets, OVAL_CENTERS} from 'domain/map/viewport';
import type {Coordinates} from 'domain/sphere';
import {PALETTE} from 'theme/colors';

const NO_INSETS: MapInsets = {top: 0, bottom: 0};

interface PolarMapProps {
  width: number;
  height: number;
  /** Also selects the hemisphere. */
  oval: OvalBands;
  /** Positions the day side. */
  time: number;
  /** Drawn with its view range when it is in the hemisphere of `oval`. Keep its identity stable between renders. */
  pin: Coordinates | null;
  /** Describes the map to screen readers. */
  label: string;
  framing?: Framing;
  insets?: MapInsets;
  /** False turns off pan and pinch, so that an enclosing scroll view receives drags. Taps still work. */
  isMovable?: boolean;
  /** Draws the bands in grey. */
  isStale?: boolean;
  onPressCoordinates?: (coordinates: Coordinates) => void;
}

function FramedPolarMap({
  width,
  height,
  oval,
  time,
  pin,
  label,
  framing = 'oval',
  insets = NO_INSETS,
  isMovable = true,
  isStale = false,
  onPressCoordinates,
}: PolarMapProps): ReactNode {
  const {hemisphere} = oval;
  const visiblePin = pin && getHemisphere(pin) === hemisphere ? pin : null;
  const [rotation] = useState(computeNorthUpRotation(pin?.lon ?? 0, hemisphere));
  const ovalCenter = rotatePoint(projectCoordinates(OVAL_CENTERS[hemisphere], hemisphere), rotation);
  const pinPoint = visiblePin && rotatePoint(projectCoordinates(visiblePin, hemisphere), rotation);
  const {gesture, liveViewport, drawnViewport} = useViewportGestures({
    initialViewport: frameViewport(framing, ovalCenter, pinPoint, {width, height, insets}),
    width,
    height,
    isMovable,
    onTap: handleTap,
  });

  function handleTap(point: Point): void {
    if (Math.hypot(...point) <= POLAR_MAP_RADIUS) {
      onPressCoordinates?.(unprojectPoint(rotatePoint(point, -rotation), hemisphere));
    }
  }

  // The outer view applies liveViewport, and the inner view undoes drawnViewport in the commit that redraws the layers.
  // A redraw therefore never makes the map jump, and between gestures the two cancel, which keeps the vectors sharp.
  const liveStyle = useAnimatedStyle(() => {
    const {x, y, scale} = liveViewport.get();
    return {transform: [{translateX: x}, {translateY: y}, {scale}]};
  });
  const inverseStyle = {
    transform: [{scale: 1 / drawnViewport.scale}, {translateX: -drawnViewport.x}, {translateY: -drawnViewport.y}],
  };
  const layout = {width, height, viewport: drawnViewport, rotation};

  return (
    <GestureDetector gesture={gesture} touchAction={isMovable ? 'none' : 'pan-y'}>
      <View
        testID="polar-map"
        accessible
        role="img"
        aria-label={label}
        style={{width, height, overflow: 'hidden', backgroundColor: PALETTE.background}}>
        <Animated.View style={[StyleSheet.absoluteFill, {pointerEvents: 'none'}, liveStyle]}>
          <View style={[StyleSheet.absoluteFill, inverseStyle]}>
            <OvalLayer {...layout} oval={oval} time={time} isStale={isStale} />
            <LandLayer {...layout} hemisphere={hemisphere} pin={visiblePin} />
          </View>
        </Animated.View>
      </View>
    </GestureDetector>
  );
}

/**
 * The oval from above the pole, turned so that north is up at the pin. The map is framed again when its size,
 * hemisphere or `framing` changes, but not when the pin moves. Change its `key` to recenter it.
 */
export function PolarMap(props: PolarMapProps): ReactNode {
  const {width, height, oval, framing} = props;
  return <FramedPolarMap key={[width, height, oval.hemisphere, framing].join()} {...props} />;
}
