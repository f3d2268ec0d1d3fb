/** `willGrant` and `willDeny` are permissions that have not been asked for yet. */
const PERMISSION_VALUES = ['willGrant', 'willDeny', 'granted', 'denied'] as const;

/** What the developer menu, a URL query and a test can set. The first value of each option is its default. */
export const DEV_OPTIONS = {
  scenario: [
    'storm',
    'quiet',
    'daylight',
    'overcast',
    'southernHemisphere',
    'polarSummer',
    'offline',
    'offlineWithoutCache',
    'oneFeedFailing',
    'allFeedsFailing',
    'frozenFeeds',
    'loading',
    'liveProviders',
  ],
  clockOffsetMinutes: ['0', '-300', '15', '30', '75', '180', '720'],
  subscription: ['free', 'pro', 'expired'],
  billing: ['succeeds', 'pending', 'cancelled', 'fails', 'restorable', 'unavailable', 'unreachable', 'loading'],
  locationPermission: PERMISSION_VALUES,
  backgroundLocationPermission: PERMISSION_VALUES,
  notificationPermission: PERMISSION_VALUES,
  cameraPermission: PERMISSION_VALUES,
  galleryPermission: PERMISSION_VALUES,
  cameraDevice: ['oneSecondShutter', 'longShutterWithRaw', 'noManualControl', 'inUse', 'none'],
  disk: ['available', 'full'],
  headingSensor: ['steady', 'turning', 'lowAccuracy', 'none'],
  locale: ['metric', 'imperial'],
} as const;

export type DevOptionName = keyof typeof DEV_OPTIONS;
export type DevSettings = {[Name in DevOptionName]: (typeof DEV_OPTIONS)[Name][number]};
export type PermissionOptionName = Extract<DevOptionName, `${string}Permission`>;

/** An unknown or missing value becomes the option's default. */
export function parseDevSettings(input: Record<string, unknown>): DevSettings {
  const entries = Object.entries(DEV_OPTIONS).map(([name, values]) => [
    name,
    values.find(value => value === input[name]) ?? values[0],
  ]);
  return Object.fromEntries(entries) as DevSettings;
}

export const GRANTED_PERMISSIONS: Pick<DevSettings, PermissionOptionName> = {
  locationPermission: 'granted',
  backgroundLocationPermission: 'granted',
  notificationPermission: 'granted',
  cameraPermission: 'granted',
  galleryPermission: 'granted',
};
