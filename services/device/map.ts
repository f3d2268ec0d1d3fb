import {impactAsync, ImpactFeedbackStyle} from 'expo-haptics';
import {Platform} from 'react-native';

import {NativeMap} from 'components/map/NativeMap';
import {deviceHeading} from 'services/device/heading';
import type {HapticsService, MapAdapters} from 'services/map';
import {logWarning} from 'utils/logger';

const deviceHaptics: HapticsService = {
  playTick() {
    impactAsync(ImpactFeedbackStyle.Medium).catch(error => logWarning('haptic feedback failed', error));
  },
};

export function createDeviceMapAdapters(): MapAdapters {
  // On Android, mounting MapView without a Google key crashes the app.
  const canMountMap = Platform.OS === 'ios' || Boolean(process.env.EXPO_PUBLIC_GOOGLE_MAPS_API_KEY);
  return {heading: deviceHeading, haptics: deviceHaptics, NativeMap: canMountMap ? NativeMap : null};
}
