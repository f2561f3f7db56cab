import type { Page } from '@workplace/domain/fields';
import { followUpKinds, type Notice, type NoticeFeed } from '@workplace/domain/notice';
import { iso, SECOND } from '@workplace/domain/site-time';
import { sql, type SelectQueryBuilder } from 'kysely';
import type { EventEmitter } from 'node:events';
import { readPage, type Cursor } from '../../db/paging';
import { prepared, query } from '../../db/query';
import type { Tables } from '../../db/schema';
import type { ReadCall, WriteCall } from '../../platform/call';
import { inboxTopic } from './push';

// Under the idle limit of common proxies.
const LONGEST_WAIT = 25 * SECOND;

type Notices = SelectQueryBuilder<Tables, 'notices', object>;

/** Someone who is no longer an admin no longer sees who was tired or referred. */
function noticesOf({ user }: ReadCall): Notices {
  const own = query.selectFrom('notices').where('notices.userId', '=', user.id);
  return user.roles.includes('admin') ? own : own.where('kind', 'not in', followUpKinds);
}

export function listNotices(
  call: ReadCall,
  after?: Cursor,
  notices = noticesOf(call),
): Promise<Page<Notice>> {
  const named = notices
    .leftJoin('users', 'users.id', 'notices.aboutUserId')
    .selectAll('notices')
    .select('users.fullName');
  return readPage(call.db, named, { by: 'notices.createdAt', direction: 'desc', after }, (row) => ({
    ...row,
    about: row.title ?? row.fullName,
    reminder: row.reminder === 1,
    read: row.read === 1,
    createdAt: iso(row.createdAt),
  }));
}

const unreadCount = prepared((args: { userId: string }) =>
  query
    .selectFrom('notices')
    .select((eb) => eb.fn.countAll<number>().as('count'))
    .where('userId', '=', args.userId)
    .where('read', '=', sql.lit<0>(0)),
);

async function readFeed(call: ReadCall): Promise<NoticeFeed> {
  // Every open app asks twice a minute, and nearly all have nothing.
  const any = await call.db.first(unreadCount({ userId: call.user.id }));
  if (!any?.count) return { version: '0.', unread: 0, items: [] };
  const notRead = noticesOf(call).where('read', '=', 0);
  const unread =
    (await call.db.first(notRead.select((eb) => eb.fn.countAll<number>().as('count'))))?.count ?? 0;
  const { items } = await listNotices(call, undefined, notRead);
  return { version: `${unread}.${items[0]?.id ?? ''}`, unread, items };
}

/** Answers at once if the inbox differs from `seen`, and otherwise as soon as it does, or after a while. `waiting` holds a way to end each wait. */
export async function awaitFeed(
  call: ReadCall,
  seen: string | undefined,
  wakeUps: EventEmitter,
  waiting: Set<() => void>,
): Promise<NoticeFeed> {
  let finish = (_changed: boolean): void => {};
  const changed = new Promise<boolean>((resolve) => (finish = resolve));
  const [wake, giveUp] = [(): void => finish(true), (): void => finish(false)];
  const [topic, timer] = [inboxTopic(call.user.id), setTimeout(giveUp, LONGEST_WAIT)];
  waiting.add(giveUp);
  // Listen before reading, or a notice that lands in between would be missed.
  wakeUps.on(topic, wake);
  try {
    const feed = await readFeed(call);
    // A wait that ends with no news reads nothing: the app asks again at once, and a stopping server may have closed its database.
    return feed.version === seen && (await changed) ? await readFeed(call) : feed;
  } finally {
    clearTimeout(timer);
    waiting.delete(giveUp);
    wakeUps.off(topic, wake);
  }
}

/** Marks those about one record, or all. */
export async function markRead({ db, user }: WriteCall, subjectId?: string): Promise<void> {
  const unread = query
    .updateTable('notices')
    .set({ read: 1 })
    .where('userId', '=', user.id)
    .where('read', '=', 0);
  if (await db.run(subjectId ? unread.where('subjectId', '=', subjectId) : unread))
    db.wake(inboxTopic(user.id));
}
