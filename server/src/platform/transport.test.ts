import { once } from 'node:events';
import { writeFileSync } from 'node:fs';
import { get } from 'node:https';
import { join } from 'node:path';
import selfsigned from 'selfsigned';
import { expect, onTestFinished, test } from 'vitest';
import { emptyDatabase, scratchFolder } from '../../test/database';
import { mailSettings, startServe } from '../../test/process';
import { openSite } from '../../test/site';
import { startSmtp } from '../../test/smtp';
import { readConfig } from './config';
import { smtpMailer, smtpOptions } from './mail';
import { WRITES_A_MINUTE } from './rate-limits';

const PUBLIC_URL = 'https://site.example';

test.each([
  [{ HOST: '0.0.0.0' }, /^HOST: plain HTTP is served on loopback only/],
  [{ PORT: 'eighty' }, /^PORT: /],
  [{ SMTP_URL: '' }, /^SMTP_URL: /],
  [{ SMTP_URL: 'smtp://mail.example.com?ignoreTLS=true' }, /^SMTP_URL: /],
  [{ DATABASE_URL: 'mysql://host/db' }, /^DATABASE_URL: /],
  [{ PUBLIC_URL: 'http://site.example' }, /^PUBLIC_URL: /],
  [{ TRUSTED_PROXIES: '10.0.0.5' }, /^PUBLIC_URL: /],
  [{ TRUSTED_PROXIES: 'true', PUBLIC_URL }, /^TRUSTED_PROXIES: /],
  [{ TLS_CERT_FILE: 'package.json', PUBLIC_URL }, /^TLS_KEY_FILE: set both/],
  [{ TLS_CERT_FILE: 'package.json', TLS_KEY_FILE: 'absent.pem', PUBLIC_URL }, /^TLS_KEY_FILE: ENOENT/],
  [
    { TLS_CERT_FILE: 'package.json', TLS_KEY_FILE: 'package.json', PUBLIC_URL },
    /^TLS_CERT_FILE: .*not a PEM/,
  ],
  [{ ANDROID_PACKAGE: 'org.example.workplace' }, /^ANDROID_CERT_SHA256: /],
])('the settings %o are refused by name', (settings, message) => {
  expect(() => readConfig({ ...mailSettings, ...settings })).toThrow(message);
});

test('with a certificate the server speaks HTTPS, and nothing else', async () => {
  const { cert, private: key } = selfsigned.generate([{ name: 'commonName', value: 'localhost' }], {
    keySize: 2048,
    algorithm: 'sha256',
    extensions: [{ name: 'subjectAltName', altNames: [{ type: 7, ip: '127.0.0.1' }] }],
  });
  const [TLS_CERT_FILE, TLS_KEY_FILE] = ['cert', 'key'].map((name) => join(scratchFolder(), name));
  writeFileSync(TLS_CERT_FILE, cert);
  writeFileSync(TLS_KEY_FILE, key);
  const { url } = await startServe(await emptyDatabase(), { TLS_CERT_FILE, TLS_KEY_FILE, PUBLIC_URL });
  const [reply] = await once(get(`${url.replace('http', 'https')}/health`, { ca: cert }), 'response');
  expect(reply).toMatchObject({
    statusCode: 200,
    headers: { 'strict-transport-security': 'max-age=31536000', 'x-content-type-options': 'nosniff' },
  });
  await expect(fetch(`${url}/health`)).rejects.toThrow();
});

test('behind a proxy, only what that proxy took by HTTPS is served', async () => {
  const { app } = await openSite({ trustedProxies: ['10.0.0.0/24'] });
  const status = async (remoteAddress: string, protocol: string, url = '/openapi.json') =>
    (await app.inject({ url, remoteAddress, headers: { 'x-forwarded-proto': protocol } })).statusCode;
  expect(await status('10.0.0.5', 'https')).toBe(200);
  expect(await status('10.0.0.5', 'http')).toBe(403);
  expect(await status('10.0.1.5', 'https')).toBe(403);
  expect(await status('10.0.1.5', 'http', '/health')).toBe(200);
});

test('pages may run only the site’s own scripts, and cannot be framed', async () => {
  const webRoot = scratchFolder();
  writeFileSync(join(webRoot, 'index.html'), '<p>');
  const { headers } = await (await openSite({ webRoot })).client().get('/app/home');
  expect(headers['content-security-policy']).toMatch(
    /script-src 'self' 'wasm-unsafe-eval';.*frame-ancestors 'none'/,
  );
});

test('mail for a server on another machine is not sent where that server offers no TLS', async () => {
  const smtp = await startSmtp();
  onTestFinished(smtp.close);
  const remote = smtpOptions(smtp.url.replace('127.0.0.1', 'mail.example.com'));
  const mailer = smtpMailer({ ...remote, host: '127.0.0.1' }, 'site@example.com');
  await expect(mailer.send({ to: 'ana@example.com', subject: 'Code', text: '1' })).rejects.toThrow(/TLS/);
  mailer.close();
  expect(smtp.received).toEqual([]);
});

test('one account’s flood of writes is refused, and its neighbour at the same address is not', async () => {
  const site = await openSite();
  const [flooder, neighbour] = [await site.person(), await site.person()];
  for (let count = 0; count < WRITES_A_MINUTE; count++) await flooder.post('/tickets');
  expect((await flooder.post('/tickets')).status).toBe(429);
  expect((await flooder.get('/credential/token')).status).toBe(200);
  expect((await neighbour.post('/tickets', { subject: 'a', body: 'b' })).status).toBe(200);
});
