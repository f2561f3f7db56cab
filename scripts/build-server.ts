// Bundles the `workplace` command and its commit thread, with every library but the two that hold native code.
import { build } from 'esbuild';
import { mkdirSync, renameSync, writeFileSync } from 'node:fs';
import { dirname, join } from 'node:path';
import { dependencies } from '../package.json';
import { repository } from './paths';

const { outputFiles } = await build({
  absWorkingDir: join(repository, 'server'),
  entryPoints: { 'db/sqlite-thread': 'src/db/sqlite-thread.ts', 'cli/workplace': 'src/cli/main.ts' },
  outdir: 'dist',
  bundle: true,
  write: false,
  platform: 'node',
  target: 'node20',
  format: 'esm',
  // The source stays in memory. Names are kept, for the stacks in the log.
  minifyWhitespace: true,
  minifySyntax: true,
  lineLimit: 200,
  external: [...Object.keys(dependencies), 'pg-native'],
  // Libraries written as CommonJS still call `require` for Node's own modules.
  banner: {
    js: `#!/usr/bin/env node\nimport { createRequire as requireFor } from 'node:module';\nconst require = requireFor(import.meta.url);`,
  },
});

for (const { path, contents } of outputFiles) {
  // Swapped in whole, since another command may be starting from it.
  const partial = `${path}.${process.pid}`;
  mkdirSync(dirname(path), { recursive: true });
  writeFileSync(partial, contents, { mode: 0o755 });
  renameSync(partial, path);
}
