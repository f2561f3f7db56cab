// Bundles the app for iOS and Android, which catches imports that only the web accepts.
import { mkdtempSync, rmSync } from 'node:fs';
import { tmpdir } from 'node:os';
import { join } from 'node:path';
import { expo } from './expo';

const output = mkdtempSync(join(tmpdir(), 'workplace-export-'));
// Hermes ships no compiler for Arm Linux.
const bytecode = process.platform === 'linux' && process.arch !== 'x64' ? ['--no-bytecode'] : [];
try {
  expo(['export', '--platform', 'ios', '--platform', 'android', '--output-dir', output, ...bytecode]);
} finally {
  rmSync(output, { recursive: true, force: true });
}
