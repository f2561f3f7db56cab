import fc from 'fast-check';
import { stringify } from 'csv-stringify/sync';
import { expect, test } from 'vitest';
import { openSite } from '../../../test/site';
import { applyImport } from './apply';
import { dateReader } from './dates';
import { planImport } from './plan';

const header = 'Employee number,Full name,E-mail,Company,Valid until';
const ana = '00417,Ana Núñez,ana@example.com,Northline,2027-12-31';
const ben = '418,"Okafor, Ben",ben@example.com,Northline,2028-02-01';
const lines = (...rows: string[]) => rows.join('\n');
const clean = lines(header, ana, ben);

async function openOffice() {
  const site = await openSite();
  const admin = await site.admin({ employeeNo: 'A1', email: 'admin@example.com' });
  const send = (file: string | Buffer, search = '') =>
    admin.call('POST', `/admin/people/import${search}`, file, { 'content-type': 'text/csv' });
  const people = async () =>
    (await site.rows('users'))
      .filter(({ id }) => id !== admin.id)
      .sort((a, b) => a.employeeNo.localeCompare(b.employeeNo))
      .map(({ employeeNo, fullName, email, company, credentialValidUntil }) => [
        employeeNo,
        fullName,
        email,
        company,
        credentialValidUntil,
      ]);
  return { site, admin, send, people };
}

const imported = [
  ['00417', 'Ana Núñez', 'ana@example.com', 'Northline', '2027-12-31'],
  ['418', 'Okafor, Ben', 'ben@example.com', 'Northline', '2028-02-01'],
];

test.each(
  Object.entries({
    'nothing unusual': clean,
    'a byte-order mark': `\uFEFF${clean}`,
    'UTF-16 and tabs': Buffer.from(`\uFEFF${clean.replace(/,(?! )/g, '\t')}`, 'utf16le'),
    'semicolons under a title, and old Mac line ends': lines(
      'sep=;',
      'Staff, January',
      '',
      clean.replace(/,(?! )/g, ';'),
    ).replaceAll('\n', '\r'),
    'empty rows and a repeated header': lines(header, ',,,,', ana, '', header, ben, ' ', ''),
    'other spellings and an extra column': lines(
      'EMPLOYEE_NO,name,Email Address,employer,credentialValidUntil,Shift',
      `${ana},A`,
      ben,
    ),
    'spaces, capitals and split accents': clean
      .replace('ana@', ' Ana@')
      .replace('00417', '="00417"')
      .normalize('NFD'),
    'day-first dates': clean.replace('2027-12-31', '31/12/2027').replace('2028-02-01', '01/02/2028'),
    'month-first dates': clean.replace('2027-12-31', '12/31/2027 0:00').replace('2028-02-01', '2/1/2028'),
    'months by name': clean
      .replace('2027-12-31', '31-Dec-2027')
      .replace('2028-02-01', '"Tuesday, February 1st, 2028"'),
  }),
)('a file with %s gives the same people', async (_, file) => {
  const { send, people } = await openOffice();
  expect((await send(file)).body).toMatchObject({ created: 2, updated: 0, errors: [] });
  expect(await people()).toEqual(imported);
});

test.each([
  [Buffer.from(lines(header, ben, ana), 'latin1'), 3, /not UTF-8/],
  [['"Staff\r\nlist"', '', header, '', ana, ben.replace('418', '')].join('\r\n'), 6, /required/],
  [lines(ana, ben), 1, /No header row/],
  ['', 1, /No header row/],
  [lines(header, '', ana.replace('2027-12-31', '01/02/2028')), 3, /"01\/02\/2028" is ambiguous/],
  [clean.replace('2028-02-01', '31/12/28'), 3, /year has two digits/],
  [clean.replace('2028-02-01', '2028-02-30'), 3, /not a date/],
  [clean.replaceAll('"', ''), 3, /more cells than the header/],
  [clean.replace('Ben"', 'Ben'), 3, /quotation mark/],
  [clean.replace('418', '00417'), 3, /also in row 2/],
  [clean.replace('418', '4.18E+11'), 3, /rounded/],
  [clean.replace('ben@', 'ADMIN@'), 3, /belongs to employee A1/],
  [clean.replace('ben@', 'ben'), 3, /E-mail: Enter an e-mail/],
  [lines(`${header},Email`, ana), 1, /means the same as "E-mail"/],
  [lines(`${header},Role`, `${ana},Driller`), 2, /"driller" is not a role/],
  ['employeeNo,company\n9,Acme', 2, /full name, e-mail, valid until/],
  ['employeeNo,roles\na1,guard', 2, /one active admin/],
])('bad file %# imports nobody, and names the row and the cause', async (file, row, message) => {
  const { send, people } = await openOffice();
  expect((await send(file)).body).toMatchObject({
    created: 0,
    updated: 0,
    errors: [{ row, message: expect.stringMatching(message) }],
  });
  expect(await people()).toEqual([]);
});

