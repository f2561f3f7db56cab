import { openSettings } from 'expo-linking';

/** Resolves to whether the settings were opened. */
export function openDeviceSettings(): Promise<boolean> {
  return openSettings().then(
    () => true,
    () => false,
  );
}
