import { isPassage } from '@workplace/domain/gate';
import { prepared, query } from '../../db/query';
import type { Tables } from '../../db/schema';
import type { Transaction } from '../../db/store';
import type { EventRow } from './rows';

const markInside = prepared(({ id, since, checkpoint }: Tables['inside']) =>
  query
    .insertInto('inside')
    .values({ id, since, checkpoint })
    .onConflict((conflict) => conflict.column('id').doUpdateSet({ since, checkpoint })),
);

const markOutside = prepared((args: { id: string }) => query.deleteFrom('inside').where('id', '=', args.id));

/** Keeps the list of who is inside in step with a new event. */
export function notePassage(db: Transaction, event: EventRow): void {
  const { userId: id, direction, at: since, checkpoint } = event;
  if (id && isPassage(event))
    db.defer(direction === 'entry' ? markInside({ id, since, checkpoint }) : markOutside({ id }));
}

/** After a direction is corrected, an earlier event may be the last passage again. */
export async function reviewPresence(db: Transaction, userId: string): Promise<void> {
  await db.run(markOutside({ id: userId }));
  const newestFirst = query
    .selectFrom('accessEvents')
    .selectAll()
    .where('userId', '=', userId)
    .orderBy('at', 'desc')
    .orderBy('id', 'desc');
  // It is nearly always among the last few, and a person may have years of events.
  const last =
    (await db.all(newestFirst.limit(10))).find(isPassage) ?? (await db.all(newestFirst)).find(isPassage);
  if (last) notePassage(db, last);
}
