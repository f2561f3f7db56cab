import {
  declarationInput,
  declarationSchema,
  fromAnswerList,
  RECENT_DAYS,
} from '@workplace/domain/declaration';
import { pageOf } from '@workplace/domain/fields';
import { addDays } from '@workplace/domain/site-time';
import { completedAt } from '@workplace/domain/waiting';
import { z } from 'zod';
import type { Api } from '../../platform/api';
import { declarationsSince, fileDeclaration } from './service';

export function declarationRoutes(api: Api): void {
  api.write(
    'POST',
    '/declarations',
    'employee',
    {
      summary: 'File a pre-access declaration',
      body: declarationInput,
      answer: declarationSchema,
      optimistic: true,
    },
    (call, { body }) =>
      fileDeclaration(call, {
        ...fromAnswerList(body.answers),
        userId: call.user.id,
        completedAt: completedAt(call.now, body.waitedSeconds),
        filingKey: call.idempotencyKey,
      }),
  );

  api.read(
    '/declarations/today',
    'employee',
    {
      summary: 'The declaration that stands today',
      answer: z.object({ declaration: declarationSchema.nullable() }),
    },
    async ({ db, user, today }) => {
      const filed = await declarationsSince(db, user.id, today);
      return { declaration: filed.find(({ date, current }) => current && date === today) ?? null };
    },
  );

  api.read(
    '/declarations',
    'employee',
    {
      summary: `Every revision of the last ${RECENT_DAYS} days, newest first`,
      answer: pageOf(declarationSchema),
    },
    async ({ db, user, today }) => ({
      items: await declarationsSince(db, user.id, addDays(today, 1 - RECENT_DAYS)),
      nextCursor: null,
    }),
  );
}
