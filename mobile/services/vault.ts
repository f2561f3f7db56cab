import { xchacha20poly1305 } from '@noble/ciphers/chacha.js';
import { managedNonce } from '@noble/ciphers/utils.js';
import AsyncStorage from '@react-native-async-storage/async-storage';
import { base64, utf8 } from '@scure/base';
import { getRandomBytes } from 'expo-crypto';
import { secrets } from './secrets';

const cipher = managedNonce(
  xchacha20poly1305,
  (length = 0) => getRandomBytes(length) as Uint8Array<ArrayBuffer>,
);

/** One account's part of AsyncStorage, encrypted under a key that stays in secure storage. */
export class Vault {
  private constructor(
    private readonly userId: string,
    private readonly key: Uint8Array,
  ) {}

  static async open(userId: string): Promise<Vault> {
    const stored = await secrets.get(`key.${userId}`);
    if (stored) return new Vault(userId, base64.decode(stored));
    const key = getRandomBytes(32);
    await secrets.set(`key.${userId}`, base64.encode(key));
    return new Vault(userId, key);
  }

  /** Undefined when there is nothing under that name that this key opens. */
  async read<Value>(name: string): Promise<Value | undefined> {
    const stored = await AsyncStorage.getItem(this.pathOf(name));
    if (stored === null) return undefined;
    try {
      return JSON.parse(utf8.encode(cipher(this.key).decrypt(base64.decode(stored)))) as Value;
    } catch {
      return undefined;
    }
  }

  write(name: string, value: unknown): Promise<void> {
    const sealed = cipher(this.key).encrypt(utf8.decode(JSON.stringify(value)));
    return AsyncStorage.setItem(this.pathOf(name), base64.encode(sealed));
  }

  remove(name: string): Promise<void> {
    return AsyncStorage.removeItem(this.pathOf(name));
  }

  async names(): Promise<string[]> {
    const prefix = this.pathOf('');
    const paths = await AsyncStorage.getAllKeys();
    return paths.filter((path) => path.startsWith(prefix)).map((path) => path.slice(prefix.length));
  }

  /** Removes all but what `spare` names, and the key too when nothing is left. */
  async wipe(spare: (name: string) => boolean): Promise<void> {
    const names = await this.names();
    await AsyncStorage.multiRemove(names.filter((name) => !spare(name)).map((name) => this.pathOf(name)));
    if (!names.some(spare)) await secrets.remove(`key.${this.userId}`);
  }

  private pathOf(name: string): string {
    return `account/${this.userId}/${name}`;
  }
}
