import { ASSESSMENTS_A_DAY, fatigueLevel, fatigueScore, type FatigueResult } from '@workplace/domain/fatigue';
import { DAY, iso, isoOrNull } from '@workplace/domain/site-time';
import { randomInt } from 'node:crypto';
import { insertRow } from '../../db/query';
import type { Tables } from '../../db/schema';
import type { ReadCall, WriteCall } from '../../platform/call';
import { found, Refusal } from '../../platform/errors';
import { filingDate } from '../../platform/filing-date';
import { newId } from '../../platform/ids';
import { openFollowUp } from '../follow-ups/service';
import { lockPerson } from '../people/service';
import { addToTally, countOnDate, latestResults } from './queries';

type Row = Tables['fatigueResults'];

// A tally's row is locked until its commit, so a whole shift with one score must not share one row.
const TALLY_SHARDS = 8;

function toResult(row: Omit<Row, 'turn'>, notice: FatigueResult['notice']): FatigueResult {
  const { id, userId, date, score, level, fatigueModerateMin, fatigueHighMin, filingKey } = row;
  const answers = row.answers.split('').map(Number);
  return {
    id,
    userId,
    date,
    answers,
    score,
    level,
    fatigueModerateMin,
    fatigueHighMin,
    submittedAt: iso(row.completedAt),
    filingKey,
    notice,
  };
}

export async function submitAssessment(
  call: WriteCall,
  answers: number[],
  completedAt: number,
): Promise<FatigueResult> {
  const { db, settings } = call;
  const userId = call.user.id;
  const date = filingDate(call, completedAt);
  lockPerson(db, userId);
  const { count } = found(await db.first(countOnDate({ userId, date, since: completedAt - 2 * DAY })));
  if (count >= ASSESSMENTS_A_DAY) throw new Refusal(409, 'daily_limit');

  const score = fatigueScore(answers);
  const level = fatigueLevel(score, settings);
  const { fatigueModerateMin, fatigueHighMin } = settings;
  const row: Row = {
    id: newId(),
    userId,
    date,
    turn: count + 1,
    answers: answers.join(''),
    score,
    level,
    fatigueModerateMin,
    fatigueHighMin,
    completedAt,
    filingKey: call.idempotencyKey,
  };
  // First, because it reads, and a read after a write would need a transaction of its own.
  const adminsTold = level === 'high' ? await openFollowUp(call, { ...row, kind: 'fatigue_high' }) : null;
  db.defer(insertRow('fatigueResults', row));
  db.defer(addToTally({ date, score, level, shard: randomInt(TALLY_SHARDS) }));
  return toResult(row, adminsTold === null ? null : { adminsTold, seenAt: null, seenBy: null });
}

export async function fatigueHistory({ db, user }: ReadCall): Promise<FatigueResult[]> {
  const rows = await db.all(latestResults({ userId: user.id }));
  return rows.map((row) => {
    const { adminsTold, acknowledgedAt, seenBy } = row;
    return toResult(
      row,
      adminsTold === null ? null : { adminsTold, seenAt: isoOrNull(acknowledgedAt), seenBy },
    );
  });
}
