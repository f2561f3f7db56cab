import { createContext } from 'react';

/** True behind the biometric lock. Sheets and verdicts open in windows of their own, which it cannot cover. */
export const Locked = createContext(false);
