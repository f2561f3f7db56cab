import { expect, test } from 'vitest';
import { openSite } from '../../../test/site';

test('a ticket needs a reply to be answered, and keeps it when closed', async () => {
  const site = await openSite();
  const [guard, admin] = [await site.guard(), await site.admin()];
  const { id } = (await guard.post('/tickets', { subject: '<b>Scanner</b>', body: 'It is slow' })).body;
  const decide = async (change: object) => (await admin.patch(`/admin/tickets/${id}`, change)).body;
  expect(await decide({ status: 'answered', reply: ' ' })).toMatchObject({
    code: 'reply_required',
    field: 'reply',
  });
  expect(await admin.items('/admin/tickets?status=open')).toMatchObject([{ person: { id: guard.id } }]);
  await decide({ status: 'answered', reply: 'A new one is coming' });
  await decide({ status: 'closed' });
  expect(await guard.items('/tickets')).toMatchObject([
    { subject: '<b>Scanner</b>', status: 'closed', reply: 'A new one is coming' },
  ]);
});
