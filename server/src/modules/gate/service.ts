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
import { insertRow, unlessTaken } from '../../db/query';
import { flag } from '../../db/schema';
import type { WriteCall } from '../../platform/call';
import { found, Refusal } from '../../platform/errors';
import { newId } from '../../platform/ids';
import { verifyQrCode } from '../credential/service';
import { fileDeclaration } from '../declarations/service';
import { employeeKeyOf, type PersonFields, type UserRow } from '../people/rows';
import { lockPerson } from '../people/service';
import type { Site } from '../site/service';
import { notePassage, reviewPresence } from './presence';
import {
  confirmEvent,
  holderByNumber,
  holderBySession,
  lastDirection,
  outcomesOn,
  ownEvent,
} from './queries';
import { toAccessEvent, type EventRow } from './rows';

type Holder = PersonFields & Pick<UserRow, 'active' | 'credentialStatus' | 'credentialValidUntil'>;

interface Judgement {
  holder?: Holder;
  cause: DenialCause | null;
  /** Set when the scan uses up a token. */
  nonce?: string;
}

async function judgeHolder({ db, today }: WriteCall, holder: Holder): Promise<DenialCause | null> {
  // A referral that is being filed at this moment is waited for.
  lockPerson(db, holder.userId);
  const standing = standingFiling(await db.all(outcomesOn({ userId: holder.userId, date: today })));
  return personDenial({ ...holder, active: holder.active === 1 }, standing?.outcome, today);
}

async function judgeNumber(call: WriteCall, employeeNo: string): Promise<Judgement> {
  const holder = await call.db.first(holderByNumber({ employeeKey: employeeKeyOf(employeeNo) }));
  if (!holder) throw new Refusal(404, 'unknown_employee', { field: 'employeeNo' });
  return { holder, cause: await judgeHolder(call, holder) };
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
  const holder = await call.db.first(holderBySession({ sessionId: code.sessionId }));
  if (!holder || holder.expiresAt <= call.now) return { holder, cause: 'signed_out' };
  // Also from a code that has run out: a report of illness should not wait for a better scan.
  if (code.carried && holder.active && holder.isEmployee)
    await fileCarried(call, holder.userId, code.carried);

  const timing = tokenTiming(code.startsAt, call.now, readAt ? Date.parse(readAt) : undefined);
  if (timing !== 'good') return { holder, cause: timing };
  return { holder, cause: await judgeHolder(call, holder), nonce: code.nonce };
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
  let event: EventRow = {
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
  // The nonce's unique index picks one winner among guards who scan the same code at once.
  if (!(await db.run(unlessTaken(insertRow('accessEvents', event))))) {
    event = { ...event, result: 'denied', cause: 'reused', nonce: null };
    await db.run(insertRow('accessEvents', event));
  }
  await notePassage(db, event);
  return toAccessEvent({ ...holder, ...event });
}

/** Settles which way the person went. The verdict itself never changes. */
export async function confirmScan(
  { db, user }: WriteCall,
  id: string,
  direction: Direction,
): Promise<AccessEvent> {
  const event = found(await db.first(ownEvent({ id, guardId: user.id })));
  if (event.userId) lockPerson(db, event.userId);
  await db.run(confirmEvent({ id, direction }));
  if (event.userId && event.direction !== direction) await reviewPresence(db, event.userId);
  return toAccessEvent({ ...event, direction, confirmed: 1 });
}
