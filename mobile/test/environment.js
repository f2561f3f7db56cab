const { spawn } = require('node:child_process');
const { once } = require('node:events');
const { join } = require('node:path');
const PhoneEnvironment = require(require('jest-expo/jest-preset').testEnvironment);

/**
 * Gives each test file the real server, started as the stand-in. Files run side by side, and on a shared
 * server one file's High result would reach the inbox and the mail of another's admin.
 */
module.exports = class WithServer extends PhoneEnvironment {
  async setup() {
    await super.setup();
    this.server = spawn(process.execPath, ['--import', 'tsx', 'server/src/cli/main.ts', 'stand-in'], {
      cwd: join(__dirname, '../..'),
      stdio: ['ignore', 'pipe', 'inherit'],
    });
    this.exited = once(this.server, 'exit');
    const [greeting] = await Promise.race([once(this.server.stdout, 'data'), this.exited]);
    const url = /http:\S+/.exec(greeting)?.[0];
    if (!url) throw new Error('The server did not start.');
    this.global.process.env.EXPO_PUBLIC_SERVER_URL = url;
    // Midday, so that no test meets midnight by chance.
    await fetch(`${url}/stand-in/clock`, {
      method: 'POST',
      headers: { 'content-type': 'application/json' },
      body: JSON.stringify({ now: '2027-01-06T12:00:00Z' }),
    });
  }

  async teardown() {
    await super.teardown();
    this.server.kill('SIGKILL');
    await this.exited;
  }
};
