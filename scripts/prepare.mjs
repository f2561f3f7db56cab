// Builds what a package holds, for `npm pack` and for an install from a git URL. npm also calls it after `npm ci`, which needs none of it.
import { execSync } from 'node:child_process';

if (process.env.npm_command !== 'ci') {
  // The options of the install that asked for this package, such as --global, are not meant for its build.
  const env = Object.fromEntries(
    Object.entries(process.env).filter(
      ([name]) => !/^npm_config_(global|location|prefix|omit|dry_run|json)$/.test(name),
    ),
  );
  execSync('node scripts/install.mjs && npm run -s build', {
    env,
    stdio: ['ignore', process.stderr, process.stderr],
  });
}
