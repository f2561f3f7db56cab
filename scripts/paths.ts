import { join } from 'node:path';
import { fileURLToPath } from 'node:url';

export const repository = fileURLToPath(new URL('..', import.meta.url));
export const builtCommand = join(repository, 'server/dist/cli/workplace.js');
export const builtWebApp = join(repository, 'mobile/dist');
