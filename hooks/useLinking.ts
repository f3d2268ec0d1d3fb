import type {LinkingOptions} from '@react-navigation/native';
import {useMemo} from 'react';

import {useServices} from 'hooks/useServices';
import {LINK_PREFIX, type RootParamList} from 'routes';

const LINK_CONFIG: LinkingOptions<RootParamList>['config'] = {
  // A screen that a link opens has the tabs beneath it, so that Back leads somewhere.
  initialRouteName: 'tabs',
  screens: {
    tabs: {screens: {now: 'now', substorm: 'substorm', map: 'map', camera: 'camera', more: 'more'}},
    forecast: 'forecast',
    history: 'history',
    planning: 'planning',
    settings: 'settings',
    alertLog: 'alert-log',
    checkHistory: 'check-history',
    locations: 'locations',
    addLocation: 'add-location',
    nightWatch: 'night-watch',
    shots: 'shots',
    shot: 'shot/:id',
    widgets: 'widgets',
    about: 'about',
    licenses: 'licenses',
    paywall: 'paywall',
  },
};

/** Opens the screen of a deep link or of a tapped notification, also from a cold start. */
export function useLinking(): LinkingOptions<RootParamList> {
  const {push, system} = useServices();
  return useMemo(
    () => ({
      prefixes: [LINK_PREFIX],
      config: LINK_CONFIG,
      getInitialURL: async () => push.takeLaunchUrl() ?? (await system.getLaunchUrl()),
      subscribe: listener => {
        const unsubscribeFromTaps = push.subscribeToTaps(listener);
        const unsubscribeFromLinks = system.subscribeToLinks(listener);
        return () => {
          unsubscribeFromTaps();
          unsubscribeFromLinks();
        };
      },
    }),
    [push, system],
  );
}
