import type { Secrets } from './secrets';

/** A browser has no keychain; its own storage for this origin is the nearest thing. */
export const secrets: Secrets = {
  get: async (name) => localStorage.getItem(`secret.${name}`),
  set: async (name, value) => localStorage.setItem(`secret.${name}`, value),
  remove: async (name) => localStorage.removeItem(`secret.${name}`),
};
