import { join } from 'node:path';
import { z } from 'zod';

const environment = z.object({
  HOST: z.string().default('127.0.0.1'),
  PORT: z.coerce.number().int().min(0).max(65535).default(8080),
  DATA_DIR: z.string().default('workplace-data'),
  DATABASE_URL: z.url({ protocol: /^postgres(ql)?$/ }).optional(),
  SMTP_URL: z.url({ protocol: /^smtps?$/ }),
  MAIL_FROM: z.string().min(3),
});

export type Config = z.infer<typeof environment> & { database: string };

export function readConfig(env: NodeJS.ProcessEnv): Config {
  const result = environment.safeParse(env);
  if (!result.success)
    throw new Error(result.error.issues.map(({ path, message }) => `${path.join()}: ${message}`).join('\n'));
  return { ...result.data, database: result.data.DATABASE_URL ?? join(result.data.DATA_DIR, 'site.sqlite') };
}
