import type { NoticeKind } from '@workplace/domain/notice';
import { insertRow } from '../../db/query';
import { flag } from '../../db/schema';
import type { Transaction } from '../../db/store';
import { newId } from '../../platform/ids';

export interface PushMessage {
  kind: NoticeKind;
  subjectId: string;
  aboutUserId?: string;
  title?: string;
  reminder?: boolean;
}

export const inboxTopic = (userId: string): string => `inbox ${userId}`;

/**
 * The server's side of the push service. It writes to each person's inbox in the
 * transaction of the cause, so there is never one without the other.
 */
export function push(
  { db, now }: { db: Transaction; now: number },
  userIds: string[],
  message: PushMessage,
): void {
  const { kind, subjectId, aboutUserId = null, title = null, reminder = false } = message;
  for (const userId of userIds) {
    db.defer(
      insertRow('notices', {
        id: newId(),
        userId,
        kind,
        subjectId,
        aboutUserId,
        title,
        reminder: flag(reminder),
        read: 0,
        createdAt: now,
      }),
    );
  }
  for (const userId of userIds) db.wake(inboxTopic(userId));
}
