import {type ReactNode, useEffect} from 'react';
import Animated, {Easing, ReduceMotion, useAnimatedStyle, useSharedValue, withTiming} from 'react-native-reanimated';
import Svg, {Path} from 'react-native-svg';

import {CompassFace, type CompassFaceProps} from 'components/compass/CompassFace';
import {Column} from 'components/core';
import {HeadingText} from 'components/text';
import {describeBearing, formatCompassPoint} from 'content/direction';
import {rotatePoint} from 'domain/map/projection';
import type {HeadingStore} from 'hooks/compass/useHeadingStore';
import {PALETTE} from 'theme/colors';

const CARDINAL_BEARINGS = [0, 90, 180, 270];
const LABEL_SIZE = 36;
/** The distance of the labels from the center, as a fraction of the dial's size. */
const LABEL_DISTANCE_FRACTION = 0.285;
/** The animation filters sensor noise. Turning it off under Reduce Motion would make the dial move more abruptly. */
const SMOOTHING_TIMING = {duration: 300, easing: Easing.out(Easing.quad), reduceMotion: ReduceMotion.Never};

interface CompassDialProps extends CompassFaceProps {
  headingStore: HeadingStore;
  hasSensor: boolean;
}

/** Turns the face against the heading on the UI thread, without rendering. The labels stay upright. */
export function CompassDial({headingStore, hasSensor, ...faceProps}: CompassDialProps): ReactNode {
  const {size, target} = faceProps;
  const heading = useSharedValue(headingStore.heading ?? 0);
  const faceStyle = useAnimatedStyle(() => ({transform: [{rotate: `${-heading.get()}deg`}]}));
  const labelStyle = useAnimatedStyle(() => ({transform: [{rotate: `${heading.get()}deg`}]}));

  useEffect(
    () => headingStore.subscribe(() => heading.set(withTiming(headingStore.heading ?? 0, SMOOTHING_TIMING))),
    [headingStore, heading],
  );

  function renderLabel(bearing: number): ReactNode {
    const [x, y] = rotatePoint([0, -LABEL_DISTANCE_FRACTION * size], bearing);
    const centerOffset = (size - LABEL_SIZE) / 2;
    const frame = {left: centerOffset + x, top: centerOffset + y, width: LABEL_SIZE, height: LABEL_SIZE};
    return (
      <Animated.View key={bearing} style={[{position: 'absolute', justifyContent: 'center'}, frame, labelStyle]}>
        <HeadingText align="center" color={bearing === 0 ? 'text' : 'text.stale'} isCompact>
          {formatCompassPoint(bearing)}
        </HeadingText>
      </Animated.View>
    );
  }

  return (
    <Column
      accessible
      role="img"
      aria-label={
        target.kind === 'tooFar' ? 'Compass' : `Compass. The arrow points ${describeBearing(target.bearing)}.`
      }
      align="center"
      gap={3}>
      <Svg width={16} height={11}>
        {hasSensor && <Path d="M0,0H16L8,11Z" fill={PALETTE.text} />}
      </Svg>
      {/* Clips the corners of the rotated square, which would otherwise enlarge the scrollable area. */}
      <Column style={{overflow: 'hidden'}}>
        <Animated.View testID="compass-face" style={faceStyle}>
          <CompassFace {...faceProps} />
          {CARDINAL_BEARINGS.map(renderLabel)}
        </Animated.View>
      </Column>
    </Column>
  );
}
