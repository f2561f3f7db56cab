import { screen } from '@testing-library/react-native';
import { NativeModules } from 'react-native';
import { Passkey } from 'react-native-passkey';
import { SoftAuthenticator } from '../../server/test/authenticator';
import { openTab, startApp, startSignedIn, tap } from './app';

afterEach(() => {
  delete NativeModules.Passkey;
  jest.restoreAllMocks();
});

test('a build without the passkey module starts, and offers codes alone', async () => {
  startApp();
  await screen.findByRole('button', { name: 'Send me a code' });
  expect(screen.queryByRole('button', { name: 'Use a passkey' })).toBeNull();
});

test('a passkey is added and then signs in, with no more than the fields that a phone is sure to send', async () => {
  const device = new SoftAuthenticator('https://localhost');
  NativeModules.Passkey = {};
  jest.spyOn(Passkey, 'isSupported').mockReturnValue(true);
  jest.spyOn(Passkey, 'create').mockImplementation(async (options) => device.create(options) as never);
  jest.spyOn(Passkey, 'get').mockImplementation(async (options) => device.get(options) as never);

  const { fullName } = await startSignedIn();
  await openTab('Profile');
  await tap(/^Passkeys/);
  await tap('Add a passkey');
  await screen.findByText('Not used yet');
  await tap('Back');
  await tap('Sign out');
  await tap('Use a passkey');
  expect(await screen.findByText(fullName)).toBeOnTheScreen();
});

test.each([
  ['http://site.example', false, undefined],
  ['https://site.example/', false, 'https://site.example'],
  ['http://192.168.1.5:8080', true, 'http://192.168.1.5:8080'],
])('the server address %s, with development %s, gives %s', async (given, __DEV__, expected) => {
  jest.replaceProperty(process.env, 'EXPO_PUBLIC_SERVER_URL', given);
  jest.replaceProperty(globalThis as never as { __DEV__: boolean }, '__DEV__', __DEV__);
  await jest.isolateModulesAsync(async () =>
    expect((await import('@/constants/server')).serverUrl).toBe(expected),
  );
});
