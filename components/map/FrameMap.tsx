import {useBottomTabBarHeight} from '@react-navigation/bottom-tabs';
import {memo, type ReactNode, useState} from 'react';
import {type LayoutChangeEvent, StyleSheet, useWindowDimensions, View} from 'react-native';

import {PolarMap} from 'components/map/PolarMap';
import type {OvalBands} from 'domain/map/bands';
import {FrameCache, getOvalKey} from 'domain/map/frameCache';
import type {OvalFrame} from 'domain/map/frames';
import type {Hemisphere} from 'domain/map/projection';
import type {MapInsets} from 'domain/map/viewport';
import type {MapDisplay} from 'hooks/map/useMapDisplay';
import {useConditions} from 'hooks/useConditions';
import {useServices} from 'hooks/useServices';

interface FrameMapProps {
  frame: OvalFrame;
  display: MapDisplay;
  insets: MapInsets;
  isStale: boolean;
}

/** Draws `frame` on the native map or the polar map, filling its parent. */
export const FrameMap = memo(function FrameMap({frame, display, insets, isStale}: FrameMapProps): ReactNode {
  const {NativeMap} = useServices();
  const {location} = useConditions();
  const windowSize = useWindowDimensions();
  const tabBarHeight = useBottomTabBarHeight();
  const [size, setSize] = useState({width: windowSize.width, height: windowSize.height - tabBarHeight});
  const [frameCache] = useState(() => new FrameCache());
  const label = `Map of the aurora oval around ${location.name}`;
  const sharedProps = {time: frame.time, pin: location, label, insets, isStale};

  function getOval(hemisphere: Hemisphere): OvalBands {
    return frameCache.getBands(frame, hemisphere);
  }

  function handleLayout(event: LayoutChangeEvent): void {
    const {width, height} = event.nativeEvent.layout;
    // A hidden tab can report an empty layout, which would discard the user's pan and zoom.
    if (height > 0) {
      setSize({width, height});
    }
  }

  return (
    <View style={StyleSheet.absoluteFill} onLayout={handleLayout}>
      {NativeMap && !display.isPolar ? (
        <NativeMap
          {...sharedProps}
          getOval={getOval}
          ovalKey={getOvalKey(frame)}
          recenterCount={display.recenterCount}
        />
      ) : (
        <PolarMap
          key={`${location.id}:${display.recenterCount}`}
          {...sharedProps}
          {...size}
          oval={getOval(display.hemisphere)}
        />
      )}
    </View>
  );
});
