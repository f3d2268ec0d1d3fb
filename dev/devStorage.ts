import AsyncStorage from '@react-native-async-storage/async-storage';

import type {KeyValueStorage} from 'services/keyValueStorage';

/** A development build runs both entries, so sample data needs keys of its own. */
const KEY_PREFIX = 'dev:';

export const devStorage: KeyValueStorage = {
  getItem: key => AsyncStorage.getItem(KEY_PREFIX + key),
  setItem: (key, value) => AsyncStorage.setItem(KEY_PREFIX + key, value),
  removeItem: key => AsyncStorage.removeItem(KEY_PREFIX + key),
};

export async function clearDevStorage(): Promise<void> {
  const keys = await AsyncStorage.getAllKeys();
  await AsyncStorage.multiRemove(keys.filter(key => key.startsWith(KEY_PREFIX)));
}
