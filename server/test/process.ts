import getPort from 'get-port';
import { spawn } from 'node:child_process';
import { once } from 'node:events';
import { dirname } from 'node:path';
import { expect, onTestFinished } from 'vitest';
import { postgresUrl, scratchFolder } from './database';

/** The `serve` command in a process of its own, on a database from `emptyDatabase`. */
export async function startServe(database: string, smtpUrl: string) {
  const port = await getPort({ host: '127.0.0.1' });
  const storage = postgresUrl
    ? { DATABASE_URL: database, DATA_DIR: scratchFolder() }
    : { DATABASE_URL: undefined, DATA_DIR: dirname(database) };
  const env = {
    ...process.env,
    ...storage,
    HOST: '127.0.0.1',
    PORT: String(port),
    SMTP_URL: smtpUrl,
    MAIL_FROM: 'site@example.com',
  };
  const child = spawn(process.execPath, ['--import', 'tsx', 'server/src/cli/main.ts', 'serve'], {
    env,
    stdio: 'ignore',
  });
  const exited = once(child, 'exit');
  async function kill() {
    child.kill('SIGKILL');
    await exited;
  }
  onTestFinished(kill);

  const url = `http://127.0.0.1:${port}`;
  await expect
    .poll(
      () =>
        fetch(`${url}/health`).then(
          ({ ok }) => ok,
          () => false,
        ),
      { timeout: 25_000 },
    )
    .toBe(true);
  return { url, kill };
}
