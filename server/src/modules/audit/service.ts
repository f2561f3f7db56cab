import type { AuditAction } from '@workplace/domain/audit';
import { insertRow } from '../../db/query';
import type { Transaction } from '../../db/store';
import { newId } from '../../platform/ids';

interface Entry {
  action: AuditAction;
  actorId: string | null;
  aboutUserId?: string;
  at: number;
}

export async function audit(db: Transaction, { action, actorId, aboutUserId, at }: Entry): Promise<void> {
  await db.run(insertRow('auditLog', { id: newId(), action, actorId, aboutUserId: aboutUserId ?? null, at }));
}
