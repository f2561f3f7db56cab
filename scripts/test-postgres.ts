// Runs the API tests against a throwaway PostgreSQL, where races that SQLite hides can show.
import { spawnSync } from 'node:child_process';
import { startPostgres } from './postgres';

const cluster = await startPostgres();
const env = { ...process.env, TEST_DATABASE_URL: cluster.url };
const filters = process.argv.length > 2 ? process.argv.slice(2) : ['server/'];
const { status } = spawnSync('npx', ['vitest', 'run', ...filters], { env, stdio: 'inherit' });
cluster.remove();
process.exitCode = status ?? 1;
