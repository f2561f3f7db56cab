import { execFileSync } from 'node:child_process';
import { expect, test } from 'vitest';

test('a native build asks only for what the app uses, speaks HTTPS, and names the site for passkeys', () => {
  const env = {
    ...process.env,
    EXPO_OFFLINE: '1',
    EXPO_NO_TELEMETRY: '1',
    EXPO_PUBLIC_SERVER_URL: 'https://site.example',
  };
  const config = execFileSync('npx', ['expo', 'config', '--type', 'introspect', '--json'], {
    cwd: 'mobile',
    env,
  });
  const { ios, android } = JSON.parse(String(config))._internal.modResults;
  expect(
    Object.keys(ios.infoPlist)
      .filter((key) => key.endsWith('UsageDescription'))
      .sort(),
  ).toEqual(['NSCameraUsageDescription', 'NSFaceIDUsageDescription', 'NSPhotoLibraryUsageDescription']);
  expect(ios.infoPlist.NSAppTransportSecurity.NSAllowsArbitraryLoads).toBe(false);
  expect(ios.entitlements['com.apple.developer.associated-domains']).toEqual(['webcredentials:site.example']);
  const asked = android.manifest.manifest['uses-permission'].flatMap(({ $ }) =>
    $['tools:node'] ? [] : $['android:name'].split('.').at(-1),
  );
  expect(asked.sort()).toEqual(['CAMERA', 'INTERNET', 'USE_BIOMETRIC', 'USE_FINGERPRINT', 'VIBRATE']);
});
