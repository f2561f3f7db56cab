import { prepared, query } from '../../db/query';

export const filingsSince = prepared((args: { userId: string; date: string }) =>
  query
    .selectFrom('declarations')
    .selectAll()
    .where('userId', '=', args.userId)
    .where('date', '>=', args.date)
    .orderBy('date')
    .orderBy('revision'),
);
