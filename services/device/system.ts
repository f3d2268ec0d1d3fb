import NetInfo from '@react-native-community/netinfo';
import {addEventListener, clearInitialURL, getLinkingURL, openSettings, openURL, sendIntent} from 'expo-linking';
import {getCalendars, getLocales} from 'expo-localization';
import {Platform} from 'react-native';

import type {SystemService} from 'services/system';

const BATTERY_SETTINGS_ACTION = 'android.settings.IGNORE_BATTERY_OPTIMIZATION_SETTINGS';

export const deviceSystem: SystemService = {
  getDisplayDefaults() {
    const {measurementSystem} = getLocales()[0];
    return {
      units: measurementSystem === 'us' || measurementSystem === 'uk' ? 'imperial' : 'metric',
      timeFormat: getCalendars()[0].uses24hourClock === false ? '12h' : '24h',
    };
  },
  subscribeToConnectivity(listener) {
    // By default NetInfo polls a Google server on iOS to test reachability.
    NetInfo.configure({reachabilityShouldRun: () => false});
    return NetInfo.addEventListener(state => listener(state.isConnected !== false));
  },
  openAppSettings: openSettings,
  openBatterySettings: Platform.OS === 'android' ? () => sendIntent(BATTERY_SETTINGS_ACTION) : null,
  async openUrl(url) {
    await openURL(url);
  },
  getLaunchUrl() {
    // getInitialURL misses the link when iOS first launched the process for a background task.
    const url = getLinkingURL();
    clearInitialURL();
    return Promise.resolve(url);
  },
  subscribeToLinks(listener) {
    const subscription = addEventListener('url', event => {
      clearInitialURL();
      listener(event.url);
    });
    return () => subscription.remove();
  },
};
