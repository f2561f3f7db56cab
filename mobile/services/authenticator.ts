import { NativeModules } from 'react-native';
import { Passkey, type PasskeyCreateRequest, type PasskeyGetRequest } from 'react-native-passkey';

/** The device's side of WebAuthn. Options and credentials are the standard's JSON, passed on unread. */
export interface Authenticator {
  supported(): boolean;
  create(options: object): Promise<object>;
  get(options: object): Promise<object>;
  /** Whether `create` failed because this device already has a passkey for the account. */
  isDuplicate(error: unknown): boolean;
}

export const authenticator: Authenticator = {
  // The library goes by the system's version alone, also in a build that lacks its native half, such as Expo Go.
  supported: () => Boolean(NativeModules.Passkey) && Passkey.isSupported(),
  create: (options) => Passkey.create(options as PasskeyCreateRequest),
  get: (options) => Passkey.get(options as PasskeyGetRequest),
  isDuplicate: (error) => (error as { error?: string }).error === 'CredentialAlreadyExists',
};
