import { readFileSync } from 'node:fs';
import { BlockList, isIP } from 'node:net';
import { join } from 'node:path';
import { createSecureContext } from 'node:tls';
import { z } from 'zod';

const loopback = new BlockList();
loopback.addSubnet('127.0.0.0', 8);
loopback.addAddress('::1', 'ipv6');

export function isLoopback(host: string): boolean {
  const bare = host.replace(/^\[|\]$/g, '');
  return bare === 'localhost' || (isIP(bare) > 0 && loopback.check(bare, isIP(bare) === 6 ? 'ipv6' : 'ipv4'));
}

function address(wanted: string, fits: (url: URL) => boolean): z.ZodString {
  return z.string(wanted).refine((text) => URL.canParse(text) && fits(new URL(text)), wanted);
}

function listOf(item: z.ZodType<string, string>): z.ZodType<string[] | undefined, string | undefined> {
  return z
    .string()
    .transform((text) => text.split(/[\s,]+/).filter(Boolean))
    .pipe(z.array(item))
    .optional();
}

const fileContent = z.string().transform((path, context) => {
  try {
    return readFileSync(path);
  } catch (error) {
    context.addIssue((error as Error).message);
    return z.NEVER;
  }
});

const storage = z.object({
  DATA_DIR: z.string().default('workplace-data'),
  DATABASE_URL: z
    .string()
    .regex(/^postgres(ql)?:\/\//, 'give a PostgreSQL address, such as postgres://user:password@host/database')
    .optional(),
});

const serving = storage.extend({
  HOST: z.string().default('127.0.0.1'),
  PORT: z
    .string()
    .refine((text) => /^\d+$/.test(text) && Number(text) <= 65535, 'give a port from 0 to 65535')
    .transform(Number)
    .default(8080),
  PUBLIC_URL: address(
    'give the https:// address that people use, with no path, such as https://workplace.example.com',
    ({ protocol, hostname, pathname }) =>
      pathname === '/' && (protocol === 'https:' || (protocol === 'http:' && isLoopback(hostname))),
  ).optional(),
  TLS_CERT_FILE: fileContent.optional(),
  TLS_KEY_FILE: fileContent.optional(),
  TRUSTED_PROXIES: listOf(
    z.union(
      [z.ipv4(), z.ipv6(), z.cidrv4(), z.cidrv6()],
      'give IP addresses or ranges, such as 10.0.0.5 or 10.0.0.0/24',
    ),
  ),
  SMTP_URL: address(
    'give the mail server, with no query, such as smtp://user:password@mail.example.com:587',
    ({ protocol, hostname, search }) => /^smtps?:$/.test(protocol) && hostname !== '' && search === '',
  ),
  MAIL_FROM: z
    .string('give the sender of the site’s mail, such as workplace@example.com')
    .includes('@', 'give an e-mail address'),
  APPLE_APP_IDS: listOf(
    z
      .string()
      .regex(
        /^[A-Z0-9]{10}\.[\w.-]+$/,
        'give the team ID and bundle ID, such as ABCDE12345.org.example.workplace',
      ),
  ),
  ANDROID_PACKAGE: z
    .string()
    .regex(/^\w+(\.\w+)+$/, 'give a package name, such as org.example.workplace')
    .optional(),
  ANDROID_CERT_SHA256: listOf(
    z
      .string()
      .toUpperCase()
      .regex(/^([0-9A-F]{2}:){31}[0-9A-F]{2}$/, 'give 32 hex pairs joined by colons'),
  ),
  LOG_LEVEL: z.enum(['error', 'warn', 'info'], 'give error, warn or info').default('info'),
});
type Serving = z.infer<typeof serving>;

/** What is wrong between settings that are each right. */
function* conflicts(config: Serving): Generator<[keyof Serving, string]> {
  const { HOST, PUBLIC_URL, TLS_CERT_FILE: cert, TLS_KEY_FILE: key, TRUSTED_PROXIES: proxies } = config;
  for (const pair of [
    ['TLS_CERT_FILE', 'TLS_KEY_FILE'],
    ['ANDROID_PACKAGE', 'ANDROID_CERT_SHA256'],
  ] as const) {
    const missing = pair.filter((name) => !config[name]);
    if (missing.length === 1 && missing[0]) yield [missing[0], `set both ${pair.join(' and ')}, or neither`];
  }
  const encrypted = cert ?? key ?? proxies?.[0];
  if (!encrypted && !isLoopback(HOST))
    yield [
      'HOST',
      'plain HTTP is served on loopback only; set TLS_CERT_FILE and TLS_KEY_FILE, or TRUSTED_PROXIES behind an HTTPS proxy',
    ];
  if (encrypted && !PUBLIC_URL)
    yield ['PUBLIC_URL', 'give the https:// address that people use; passkeys are tied to it'];
  try {
    if (cert && key) createSecureContext({ cert, key });
  } catch (error) {
    yield [
      'TLS_CERT_FILE',
      `this and TLS_KEY_FILE are not a PEM certificate and its key (${(error as Error).message})`,
    ];
  }
}

function refuse(problems: [string, string][]): never {
  throw new Error(problems.map(([name, problem]) => `${name}: ${problem}`).join('\n'));
}

export interface Storage {
  sqliteFile: string;
  /** A PostgreSQL URL, or else the SQLite file. */
  database: string;
}

function read<Values extends z.infer<typeof storage>>(
  schema: z.ZodType<Values>,
  env: NodeJS.ProcessEnv,
): Values & Storage {
  const { data, error } = schema.safeParse(
    Object.fromEntries(Object.entries(env).filter(([, value]) => value)),
  );
  if (error) refuse(error.issues.map(({ path, message }) => [String(path[0]), message]));
  const sqliteFile = join(data.DATA_DIR, 'site.sqlite');
  return { ...data, sqliteFile, database: data.DATABASE_URL ?? sqliteFile };
}

export function readStorage(env: NodeJS.ProcessEnv): Storage {
  return read(storage, env);
}

export type Config = Serving & Storage;

export function readConfig(env: NodeJS.ProcessEnv): Config {
  const config = read(serving, env);
  const problems = [...conflicts(config)];
  return problems.length > 0 ? refuse(problems) : config;
}
