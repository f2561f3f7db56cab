import { execFileSync } from 'node:child_process';
import { createRequire } from 'node:module';
import { repository } from './paths';

/** Runs Expo's command line in the app's folder, with no call to Expo's own services. */
export function expo(args: string[], env: NodeJS.ProcessEnv = {}): void {
  execFileSync(process.execPath, [createRequire(import.meta.url).resolve('expo/bin/cli'), ...args], {
    cwd: `${repository}mobile`,
    stdio: 'inherit',
    env: { ...process.env, EXPO_OFFLINE: '1', EXPO_NO_TELEMETRY: '1', ...env },
  });
}
