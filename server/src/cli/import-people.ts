import { PEOPLE_FILE_LIMIT, type ImportReport } from '@workplace/domain/people-import';
import { problemText, sizeText } from '@workplace/domain/problems';
import { readFileSync, statSync } from 'node:fs';
import { applyImport } from '../modules/people-import/apply';
import { planImport, type OnProgress } from '../modules/people-import/plan';
import { readStorage } from '../platform/config';
import { withSite } from './storage';

/** Each quarter of each step, and nothing for an import that is over at once. */
function progressPrinter(): OnProgress {
  const quietUntil = Date.now() + 200;
  let last = '';
  return (step, share) => {
    const line = `${step} ${25 * Math.floor(4 * share)}%`;
    if (line !== last && Date.now() > quietUntil) console.error((last = line));
  };
}

function print(
  { created, updated, unchanged, errors, errorCount, ignoredColumns }: ImportReport,
  dryRun: boolean,
): void {
  // A file's text could otherwise hold orders for the terminal.
  const safe = (text: string): string => text.replace(/\p{Cc}/gu, '?');
  if (ignoredColumns.length > 0) console.error(`Ignored columns: ${safe(ignoredColumns.join(', '))}`);
  for (const { row, message } of errors) console.error(`Row ${row}: ${safe(message)}`);
  if (errorCount > errors.length) console.error(`… and ${errorCount - errors.length} more.`);
  if (errorCount > 0) throw new Error('Nothing was imported.');
  console.log(
    `${dryRun ? 'Preview only: ' : ''}${created} created, ${updated} updated, ${unchanged} unchanged.`,
  );
}

export async function importPeople(path: string, { dryRun = false }: { dryRun?: boolean }): Promise<void> {
  if (statSync(path).size > PEOPLE_FILE_LIMIT)
    throw new Error(problemText({ code: 'too_large', params: { limit: sizeText(PEOPLE_FILE_LIMIT) } }));
  const report = await withSite(readStorage(process.env).database, async (store) => {
    const [at, onProgress] = [Date.now(), progressPrinter()];
    const plan = await planImport(store.read, readFileSync(path), at, onProgress);
    return dryRun
      ? plan.report
      : store.write((db) => applyImport(db, plan, { actorId: null, at }, onProgress));
  });
  print(report, dryRun);
}
