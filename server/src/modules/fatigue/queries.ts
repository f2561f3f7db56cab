import { RESULTS_SHOWN } from '@workplace/domain/fatigue';
import { sql } from 'kysely';
import { prepared, query } from '../../db/query';
import type { Tables } from '../../db/schema';

/** `since` only narrows the search to the index's last few entries. */
export const countOnDate = prepared((args: { userId: string; date: string; since: number }) =>
  query
    .selectFrom('fatigueResults')
    .select((eb) => eb.fn.countAll<number>().as('count'))
    .where('userId', '=', args.userId)
    .where('completedAt', '>=', args.since)
    .where('date', '=', args.date),
);

export const latestResults = prepared((args: { userId: string }) =>
  query
    .selectFrom('fatigueResults as results')
    .leftJoin('followUps', (join) =>
      join.onRef('followUps.id', '=', 'results.id').on('results.level', '=', sql.lit('high')),
    )
    .leftJoin('users', 'users.id', 'followUps.acknowledgedBy')
    // Only what the index of histories holds.
    .select(['results.id', 'results.userId', 'date', 'answers', 'results.score', 'level', 'filingKey'])
    .select(['fatigueModerateMin', 'fatigueHighMin', 'results.completedAt'])
    .select(['followUps.adminsTold', 'followUps.acknowledgedAt', 'users.fullName as seenBy'])
    .where('results.userId', '=', args.userId)
    .orderBy('results.completedAt', 'desc')
    .orderBy('results.id', 'desc')
    .limit(sql.lit(RESULTS_SHOWN)),
);

export const addToTally = prepared(({ date, score, level, shard }: Omit<Tables['fatigueTallies'], 'count'>) =>
  query
    .insertInto('fatigueTallies')
    .values({ date, score, level, shard, count: 1 })
    .onConflict((conflict) =>
      conflict
        .columns(['date', 'score', 'level', 'shard'])
        .doUpdateSet((eb) => ({ count: eb('fatigueTallies.count', '+', 1) })),
    ),
);
