import { importReportSchema, PEOPLE_FILE_LIMIT } from '@workplace/domain/people-import';
import { z } from 'zod';
import type { Api } from '../../platform/api';
import { applyImport } from './apply';
import { planImport } from './plan';

export function peopleImportRoutes(api: Api): void {
  api.upload(
    'POST',
    '/admin/people/import',
    'admin',
    {
      summary:
        'Add and update people from a CSV file, all or nothing. With dryRun=true, only say what it would do',
      limit: PEOPLE_FILE_LIMIT,
      query: z.strictObject({ dryRun: z.stringbool().default(false) }),
      answer: importReportSchema,
    },
    async ({ db, now }, { body, query }) => {
      const plan = await planImport(db, body, now);
      return (call) =>
        query.dryRun ? plan.report : applyImport(call.db, plan, { actorId: call.user.id, at: now });
    },
  );
}
