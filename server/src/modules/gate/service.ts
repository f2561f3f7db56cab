import { tokenTiming } from '@workplace/domain/credential';
import { standingFiling } from '@workplace/domain/declaration';
import {
  personDenial,
  type AccessEvent,
  type DenialCause,
  type Direction,
  type ScanInput,
} from '@workplace/domain/gate';
import type { CarriedDeclaration } from '@workplace/domain/sealed-code';
import { insertRow } from '../../db/query';
import { flag } from '../../db/schema';
import type { WriteCall } from '../../platform/call';
import { found, Refusal } from '../../platform/errors';
import { newId } from '../../platform/ids';
import { verifyQrCode } from '../credential/service';
import { fileDeclaration } from '../declarations/service';
import { employeeKeyOf } from '../people/rows';
import { lockPerson } from '../people/service';
import type { Site } from '../site/service';
import { notePassage, reviewPresence } from './presence';
import {
  confirmEvent,
  holderByCode,
  holderByNumber,
  lastDirection,
  ownEvent,
  type HolderRow,
} from './queries';
import { toAccessEvent, type EventRow } from './rows';

interface Judgement {
  holder?: HolderRow;
  cause: DenialCause | null;
  /** Set when the scan uses up a token. */
  nonce?: string;
}

function judgeHolder(holder: HolderRow, rows: HolderRow[], today: string): DenialCause | null {
  const { credentialStatus, credentialValidUntil } = holder;
  const filings = rows.flatMap(({ outcome, completedAt }) =>
    outcome && completedAt !== null ? { outcome, completedAt } : [],
  );
  return personDenial(
    { active: holder.active === 1, credentialStatus, credentialValidUntil },
    standingFiling(filings)?.outcome,
    today,
  );
}

async function judgeNumber({ db, today }: WriteCall, employeeNo: string): Promise<Judgement> {
  const rows = await db.all(holderByNumber({ employeeKey: employeeKeyOf(employeeNo), date: today }));
  const [holder] = rows;
  if (!holder) throw new Refusal(404, 'unknown_employee', { field: 'employeeNo' });
  return { holder, cause: judgeHolder(holder, rows, today) };
}

/** By the ordinary rules. One that they refuse leaves the verdict to what already stands. */
async function fileCarried(
  call: WriteCall,
  userId: string,
  { answers, completedAt, key }: CarriedDeclaration,
): Promise<void> {
  try {
    await fileDeclaration(call, {
      userId,
      answers,
      note: '',
      completedAt: Math.min(completedAt, call.now),
      filingKey: key,
    });
  } catch (error) {
    if (!(error instanceof Refusal)) throw error;
  }
}

async function judgeCode(site: Site, call: WriteCall, { token = '', readAt }: ScanInput): Promise<Judgement> {
  const code = verifyQrCode(site, token);
  if (!code) return { cause: 'not_ours' };
  const { db, now, today } = call;
  const { sessionId, nonce, carried } = code;
  const lookUp = holderByCode({ sessionId, nonce, date: today });
  let rows = await db.all(lookUp);
  const [holder] = rows;
  if (!holder || holder.expiresAt <= now) return { holder, cause: 'signed_out' };
  // Also from a code that has run out: a report of illness should not wait for a better scan.
  if (carried && holder.active && holder.isEmployee) {
    await fileCarried(call, holder.userId, carried);
    rows = await db.all(lookUp);
  }

  const timing = tokenTiming(code.startsAt, now, readAt ? Date.parse(readAt) : undefined);
  if (timing !== 'good') return { holder, cause: timing };
  return holder.usedBy
    ? { holder, cause: 'reused' }
    : { holder, cause: judgeHolder(holder, rows, today), nonce };
}

/** Decides a scan and records it. Every verdict, green or red, is exactly one event. */
export async function scan(site: Site, call: WriteCall, input: ScanInput): Promise<AccessEvent> {
  const { db, user: guard } = call;
  const { checkpoint, employeeNo } = input;
  if (!call.settings.checkpoints.includes(checkpoint))
    throw new Refusal(400, 'unknown_checkpoint', { field: 'checkpoint' });

  const { holder, cause, nonce } = employeeNo
    ? await judgeNumber(call, employeeNo)
    : await judgeCode(site, call, input);
  const event: EventRow = {
    id: newId(),
    userId: holder?.userId ?? null,
    guardId: guard.id,
    checkpoint,
    direction:
      input.direction ?? (await db.first(lastDirection({ guardId: guard.id })))?.direction ?? 'entry',
    result: cause ? 'denied' : 'allowed',
    cause,
    manual: flag(employeeNo !== undefined),
    confirmed: 0,
    nonce: nonce ?? null,
    at: call.now,
  };
  // Of guards who scan one code at once, the nonce's unique index lets one commit. The others run again, and find it used.
  db.defer(insertRow('accessEvents', event));
  notePassage(db, event);
  return toAccessEvent(event, holder);
}

/** Settles which way the person went. The verdict itself never changes. */
export async function confirmScan(
  { db, user }: WriteCall,
  id: string,
  direction: Direction,
): Promise<AccessEvent> {
  const event = found(await db.first(ownEvent({ id, guardId: user.id })));
  if (event.userId) lockPerson(db, event.userId);
  db.defer(confirmEvent({ id, direction }));
  if (event.userId && event.direction !== direction) await reviewPresence(db, event.userId);
  return toAccessEvent({ ...event, direction, confirmed: 1 });
}
