import {openURL} from 'expo-linking';

import {type DevSettings, GRANTED_PERMISSIONS, parseDevSettings} from 'dev/devOptions';
import {DevState} from 'dev/devState';
import {devStorage} from 'dev/devStorage';
import {createFakeServices, type FakeServices} from 'dev/fakeServices';
import {seedFeedCache, seedOnboardedState, seedSolarWindHistory} from 'dev/seedState';
import {ALERT_LOG_STORE, CHECK_HISTORY_STORE} from 'storage/alertLog';
import {CHECK_STATE_STORE} from 'storage/checkState';
import {FEED_CACHE_KEY} from 'storage/feedCache';
import {refreshEntitlement} from 'tasks/entitlement';
import {refreshCurrentLocation} from 'tasks/savedLocations';

const DEV_SETTINGS_KEY = 'devSettings';
const OFFLINE_CACHE_AGE_MINUTES = 48;
const CLOCK_OPTION_NAMES = ['scenario', 'clockOffsetMinutes'] as const;

function saveDevSettings(settings: DevSettings): void {
  void devStorage.setItem(DEV_SETTINGS_KEY, JSON.stringify(settings));
}

/** State from another scenario or clock would suppress alerts and list checks in the future. */
async function clearAlertState(): Promise<void> {
  await Promise.all(
    [CHECK_STATE_STORE, ALERT_LOG_STORE, CHECK_HISTORY_STORE].map(({key}) => devStorage.removeItem(key)),
  );
}

/** Creates the fakes from the stored developer settings and `changes`. `onboarded=true` skips onboarding. */
export async function startDevServices(changes: Record<string, string>): Promise<FakeServices> {
  const isOnboarded = changes.onboarded === 'true';
  const storedSettings = JSON.parse((await devStorage.getItem(DEV_SETTINGS_KEY)) ?? '{}') as Partial<DevSettings>;
  const settings = parseDevSettings({...(isOnboarded && GRANTED_PERMISSIONS), ...storedSettings, ...changes});
  saveDevSettings(settings);
  if (CLOCK_OPTION_NAMES.some(name => name in storedSettings && storedSettings[name] !== settings[name])) {
    await clearAlertState();
  }

  // The scenario's clock starts over, so earlier downloads would lie in its future.
  await devStorage.removeItem(FEED_CACHE_KEY);
  const services = createFakeServices(new DevState(settings, saveDevSettings), devStorage);
  services.system.openedUrlListeners.addListener(url => {
    if (url.startsWith('https:')) {
      void openURL(url);
    }
  });
  if (services.devState.scenario.network === 'live') {
    services.clock.setTime(Date.now());
  }
  if (isOnboarded) {
    await seedOnboardedState(services);
  }
  if (services.devState.scenario.network === 'online' || settings.scenario === 'offline') {
    await seedSolarWindHistory(services);
  }
  if (settings.scenario === 'offline') {
    await seedFeedCache(services, OFFLINE_CACHE_AGE_MINUTES);
  }
  await refreshEntitlement(services);
  await refreshCurrentLocation(services, 'foreground');
  services.clock.startTicking();
  return services;
}
