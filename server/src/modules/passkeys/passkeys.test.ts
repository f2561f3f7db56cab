import { MINUTE } from '@workplace/domain/site-time';
import { expect, test } from 'vitest';
import { SoftAuthenticator } from '../../../test/authenticator';
import { atOnce, openSite, type TestPerson, type TestSite } from '../../../test/site';

const publicUrl = 'https://site.example';
const android = { packageName: 'org.example.workplace', fingerprints: [Array(32).fill('AB').join(':')] };
const androidOrigin = `android:apk-key-hash:${Buffer.alloc(32, 0xab).toString('base64url')}`;

async function add(person: TestPerson, device: SoftAuthenticator) {
  return person.post('/passkeys', {
    credential: device.create((await person.post('/passkeys/options')).body),
  });
}
async function assertion(site: TestSite, device: SoftAuthenticator) {
  return device.get((await site.client().post('/auth/passkey/options')).body);
}
async function signIn(site: TestSite, device: SoftAuthenticator, email?: string) {
  return site.client().post('/auth/passkey/verify', { email, credential: await assertion(site, device) });
}

test('a passkey signs its owner in until they remove it, and nobody else can list or remove it', async () => {
  const site = await openSite({ address: { publicUrl } });
  const [ana, ben, device] = [await site.person(), await site.person(), new SoftAuthenticator(publicUrl)];
  const { id } = (await add(ana, device)).body;
  const { token } = (await signIn(site, device)).body;
  expect((await site.client(token).get('/me')).body.id).toBe(ana.id);
  expect(await ana.items('/passkeys')).toMatchObject([{ id, lastUsedAt: '2027-01-06T06:00:00.000Z' }]);

  expect((await signIn(site, device, ben.email)).status).toBe(401);
  expect((await add(ben, device)).status).toBe(400);
  expect(await ben.items('/passkeys')).toEqual([]);
  expect((await ben.delete(`/passkeys/${id}`)).status).toBe(404);
  await ana.delete(`/passkeys/${id}`);
  expect((await signIn(site, device)).body.code).toBe('wrong_passkey');
});

test('an assertion works once and for five minutes, and not with a changed signature', async () => {
  const site = await openSite({ address: { publicUrl } });
  const device = new SoftAuthenticator(publicUrl);
  await add(await site.person(), device);
  const verify = async (credential: object) =>
    (await site.client().post('/auth/passkey/verify', { credential })).status;
  const [once, late, forged] = await atOnce(3, () => assertion(site, device));
  expect((await atOnce(5, () => verify(once))).sort()).toEqual([200, 401, 401, 401, 401]);
  expect(
    await verify({ ...forged, response: { ...forged.response, signature: once.response.signature } }),
  ).toBe(401);
  site.advance(5 * MINUTE);
  expect(await verify(late)).toBe(401);
});

test.each([
  [androidOrigin, android, 200],
  [androidOrigin, undefined, 401],
  ['https://elsewhere.example', android, 401],
])('the origin %s is accepted only where it is configured', async (origin, android, status) => {
  const site = await openSite({ address: { publicUrl, android } });
  const device = new SoftAuthenticator(publicUrl);
  await add(await site.person(), device);
  device.origin = origin;
  expect((await signIn(site, device)).status).toBe(status);
});

test('a disabled account gets the 403, and signing someone out everywhere removes their passkeys', async () => {
  const site = await openSite({ address: { publicUrl } });
  const [ana, device] = [await site.person(), new SoftAuthenticator(publicUrl)];
  await add(ana, device);
  await site.editUser(ana.id, { active: 0 });
  expect((await signIn(site, device)).body.code).toBe('account_not_enabled');
  await (await site.admin()).post(`/admin/people/${ana.id}/sign-out`);
  expect(await site.rows('passkeys')).toEqual([]);
});

test('the association files come from the configuration', async () => {
  const appleAppIds = ['ABCDE12345.org.example.workplace'];
  const [set, unset] = [
    (await openSite({ address: { appleAppIds, android } })).client(),
    (await openSite()).client(),
  ];
  expect((await set.get('/.well-known/apple-app-site-association')).body).toEqual({
    webcredentials: { apps: appleAppIds },
  });
  expect((await set.get('/.well-known/assetlinks.json')).body[0].target).toEqual({
    namespace: 'android_app',
    package_name: android.packageName,
    sha256_cert_fingerprints: android.fingerprints,
  });
  expect((await unset.get('/.well-known/assetlinks.json')).status).toBe(404);
});
