import * as SecureStore from 'expo-secure-store';

// Not copied to another phone by a backup: a credential belongs to one device.
const options = { keychainAccessible: SecureStore.AFTER_FIRST_UNLOCK_THIS_DEVICE_ONLY };

export interface Secrets {
  get(name: string): Promise<string | null>;
  /** Some phones refuse values over 2,048 bytes. */
  set(name: string, value: string): Promise<void>;
  remove(name: string): Promise<void>;
}

export const secrets: Secrets = {
  get: (name) => SecureStore.getItemAsync(name, options),
  set: (name, value) => SecureStore.setItemAsync(name, value, options),
  remove: (name) => SecureStore.deleteItemAsync(name, options),
};
