import getPort from 'get-port';
import { spawn } from 'node:child_process';
import { once } from 'node:events';
import { dirname } from 'node:path';
import { expect, onTestFinished } from 'vitest';
import { builtCommand } from '../../scripts/paths';
import { isPostgres } from '../src/db/open';

export type Settings = Record<string, string | undefined>;

/** The settings that name a database from `emptyDatabase`. */
export function storedIn(database: string): Settings {
  return isPostgres(database) ? { DATABASE_URL: database } : { DATA_DIR: dirname(database) };
}

function start(args: string[], settings: Settings) {
  const child = spawn(process.execPath, [builtCommand, ...args], {
    env: { PATH: process.env.PATH, ...settings },
  });
  const output = { stdout: '', stderr: '' };
  for (const name of ['stdout', 'stderr'] as const) child[name].on('data', (text) => (output[name] += text));
  const ended = once(child, 'close').then(([status]) => ({ status, ...output }));
  function kill(signal: NodeJS.Signals = 'SIGKILL') {
    child.kill(signal);
    return ended;
  }
  onTestFinished(async () => void (await kill()));
  return { output, ended, kill };
}

/** Runs the built `workplace` command to its end. */
export function workplace(settings: Settings, ...args: string[]) {
  return start(args, settings).ended;
}

export const mailSettings = { SMTP_URL: 'smtp://127.0.0.1:1', MAIL_FROM: 'site@example.com' };

/** The `serve` command in a process of its own. */
export async function startServe(database: string, settings: Settings = {}) {
  const PORT = settings.PORT ?? String(await getPort({ host: '127.0.0.1' }));
  const server = start(['serve'], { ...storedIn(database), ...mailSettings, PORT, ...settings });
  await expect
    .poll(() => server.output.stdout + server.output.stderr, { timeout: 25_000 })
    .toMatch('Server listening');
  return { ...server, url: `http://127.0.0.1:${PORT}`, port: Number(PORT) };
}

/** Calls a running server over HTTP. */
export function caller(url: string, token?: string) {
  async function call(method: string, path: string, body?: object, key?: string) {
    const reply = await fetch(url + path, {
      method,
      body: body && JSON.stringify(body),
      headers: {
        'content-type': 'application/json',
        ...(token && { authorization: `Bearer ${token}` }),
        ...(key && { 'idempotency-key': key }),
      },
    });
    return { status: reply.status, body: await reply.json() };
  }
  return {
    get: (path: string) => call('GET', path),
    post: (path: string, body: object = {}, key?: string) => call('POST', path, body, key),
  };
}
