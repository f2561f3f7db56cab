const { spawn } = require('node:child_process');
const { once } = require('node:events');
const { join } = require('node:path');

/** The app under test talks to the real server, started as the stand-in. */
module.exports = async () => {
  const server = spawn(process.execPath, ['--import', 'tsx', 'server/src/cli/main.ts', 'stand-in'], {
    cwd: join(__dirname, '../..'),
    stdio: ['ignore', 'pipe', 'inherit'],
  });
  globalThis.standIn = server;
  const [greeting] = await once(server.stdout, 'data');
  process.env.EXPO_PUBLIC_SERVER_URL = /http:\S+/.exec(greeting)[0];
  // Midday, so that no test meets midnight by chance.
  await fetch(`${process.env.EXPO_PUBLIC_SERVER_URL}/stand-in/clock`, {
    method: 'POST',
    headers: { 'content-type': 'application/json' },
    body: JSON.stringify({ now: '2027-01-06T12:00:00Z' }),
  });
};
