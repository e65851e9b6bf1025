import * as SecureStore from 'expo-secure-store';

import type { Secrets } from '@/model/ports/lock';

// Such an item never reaches another phone. iOS keeps the class that the first write gave it.
export const THIS_DEVICE_ONLY = { keychainAccessible: SecureStore.WHEN_UNLOCKED_THIS_DEVICE_ONLY };

export const secrets: Secrets = {
  read: async (name) => (await SecureStore.getItemAsync(name, THIS_DEVICE_ONLY)) ?? undefined,
  write: (name, value) => SecureStore.setItemAsync(name, value, THIS_DEVICE_ONLY),
  remove: (name) => SecureStore.deleteItemAsync(name, THIS_DEVICE_ONLY),
};
