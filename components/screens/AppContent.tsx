import {hide as hideSplashScreen} from 'expo-splash-screen';
import {type ReactNode, useEffect} from 'react';

import {StorageErrorView} from 'components/content/StorageErrorView';
import {OnboardingNavigator} from 'components/screens/OnboardingNavigator';
import {RootNavigator} from 'components/screens/RootNavigator';
import {useQueryLifecycle} from 'hooks/feeds/useQueryLifecycle';
import {useLocations} from 'hooks/location/useLocations';
import {useAppFonts} from 'hooks/useAppFonts';
import {ConditionsProvider} from 'hooks/useConditions';
import {useStore} from 'hooks/useStore';
import {ALERT_SETTINGS_STORE} from 'storage/alertSettings';
import {ENTITLEMENT_STORE} from 'storage/entitlement';
import {LOCATIONS_STORE} from 'storage/locations';
import {PREFERENCES_STORE} from 'storage/preferences';

/** Keeps the splash screen up until fonts, settings and the cache have loaded. It waits for no request. */
export function AppContent(): ReactNode {
  const areFontsReady = useAppFonts();
  const isCacheRestored = useQueryLifecycle();
  const preferences = useStore(PREFERENCES_STORE);
  const stores = [preferences, useStore(LOCATIONS_STORE), useStore(ALERT_SETTINGS_STORE), useStore(ENTITLEMENT_STORE)];
  const {selectedLocation} = useLocations();
  const isLoaded = areFontsReady && isCacheRestored && stores.every(store => store.status !== 'loading');

  useEffect(() => {
    if (isLoaded) {
      hideSplashScreen();
    }
  }, [isLoaded]);

  function handleRetry(): void {
    stores.forEach(store => store.loadValue());
  }

  if (!isLoaded) {
    return null;
  }
  if (stores.some(store => store.status === 'error')) {
    return <StorageErrorView title="Could not open your settings" onRetry={handleRetry} />;
  }
  if (!preferences.value.hasCompletedOnboarding || selectedLocation === null) {
    return <OnboardingNavigator />;
  }
  return (
    <ConditionsProvider location={selectedLocation}>
      <RootNavigator />
    </ConditionsProvider>
  );
}
