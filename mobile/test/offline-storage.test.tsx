import AsyncStorage from '@react-native-async-storage/async-storage';
import NetInfo from '@react-native-community/netinfo';
import { act, screen, waitFor } from '@testing-library/react-native';
import { tokensOf } from '@workplace/domain/offline-batch';
import { shareAsync } from 'expo-sharing';
import { readBatch } from '@/services/offline-codes';
import { Vault } from '@/services/vault';
import { declare, openTab, startApp, startSignedIn, tap } from './app';
import { phone } from './phone';

test('12 hours of codes fit a keychain that refuses values over 2,048 bytes, and leave it at sign-out', async () => {
  const { id } = await startSignedIn();
  await waitFor(() => expect(phone.keychain.has('codes')).toBe(true));
  const batch = (await readBatch(id))!;
  expect(tokensOf(batch)(Date.parse(batch.startsAt) + 12 * 3_600_000 - 1)!.signature).toHaveLength(16);
  expect(await readBatch('someone else')).toBeNull();

  await openTab('Profile');
  await tap('Sign out');
  await screen.findByLabelText('Work e-mail');
  expect([...phone.keychain.keys()].filter((name) => name !== 'owed-sign-outs')).toEqual([]);
});

test('an export goes to the share sheet, and leaves the phone at sign-out', async () => {
  await startSignedIn({ roles: ['admin'] });
  await tap('Fatigue overview');
  await tap('Export as CSV');
  await waitFor(() => expect(shareAsync).toHaveBeenCalled());
  expect(phone.cache.get(jest.mocked(shareAsync).mock.lastCall![0])).toMatch(/^\uFEFFDate,Time/);

  await openTab('Profile');
  await tap('Sign out');
  await screen.findByLabelText('Work e-mail');
  expect(phone.cache.size).toBe(0);
});

test('netinfo saying offline does not stop a form while the server answers, and what is cached is encrypted', async () => {
  const { fullName } = await startSignedIn();
  const [onChange] = jest.mocked(NetInfo.addEventListener).mock.lastCall!;
  act(() => onChange({ type: 'none', isConnected: false, isInternetReachable: false } as never));
  await declare(/fever/);
  await screen.findByText('Your answers are with site health, who will follow up with you.');

  const stored = await AsyncStorage.multiGet(await AsyncStorage.getAllKeys());
  const readable = stored.map(([, value]) => value + Buffer.from(value!, 'base64').toString()).join();
  expect(readable.length).toBeGreaterThan(1000);
  expect(readable).not.toMatch(new RegExp(`questionId|referred|${fullName}`));
});

test('a queue stored in format 1 is sent at the next start, and one in a later format is left alone', async () => {
  const { id, get } = await startSignedIn();
  await screen.unmountAsync();
  const vault = await Vault.open(id);
  const write = {
    kind: 'fatigue',
    method: 'POST',
    url: '/fatigue',
    body: { answers: [1, 0, 0, 0, 2] },
    position: 1,
    completedAt: Date.parse('2027-01-06T11:00:00Z'),
  };
  await vault.write('queue/one', { ...write, version: 1, key: 'one' });
  await vault.write('queue/two', { ...write, version: 2, key: 'two' });

  startApp();
  await waitFor(async () => expect((await vault.names()).sort()).toEqual(['queue/two', 'snapshot']));
  expect((await get('/fatigue')).items).toMatchObject([{ score: 3, filingKey: 'one' }]);
});
