// Builds the web app into mobile/dist, unless it was already built from these sources.
import { createHash } from 'node:crypto';
import { existsSync, readFileSync, writeFileSync } from 'node:fs';
import { join } from 'node:path';
import { gzipSync } from 'node:zlib';
import { globSync } from 'tinyglobby';
import { generateSW } from 'workbox-build';
import { expo } from './expo';
import { builtWebApp as dist, repository } from './paths';

const stampFile = join(dist, '.sources');

const sources = globSync(['mobile/**', 'domain/src/**', 'package-lock.json', 'scripts/build-web.ts'], {
  cwd: repository,
  ignore: ['**/node_modules/**', 'mobile/{dist,ios,android,test}/**', '**/*.test.*', '**/*-env.d.ts'],
}).sort();
const stamp = sources
  .reduce(
    (hash, file) => hash.update(file).update(readFileSync(join(repository, file))),
    createHash('sha256'),
  )
  .digest('hex');

if (!existsSync(stampFile) || readFileSync(stampFile, 'utf8') !== stamp) {
  console.log('Building the web app. The first time takes a minute or two.');
  expo(['export', '--platform', 'web']);
  // Lets the page, and every screen that loads on demand, open with no network.
  await generateSW({
    globDirectory: dist,
    globPatterns: ['**/*.{html,js,css,ttf,png}'],
    globIgnores: [],
    swDest: join(dist, 'service-worker.js'),
    navigateFallback: 'index.html',
    dontCacheBustURLsMatching: /[0-9a-f]{32}/,
    maximumFileSizeToCacheInBytes: 5 * 2 ** 20,
    inlineWorkboxRuntime: true,
    skipWaiting: true,
    clientsClaim: true,
    sourcemap: false,
  });
  for (const file of globSync('**/*.{js,css,ttf,wasm}', { cwd: dist, absolute: true })) {
    writeFileSync(`${file}.gz`, gzipSync(readFileSync(file), { level: 9 }));
  }
  writeFileSync(stampFile, stamp);
}
