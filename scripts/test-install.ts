// Installs the last commit outside the checkout, from `npm pack`'s tarball and from a git URL, and checks that each serves the site.
import getPort from 'get-port';
import assert from 'node:assert/strict';
import { execFileSync, spawn } from 'node:child_process';
import { once } from 'node:events';
import { mkdtempSync, rmSync, writeFileSync } from 'node:fs';
import { tmpdir } from 'node:os';
import { join } from 'node:path';
import { pathToFileURL } from 'node:url';
import { Stopwatch } from '../bench/client';
import { untilReady } from '../bench/site';
import { repository } from './paths';

const scratch = mkdtempSync(join(tmpdir(), 'workplace-install-'));
// As in a new terminal, without what `npm run` adds.
const env = Object.fromEntries(
  Object.entries(process.env).filter(([name]) => !/^npm_(?!config_(registry|nodedir|cache)$)/.test(name)),
);
const run = (cwd: string, program: string, ...args: string[]): string =>
  execFileSync(program, args, { cwd, env, encoding: 'utf8', stdio: ['ignore', 'pipe', 'inherit'] }).trim();

async function check(folder: string, command: string): Promise<void> {
  const port = await getPort({ host: '127.0.0.1' });
  writeFileSync(
    join(folder, 'site.env'),
    `PORT=${port}\nSMTP_URL=smtp://127.0.0.1:1\nMAIL_FROM=site@example.com\nLOG_LEVEL=warn\n`,
  );
  run(
    folder,
    command,
    ...'init --site-name Ridge --time-zone UTC --admin-name Amira --admin-email amira@example.com --admin-number 7'.split(
      ' ',
    ),
  );
  const server = spawn(command, ['serve', '--config', 'site.env'], { cwd: folder, env, stdio: 'inherit' });
  try {
    const url = `http://127.0.0.1:${port}`;
    await untilReady(`${url}/health`);
    // The service worker lists every file of the web app.
    const files = [
      ...(await (await fetch(`${url}/app/service-worker.js`)).text()).matchAll(/url:"([^"]+)"/g),
    ];
    assert(files.length > 5);
    for (const [, file] of files) assert.equal((await fetch(`${url}/app/${file}`)).status, 200, file);
    const watch = new Stopwatch(url);
    const { token } = await watch.time<{ token: string }>('sign in', {
      method: 'POST',
      path: '/auth/code/verify',
      body: { email: 'amira@example.com', code: run(folder, command, 'sign-in-code', 'amira@example.com') },
      headers: {},
    });
    // This write needs the commit thread, which is a file of its own in the package.
    const { level } = await watch.time<{ level: string }>('assess', {
      method: 'POST',
      path: '/fatigue',
      body: { answers: [3, 3, 3, 3, 2] },
      headers: { authorization: `Bearer ${token}` },
    });
    assert.equal(level, 'high');
  } finally {
    server.kill();
    await once(server, 'exit');
  }
}

async function fromTarball(): Promise<void> {
  const clone = join(scratch, 'clone');
  run(scratch, 'git', 'clone', '--quiet', repository, clone);
  const tarball = join(clone, run(clone, 'npm', 'pack', '--silent'));
  const prefix = mkdtempSync(join(scratch, 'global-'));
  run(prefix, 'npm', 'install', '--global', '--prefix', prefix, tarball);
  await check(prefix, join(prefix, 'bin/workplace'));
}

async function fromGit(): Promise<void> {
  const folder = mkdtempSync(join(scratch, 'local-'));
  writeFileSync(join(folder, 'package.json'), '{}');
  run(folder, 'npm', 'install', `git+${pathToFileURL(repository).href}`);
  await check(folder, join(folder, 'node_modules/.bin/workplace'));
}

try {
  for (const install of [fromTarball, fromGit]) {
    const started = Date.now();
    await install();
    console.log(`${install.name}: served the site after ${Math.round((Date.now() - started) / 1000)} s`);
  }
} finally {
  rmSync(scratch, { recursive: true, force: true });
}
