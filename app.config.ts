import 'tsx/cjs';

import type {ExpoConfig} from 'expo/config';

import {version} from 'package.json';
import {APP_GROUP, WIDGET_PLUGINS} from 'plugins/widgetPlugins';
import {PALETTE} from 'theme/colors';

const BUNDLE_ID = 'app.auroraalert';

const googleMapsKey = process.env.EXPO_PUBLIC_GOOGLE_MAPS_API_KEY || undefined;

const config: ExpoConfig = {
  name: 'Aurora Alert',
  slug: 'aurora-alert',
  scheme: 'aurora-alert',
  version,
  platforms: ['ios', 'android'],
  orientation: 'portrait',
  userInterfaceStyle: 'dark',
  backgroundColor: PALETTE.background,
  icon: './assets/images/icon.png',
  ios: {
    bundleIdentifier: BUNDLE_ID,
    appleTeamId: process.env.APPLE_TEAM_ID || undefined,
    config: {usesNonExemptEncryption: false},
    infoPlist: {
      NSCameraUsageDescription: 'Aurora Alert uses the camera to photograph the night sky.',
      NSPhotoLibraryAddUsageDescription: 'Aurora Alert adds the photos you take to your library.',
      NSPhotoLibraryUsageDescription:
        'Aurora Alert needs this only when you ask it to remove one of its photos from your library.',
    },
    entitlements: {
      'com.apple.developer.usernotifications.time-sensitive': true,
      'com.apple.security.application-groups': [APP_GROUP],
    },
  },
  android: {
    package: BUNDLE_ID,
    // Auto Backup would upload the saved coordinates.
    allowBackup: false,
    adaptiveIcon: {
      foregroundImage: './assets/images/adaptiveIcon.png',
      monochromeImage: './assets/images/monochromeIcon.png',
      backgroundColor: PALETTE.background,
    },
    permissions: ['android.permission.CAMERA'],
    blockedPermissions: ['android.permission.ACTIVITY_RECOGNITION', 'android.permission.SYSTEM_ALERT_WINDOW'],
  },
  plugins: [
    'expo-background-task',
    ['expo-splash-screen', {image: './assets/images/splash.png', imageWidth: 200, backgroundColor: PALETTE.background}],
    [
      'expo-notifications',
      {icon: './assets/images/notificationIcon.png', color: PALETTE.accent, enableRemoteNotifications: false},
    ],
    [
      'expo-location',
      {
        locationWhenInUsePermission:
          'Aurora Alert works out on your phone whether the aurora is visible from where you are.',
        locationAlwaysAndWhenInUsePermission:
          'Aurora Alert uses your last known position so that alerts follow you when the app is closed.',
        locationAlwaysPermission: false,
        motionUsagePermission: false,
        isAndroidBackgroundLocationEnabled: true,
        isAndroidForegroundServiceEnabled: false,
      },
    ],
    // The app is in English, and a mirrored layout would swap east and west on the compass.
    ['expo-localization', {supportsRTL: false}],
    ['expo-sensors', {motionPermission: false}],
    ['react-native-maps', {androidGoogleMapsApiKey: googleMapsKey}],
    './plugins/withBackgroundLaunch.ts',
    ...WIDGET_PLUGINS,
  ],
};

export default config;
