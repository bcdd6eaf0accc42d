import * as SecureStore from 'expo-secure-store';

const KEY = 'credentials';
// The default would hide the token from uploads while the phone is locked.
const OPTIONS = { keychainAccessible: SecureStore.AFTER_FIRST_UNLOCK_THIS_DEVICE_ONLY };

export const vault = {
  read: (): Promise<string | null> => SecureStore.getItemAsync(KEY, OPTIONS),
  write: (secret: string): Promise<void> => SecureStore.setItemAsync(KEY, secret, OPTIONS),
  clear: (): Promise<void> => SecureStore.deleteItemAsync(KEY, OPTIONS),
};
export type Vault = typeof vault;
