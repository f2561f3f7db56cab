import type { Biometrics } from './biometrics';

/** A browser has no way to ask, so Profile leaves the switch out. */
export const biometrics: Biometrics = { available: async () => false, confirm: async () => false };
