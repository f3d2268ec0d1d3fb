import {focusManager, onlineManager} from '@tanstack/react-query';
import {useEffect, useState} from 'react';
import {AppState} from 'react-native';

import {useServices} from 'hooks/useServices';
import {SECOND_MS} from 'utils/duration';

/** The downloads of one refresh arrive within this time and are saved together. */
const SAVE_DEBOUNCE_MS = 2 * SECOND_MS;

/** Connects the query cache to storage, connectivity and app state. Returns true once the cache is restored. */
export function useQueryLifecycle(): boolean {
  const {queryClient, feedCache, system} = useServices();
  const [isRestored, setIsRestored] = useState(false);

  useEffect(() => system.subscribeToConnectivity(isOnline => onlineManager.setOnline(isOnline)), [system]);

  useEffect(() => {
    // Android can mount the app again in a runtime that last saw it go to the background.
    focusManager.setFocused(AppState.currentState !== 'background');
    const subscription = AppState.addEventListener('change', state => {
      focusManager.setFocused(state !== 'background');
      if (state === 'background') {
        void feedCache.saveQueries();
      }
    });
    return () => subscription.remove();
  }, [feedCache]);

  useEffect(() => {
    void feedCache.restoreQueries().then(() => setIsRestored(true));
    let saveTimer: ReturnType<typeof setTimeout> | undefined;
    const unsubscribe = queryClient.getQueryCache().subscribe(event => {
      if (event.type === 'updated' && event.action.type === 'success') {
        clearTimeout(saveTimer);
        saveTimer = setTimeout(() => void feedCache.saveQueries(), SAVE_DEBOUNCE_MS);
      }
    });
    return () => {
      clearTimeout(saveTimer);
      unsubscribe();
    };
  }, [queryClient, feedCache]);

  return isRestored;
}
