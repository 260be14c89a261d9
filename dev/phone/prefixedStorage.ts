import AsyncStorage from "@react-native-async-storage/async-storage";
import type { KeyValueStorage } from "@/services/keyValueStorage";

export type StoragePrefix = "app:" | "system:";

export function createPrefixedStorage(prefix: StoragePrefix): KeyValueStorage {
  return {
    getItem: (key) => AsyncStorage.getItem(prefix + key),
    setItem: (key, value) => AsyncStorage.setItem(prefix + key, value),
    removeItem: (key) => AsyncStorage.removeItem(prefix + key),
  };
}

export async function clearPrefixedStorage(prefix: StoragePrefix): Promise<void> {
  const keys = await AsyncStorage.getAllKeys();
  await AsyncStorage.multiRemove(keys.filter((key) => key.startsWith(prefix)));
}
