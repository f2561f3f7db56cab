import getPort from 'get-port';
import { execFileSync } from 'node:child_process';
import { chownSync, mkdtempSync, rmSync } from 'node:fs';
import { tmpdir } from 'node:os';
import { dirname, join } from 'node:path';
import pg from 'pg';
import { globSync } from 'tinyglobby';
import which from 'which';

export interface Cluster {
  url: string;
  /** Gives its URL. */
  createDatabase(name: string): Promise<string>;
  start(): void;
  /** Without a checkpoint, as a crash would. */
  stop(): void;
  remove(): void;
}

/** Debian keeps the server's programs off the PATH. */
export function findPostgres(): string | undefined {
  const initdb =
    globSync('*/bin/initdb', { cwd: '/usr/lib/postgresql', absolute: true }).sort().at(-1) ??
    which.sync('initdb', { nothrow: true });
  return initdb ? dirname(initdb) : undefined;
}

export async function runOnPostgres(url: string, ...statements: string[]): Promise<void> {
  const client = new pg.Client(url);
  await client.connect();
  try {
    for (const statement of statements) await client.query(statement);
  } finally {
    await client.end();
  }
}

/** A throwaway PostgreSQL on loopback, with its default (durable) settings. */
export async function startPostgres(): Promise<Cluster> {
  const bin = findPostgres();
  if (!bin) throw new Error('PostgreSQL is not installed: initdb was not found.');
  const folder = mkdtempSync(join(tmpdir(), 'workplace-postgres-'));
  // PostgreSQL refuses to run as root.
  const nobody = process.getuid?.() === 0 ? { uid: 65534, gid: 65534 } : undefined;
  if (nobody) chownSync(folder, nobody.uid, nobody.gid);
  const run = (program: string, ...args: string[]): void =>
    void execFileSync(join(bin, program), ['-D', 'data', ...args], {
      ...nobody,
      cwd: folder,
      stdio: ['ignore', 'ignore', 'inherit'],
    });

  const port = await getPort({ host: '127.0.0.1' });
  const options = `-p ${port} -c listen_addresses=127.0.0.1 -c unix_socket_directories= -c max_connections=300`;
  const url = `postgres://postgres@127.0.0.1:${port}/postgres`;
  const cluster = {
    url,
    async createDatabase(name: string): Promise<string> {
      await runOnPostgres(url, `create database ${name}`);
      return new URL(name, url).href;
    },
    start: (): void => run('pg_ctl', '-w', '-l', 'log', '-o', options, 'start'),
    stop: (): void => run('pg_ctl', '-w', '-m', 'immediate', 'stop'),
    remove(): void {
      cluster.stop();
      rmSync(folder, { recursive: true, force: true });
    },
  };
  run('initdb', '--username=postgres', '--auth=trust', '--encoding=UTF8', '--no-locale', '--no-sync');
  cluster.start();
  return cluster;
}
