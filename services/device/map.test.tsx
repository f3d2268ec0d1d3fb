import {impactAsync} from 'expo-haptics';
import {Platform} from 'react-native';

import {NativeMap} from 'components/map/NativeMap';
import {createDeviceMapAdapters} from 'services/device/map';

jest.mock('react-native-maps', () => ({}));
jest.mock('expo-sensors', () => ({}));
jest.mock('expo-haptics', () => ({
  impactAsync: jest.fn(async () => undefined),
  ImpactFeedbackStyle: {Medium: 'medium'},
}));

afterEach(() => {
  delete process.env.EXPO_PUBLIC_GOOGLE_MAPS_API_KEY;
});

it('offers the native map only on iOS when the Google key is empty', () => {
  process.env.EXPO_PUBLIC_GOOGLE_MAPS_API_KEY = '';

  expect(createDeviceMapAdapters().NativeMap).toBe(Platform.OS === 'ios' ? NativeMap : null);
});

it('offers the native map when a Google key is configured', () => {
  process.env.EXPO_PUBLIC_GOOGLE_MAPS_API_KEY = 'test-key';

  expect(createDeviceMapAdapters().NativeMap).toBe(NativeMap);
});

it('plays the tick as a medium impact', () => {
  createDeviceMapAdapters().haptics.playTick();

  expect(impactAsync).toHaveBeenCalledWith('medium');
});
