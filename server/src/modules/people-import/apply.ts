import type { ImportReport } from '@workplace/domain/people-import';
import { setImmediate as nextTurn } from 'node:timers/promises';
import { BULK_ROWS, insertRows, updateRows } from '../../db/bulk';
import type { Statement } from '../../db/query';
import { isDuplicate, type Transaction } from '../../db/store';
import { Refusal } from '../../platform/errors';
import { audit } from '../audit/service';
import { keepAnAdmin, lockPeople } from '../people/service';
import type { OnProgress, Plan } from './plan';

interface Batch {
  rows: number;
  statement(): Statement<unknown>;
}

function inBatches<Row>(rows: Row[], statementFor: (batch: Row[]) => Statement<unknown>): Batch[] {
  return Array.from({ length: Math.ceil(rows.length / BULK_ROWS) }, (_, index) => {
    const batch = rows.slice(index * BULK_ROWS, (index + 1) * BULK_ROWS);
    return { rows: batch.length, statement: () => statementFor(batch) };
  });
}

function batchesOf({ additions, changes }: Plan): Batch[] {
  const edits = changes.map(({ before, columns }) => ({ id: before.id, was: before.searchText, ...columns }));
  // An address that passes to someone else is freed first, since each must be unique at every step.
  const wanted = new Set([...additions, ...edits].map(({ email }) => email));
  const freed = changes
    .filter(({ before, columns }) => columns.email && wanted.has(before.email))
    .map(({ before: { id, searchText } }) => ({ id, was: searchText, email: id }));
  const update = (batch: typeof edits): Statement<unknown> => updateRows('users', 'searchText', batch);
  // One statement sets the same columns on all its rows.
  const alike: Record<string, typeof edits> = {};
  for (const edit of edits) (alike[Object.keys(edit).join()] ??= []).push(edit);
  return [
    ...inBatches(freed, update),
    ...Object.values(alike).flatMap((rows) => inBatches(rows, update)),
    ...inBatches(additions, (batch) => insertRows('users', batch)),
  ];
}

/** All of a plan, or none of it if an account that it touches has changed since. */
export async function applyImport(
  db: Transaction,
  plan: Plan,
  by: { actorId: string | null; at: number },
  onProgress?: OnProgress,
): Promise<ImportReport> {
  const batches = batchesOf(plan);
  if (batches.length === 0) return plan.report;
  lockPeople(db);
  for (const [index, { rows, statement }] of batches.entries()) {
    const written = await db
      .run(statement())
      .catch((error: unknown) => (isDuplicate(error) ? 0 : Promise.reject(error)));
    if (written !== rows) throw new Refusal(409, 'people_changed');
    await nextTurn(onProgress?.('Saving', (index + 1) / batches.length));
  }
  await keepAnAdmin(db);
  await audit(db, { action: 'people_imported', ...by });
  return plan.report;
}
