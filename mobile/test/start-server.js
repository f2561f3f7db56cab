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
};
