import { authenticateAsync, hasHardwareAsync, isEnrolledAsync } from 'expo-local-authentication';
import { t } from 'i18next';

export interface Biometrics {
  available(): Promise<boolean>;
  /** The phone offers its passcode when a finger or face fails, as in gloves or a mask. */
  confirm(): Promise<boolean>;
}

export const biometrics: Biometrics = {
  available: async () => (await hasHardwareAsync()) && isEnrolledAsync(),
  confirm: async () => (await authenticateAsync({ promptMessage: t('unlock.prompt') })).success,
};