test('a preview writes nothing, and a mistyped option is not taken for a real import', async () => {
  const { send, people } = await openOffice();
  expect((await send(clean, '?dryRun=true')).body.created).toBe(2);
  expect((await send(clean, '?dryrun=true')).status).toBe(400);
  expect(await people()).toEqual([]);
});

test('an absent column changes nothing, a suspension stands, and addresses can be swapped', async () => {
  const { send, admin } = await openOffice();
  await send(lines(`${header},Roles`, `${ana},Guard + Employee`, ben));
  const find = async (search: string) => (await admin.items(`/admin/people?search=${search}`))[0];
  await admin.patch(`/admin/people/${(await find('nunez')).id}`, { credentialStatus: 'suspended' });
  const before = await find('nunez');
  expect(before.roles).toEqual(['employee', 'guard']);

  const swap =
    'employeeNo;email;roles\n00417;ben@example.com;\n418;ana@example.com;guard\nA1;admin@example.com;';
  expect((await send(swap)).body).toMatchObject({ created: 0, updated: 2, unchanged: 1 });
  expect(await find('nunez')).toEqual({ ...before, email: 'ben@example.com' });
  expect(await find('ana@')).toMatchObject({ employeeNo: '418', roles: ['guard'] });
  expect((await admin.items('/admin/audit')).map(({ action }) => action)).toEqual([
    'people_imported',
    'people_imported',
  ]);
});

test('an import that meets another admin’s edit is undone whole', async () => {
  const { site, admin, people } = await openOffice();
  const { store } = site.services;
  const plan = await planImport(store.read, Buffer.from(clean), 0);
  await admin.patch(`/admin/people/${admin.id}`, { email: 'ben@example.com' });
  await expect(store.write((db) => applyImport(db, plan, { actorId: null, at: 0 }))).rejects.toThrow(
    'nothing was imported',
  );
  expect(await people()).toEqual([]);
});

test('files past the limits are refused by name', async () => {
  const { send } = await openOffice();
  expect((await send(Buffer.alloc(20 * 2 ** 20 + 1))).body.message).toMatch('20 MB');
  expect(await send(`employeeNo,company\n${'1,x\n'.repeat(100_001)}`)).toMatchObject({
    status: 413,
    body: { message: expect.stringMatching('100,000 rows') },
  });
});

test('a date is read as the day that was meant or not at all, in any order', () => {
  const days = fc.array(
    fc.date({ min: new Date('2020-01-01'), max: new Date('2040-01-01'), noInvalidDate: true }),
    { maxLength: 3 },
  );
  fc.assert(
    fc.property(days, fc.constantFrom('en-GB', 'en-US', 'de-DE', 'sv-SE', 'ja-JP'), (dates, locale) => {
      const written = dates.map((date) => date.toLocaleDateString(locale, { timeZone: 'UTC' }));
      const read = dateReader(written);
      for (const [index, text] of written.entries())
        expect([
          dates[index].toISOString().slice(0, 10),
          { code: 'date_ambiguous', params: { value: text } },
        ]).toContainEqual(read(text));
    }),
    { seed: 7 },
  );
});

test('any name survives any separator', async () => {
  const { site } = await openOffice();
  const name = fc.stringMatching(/^[A-Zé][a-z,;"'=]{0,8}( [a-z",;]{1,4})?$/);
  await fc.assert(
    fc.asyncProperty(name, fc.constantFrom(',', ';', '\t'), async (fullName, delimiter) => {
      const file = stringify([header.split(','), ana.split(',').with(1, fullName)], { delimiter });
      expect((await planImport(site.services.store.read, Buffer.from(file), 0)).additions).toMatchObject([
        { fullName },
      ]);
    }),
    { seed: 7 },
  );
});
