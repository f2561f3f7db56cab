import { expect, test } from 'vitest';
import { codesOf, van } from '../../../test/offers';
import { atOnce, openSite } from '../../../test/site';

test('a vehicle waits, is decided on the version that the admin saw, and waits again after an edit', async () => {
  const site = await openSite();
  const [ana, admin] = [await site.person(), await site.admin()];
  const { body: first } = await ana.post('/vehicles', { ...van, plate: 'ab 12 cd', status: 'approved' });
  expect(first).toMatchObject({ plate: 'AB12CD', status: 'pending' });
  const decide = async (decision: object) =>
    (await admin.patch(`/admin/vehicles/${first.id}`, decision)).body;

  const { updatedAt } = (await ana.patch(`/vehicles/${first.id}`, { colour: 'Red' })).body;
  expect((await decide({ status: 'approved', updatedAt: first.updatedAt })).code).toBe('vehicle_changed');
  expect((await decide({ status: 'rejected', rejectReason: ' ', updatedAt })).code).toBe('reason_required');
  await decide({ status: 'rejected', rejectReason: 'No beacon', updatedAt });
  expect(await ana.items('/vehicles')).toMatchObject([{ status: 'rejected', rejectReason: 'No beacon' }]);
  expect(await decide({ status: 'approved', updatedAt })).toMatchObject({
    status: 'approved',
    rejectReason: null,
  });
  expect((await ana.patch(`/vehicles/${first.id}`, { make: 'Ford' })).body).toMatchObject({
    status: 'pending',
    colour: 'Red',
  });
  expect(await admin.items('/admin/vehicles?status=pending')).toMatchObject([{ person: { id: ana.id } }]);
});

test('of equal plates sent at once one is taken, and a rejected one gives way', async () => {
  const site = await openSite();
  const [people, admin] = [await atOnce(12, () => site.person()), await site.admin()];
  const replies = await Promise.all(people.map((person) => person.post('/vehicles', van)));
  expect(codesOf(replies)).toEqual({ ok: 1, plate_taken: 11 });

  const [{ id, updatedAt }] = await admin.items('/admin/vehicles');
  await admin.patch(`/admin/vehicles/${id}`, { status: 'rejected', rejectReason: 'Not theirs', updatedAt });
  expect((await (await site.person()).post('/vehicles', van)).status).toBe(200);
  expect((await admin.patch(`/admin/vehicles/${id}`, { status: 'approved', updatedAt })).body.code).toBe(
    'plate_taken',
  );
});

test('a sixth vehicle is refused, also in a race, until one is deleted', async () => {
  const ana = await (await openSite()).person();
  const add = (index: number) => ana.post('/vehicles', { ...van, plate: `CAR${index}` });
  expect(codesOf(await atOnce(12, add))).toEqual({ ok: 5, too_many_vehicles: 7 });
  await ana.delete(`/vehicles/${(await ana.items('/vehicles'))[0].id}`);
  expect((await add(99)).status).toBe(200);
});
