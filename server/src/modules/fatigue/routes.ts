import { fatigueInput, fatigueOverviewSchema, fatigueResultSchema } from '@workplace/domain/fatigue';
import { dateInput, pageOf } from '@workplace/domain/fields';
import { completedAt } from '@workplace/domain/waiting';
import { z } from 'zod';
import { filter, type Api } from '../../platform/api';
import { audit } from '../audit/service';
import { fatigueCsv, fatigueOverview, firstOverviewDate } from './overview';
import { fatigueHistory, submitAssessment } from './service';

export function fatigueRoutes(api: Api): void {
  api.write(
    'POST',
    '/fatigue',
    'employee',
    {
      summary: 'Submit a fatigue assessment',
      body: fatigueInput,
      answer: fatigueResultSchema,
      optimistic: true,
    },
    (call, { body }) => submitAssessment(call, body.answers, completedAt(call.now, body.waitedSeconds)),
  );

  api.read(
    '/fatigue',
    'employee',
    { summary: 'One’s last 30 results, newest first', answer: pageOf(fatigueResultSchema) },
    async (call) => ({
      items: await fatigueHistory(call),
      nextCursor: null,
    }),
  );

  api.read(
    '/admin/fatigue',
    'admin',
    { summary: 'Fatigue over the last 30 days', answer: fatigueOverviewSchema },
    fatigueOverview,
  );

  api.file(
    '/admin/fatigue/export',
    'admin',
    {
      summary: 'Results as CSV, by default of the last 30 days',
      query: z.object({ from: filter(dateInput), to: filter(dateInput) }),
    },
    async (call, { query: { to = call.today, from = firstOverviewDate(to) } }) => {
      await api.services.store.write((db) =>
        audit(db, { action: 'fatigue_exported', actorId: call.user.id, at: call.now }),
      );
      return fatigueCsv(call, from, to);
    },
  );
}
