import AsyncStorage from '@react-native-async-storage/async-storage';
import * as SecureStore from 'expo-secure-store';

import type { KeyValueStorage, SecureStorage } from '../storage';

export function createDeviceStorage(namespace: string): KeyValueStorage {
  const prefix = `${namespace}/`;
  return {
    getItem: (key) => AsyncStorage.getItem(prefix + key),
    setItem: (key, value) => AsyncStorage.setItem(prefix + key, value),
    removeItems: (keys) => AsyncStorage.multiRemove(keys.map((key) => prefix + key)),
    async getAllKeys() {
      const keys = await AsyncStorage.getAllKeys();
      return keys.filter((key) => key.startsWith(prefix)).map((key) => key.slice(prefix.length));
    },
  };
}

export function createDeviceSecureStorage(namespace: string): SecureStorage {
  // SecureStore keys cannot contain a slash.
  const prefix = `${namespace}.`;
  const options = { keychainAccessible: SecureStore.WHEN_UNLOCKED_THIS_DEVICE_ONLY };
  return {
    getItem: (key) => SecureStore.getItemAsync(prefix + key, options),
    setItem: (key, value) => SecureStore.setItemAsync(prefix + key, value, options),
    removeItem: (key) => SecureStore.deleteItemAsync(prefix + key, options),
  };
}
