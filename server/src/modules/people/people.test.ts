import sharp from 'sharp';
import { expect, test } from 'vitest';
import { codesOf, van } from '../../../test/offers';
import { atOnce, openSite, type TestPerson } from '../../../test/site';

const ana = {
  fullName: 'Ana Núñez',
  email: 'Ana@Example.com ',
  employeeNo: '00417a',
  company: 'Acme',
  credentialValidUntil: '2030-01-01',
};
const putPhoto = (admin: TestPerson, id: string, file: Buffer | string) =>
  admin.call('PUT', `/admin/people/${id}/photo`, file, { 'content-type': 'image/jpeg' });
const picture = (width: number, height: number) =>
  sharp({ create: { width, height, channels: 3, background: 'red' } });

test('a person is added, found and edited, and shares neither e-mail nor number', async () => {
  const site = await openSite();
  const [admin, ben] = [await site.admin(), await site.person()];
  const replies = await atOnce(5, () => admin.post('/admin/people', ana));
  expect(codesOf(replies)).toEqual({ ok: 1, person_exists: 4 });
  expect(await admin.items('/admin/people?search=nunez')).toMatchObject([
    { email: 'ana@example.com', roles: ['employee'], active: true },
  ]);
  const edit = async (change: object) => (await admin.patch(`/admin/people/${ben.id}`, change)).body;
  expect((await edit({ employeeNo: '00417A' })).field).toBe('employeeNo');
  expect((await edit({ email: 'ANA@example.com' })).field).toBe('email');
  expect(await edit({ roles: ['guard'] })).toMatchObject({ roles: ['guard'], email: ben.email });
  expect((await ben.get('/activity')).status).toBe(403);
});

test('suspending, disabling and signing out each close the gate at once', async () => {
  const site = await openSite();
  const [admin, guard, ben] = [await site.admin(), await site.guard(), await site.person()];
  const codes = await atOnce(3, () => ben.code());
  await admin.patch(`/admin/people/${ben.id}`, { credentialStatus: 'suspended' });
  expect((await guard.scan(codes[0])).reason).toBe('credential_suspended');
  await admin.patch(`/admin/people/${ben.id}`, { credentialStatus: 'active', active: false });
  expect((await guard.scan(codes[1])).reason).toBe('credential_suspended');
  expect((await ben.get('/me')).body.code).toBe('account_not_enabled');
  await admin.post(`/admin/people/${ben.id}/sign-out`);
  expect((await guard.scan(codes[2])).reason).toBe('expired_code');
  expect((await ben.get('/me')).status).toBe(401);
});

test('the last active admin stays, also when two remove each other at once', async () => {
  const site = await openSite();
  const [one, two] = [await site.admin(), await site.admin()];
  await Promise.all([
    one.patch(`/admin/people/${two.id}`, { active: false }),
    two.patch(`/admin/people/${one.id}`, { roles: ['guard'] }),
  ]);
  const left = (await site.rows('users')).filter(({ isAdmin, active }) => isAdmin && active);
  expect(left).toHaveLength(1);

  const last = left[0].id === one.id ? one : two;
  const { id } = (await last.post('/deletion-requests')).body;
  expect((await last.patch(`/admin/deletion-requests/${id}`, { status: 'done' })).body.code).toBe(
    'last_admin',
  );
  expect(await last.items('/deletion-requests')).toMatchObject([{ status: 'pending' }]);
});

test('a photo is made small and bare, and is served only to its owner, guards and admins', async () => {
  const site = await openSite();
  const [admin, guard, ben, other] = [
    await site.admin(),
    await site.guard(),
    await site.person(),
    await site.person(),
  ];
  const original = await picture(3000, 2000)
    .withExif({ IFD0: { Artist: 'At home' } })
    .jpeg()
    .toBuffer();
  const { photoUrl } = (await putPhoto(admin, ben.id, original)).body;
  expect((await guard.scan(await ben.code())).person.photoUrl).toBe(photoUrl);

  const { bytes } = await ben.get(photoUrl);
  expect([original.includes('At home'), bytes.includes('At home')]).toEqual([true, false]);
  expect(await sharp(bytes).metadata()).toMatchObject({ format: 'jpeg', width: 440, height: 440 });
  const statuses = await Promise.all(
    [admin, guard, other].map(async (caller) => (await caller.get(photoUrl)).status),
  );
  expect(statuses).toEqual([200, 200, 404]);

  expect((await admin.delete(`/admin/people/${ben.id}/photo`)).body.photoUrl).toBeNull();
  expect(await site.rows('photos')).toEqual([]);
});

test('what is not a photo, or is past 10 MB, is refused and leaves the old one', async () => {
  const site = await openSite();
  const [admin, ben] = [await site.admin(), await site.person()];
  const good = await picture(600, 600).png().toBuffer();
  const { photoUrl } = (await putPhoto(admin, ben.id, good)).body;
  const drawing = '<svg xmlns="http://www.w3.org/2000/svg" width="9" height="9"/>';
  for (const file of ['', 'text', drawing, good.subarray(0, 200)])
    expect((await putPhoto(admin, ben.id, file)).body.code).toBe('not_a_photo');
  expect((await putPhoto(admin, ben.id, Buffer.alloc(11 * 2 ** 20))).body.message).toContain('10 MB');
  expect((await ben.get(photoUrl)).status).toBe(200);
});

test('another person’s vehicle, ticket or request can be neither read nor changed by its id', async () => {
  const site = await openSite();
  const [owner, other] = [await site.person(), await site.person({ roles: ['employee', 'guard'] })];
  const { body: vehicle } = await owner.post('/vehicles', van);
  const { body: ticket } = await owner.post('/tickets', { subject: 'Locker', body: 'Stuck' });
  const { body: request } = await owner.post('/deletion-requests');
  for (const [list, record] of Object.entries({
    vehicles: vehicle,
    tickets: ticket,
    'deletion-requests': request,
  })) {
    for (const method of ['GET', 'PATCH', 'DELETE'])
      expect(
        (await other.call(method, `/${list}/${record.id}`, method === 'GET' ? undefined : van)).status,
      ).toBe(404);
    expect(await other.items(`/${list}?userId=${owner.id}`)).toEqual([]);
    expect(await owner.items(`/${list}`)).toEqual([record]);
  }
});
