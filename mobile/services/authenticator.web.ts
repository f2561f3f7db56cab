import {
  browserSupportsWebAuthn,
  startAuthentication,
  startRegistration,
  type PublicKeyCredentialCreationOptionsJSON,
  type PublicKeyCredentialRequestOptionsJSON,
} from '@simplewebauthn/browser';
import type { Authenticator } from './authenticator';

export const authenticator: Authenticator = {
  // A passkey belongs to a host name, and never to an IP address.
  supported: () => browserSupportsWebAuthn() && !/^[\d.]+$|:/.test(location.hostname),
  create: (options) => startRegistration({ optionsJSON: options as PublicKeyCredentialCreationOptionsJSON }),
  get: (options) => startAuthentication({ optionsJSON: options as PublicKeyCredentialRequestOptionsJSON }),
  isDuplicate: (error) => (error as Error).name === 'InvalidStateError',
};
