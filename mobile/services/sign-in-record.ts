import AsyncStorage from '@react-native-async-storage/async-storage';
import { createSend } from './http';
import { secrets } from './secrets';
import { ServerClock } from './server-clock';

export interface SignInRecord {
  userId: string;
  token: string;
}

const SIGN_IN = 'sign-in';
const OWED_SIGN_OUTS = 'owed-sign-outs';
const INSTALLED = 'installed';

export async function saveSignIn(record: SignInRecord): Promise<void> {
  await AsyncStorage.setItem(INSTALLED, '1');
  await secrets.set(SIGN_IN, JSON.stringify(record));
}

export function forgetSignIn(): Promise<void> {
  return secrets.remove(SIGN_IN);
}

/** iOS keeps the keychain when an app is removed, but not AsyncStorage: that is how a leftover is known. */
export async function readSignIn(): Promise<(SignInRecord & { leftover: boolean }) | null> {
  const [stored, installed] = await Promise.all([secrets.get(SIGN_IN), AsyncStorage.getItem(INSTALLED)]);
  return stored ? { ...(JSON.parse(stored) as SignInRecord), leftover: installed === null } : null;
}

async function owedSignOuts(): Promise<string[]> {
  return (await secrets.get(OWED_SIGN_OUTS))?.split(' ').filter(Boolean) ?? [];
}

/** A sign-out made without signal still has to reach the server, which voids the device's codes. */
export async function oweSignOut(token: string): Promise<void> {
  await secrets.set(OWED_SIGN_OUTS, [...(await owedSignOuts()).slice(-20), token].join(' '));
}

/** Resolves to whether none is left owing. */
export async function settleSignOuts(): Promise<boolean> {
  for (const token of await owedSignOuts()) {
    const { error } = await createSend({ clock: new ServerClock(), token })({
      method: 'POST',
      url: '/auth/sign-out',
    });
    if (error && error.status !== 401 && error.status !== 403) return false;
    await secrets.set(OWED_SIGN_OUTS, (await owedSignOuts()).filter((each) => each !== token).join(' '));
  }
  return true;
}
