import Storage from 'expo-sqlite/kv-store';

export const keyValues = {
  get: (key: string): string | null => Storage.getItemSync(key),
  set: (key: string, value: string): void => Storage.setItemSync(key, value),
  remove: (key: string): void => void Storage.removeItemSync(key),
  keys: (): string[] => Storage.getAllKeysSync(),
};
