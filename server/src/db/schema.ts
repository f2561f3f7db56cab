import type { AuditAction } from '@workplace/domain/audit';
import type { Booking, BusRoute, OfferKind, OfferStatus } from '@workplace/domain/booking';
import type { Outcome } from '@workplace/domain/declaration';
import type { DeletionRequest } from '@workplace/domain/deletion';
import type { FatigueLevel } from '@workplace/domain/fatigue';
import type { FollowUpKind, FollowUpStatus } from '@workplace/domain/follow-up';
import type { DenialCause, Direction, ScanResult } from '@workplace/domain/gate';
import type { NoticeKind } from '@workplace/domain/notice';
import type { User } from '@workplace/domain/person';
import type { Survey } from '@workplace/domain/survey';
import type { Ticket } from '@workplace/domain/ticket';
import type { Vehicle } from '@workplace/domain/vehicle';

// Only types that SQLite and PostgreSQL read alike: instants are epoch milliseconds and booleans are 0 or 1.
export type Flag = 0 | 1;

export function flag(value: boolean): Flag {
  return value ? 1 : 0;
}

export interface Tables {
  site: { id: number; version: number; settings: string; secret: string };
  users: {
    id: string;
    email: string;
    fullName: string;
    employeeNo: string;
    /** The number in upper case: guards type it in either. */
    employeeKey: string;
    company: string;
    /** Name first, without case or accents. Lists sort by it, and searches look in it. */
    searchText: string;
    photoId: string | null;
    isEmployee: Flag;
    isGuard: Flag;
    isAdmin: Flag;
    active: Flag;
    credentialStatus: User['credentialStatus'];
    credentialValidUntil: string;
    pushToken: string | null;
    createdAt: number;
  };
  /** Signing out sets `expiresAt` to 0, and leaves `keptUntil` at the first expiry. */
  sessions: { id: string; userId: string; tokenHash: string; expiresAt: number; keptUntil: number };
  passkeys: {
    id: string;
    userId: string;
    credentialId: string;
    publicKey: string;
    counter: number;
    createdAt: number;
    lastUsedAt: number | null;
  };
  passkeyChallenges: { id: string; sessionId: string | null; expiresAt: number };
  signInCodes: {
    emailHash: string;
    codeHash: string;
    triesLeft: number;
    expiresAt: number;
    requests: number;
    windowEndsAt: number;
  };
  idempotencyKeys: {
    userId: string;
    key: string;
    target: string;
    answer: string;
    /** Someone else whom the answer names. It is erased with them. */
    aboutUserId: string | null;
    createdAt: number;
  };
  photos: { id: string; userId: string; jpeg: Buffer };
  declarations: {
    id: string;
    userId: string;
    date: string;
    /** Order of arrival within the person's day, from 1. */
    revision: number;
    answerBits: number;
    note: string;
    outcome: Outcome;
    completedAt: number;
    filingKey: string | null;
  };
  accessEvents: {
    id: string;
    userId: string | null;
    guardId: string | null;
    checkpoint: string;
    direction: Direction;
    result: ScanResult;
    cause: DenialCause | null;
    manual: Flag;
    confirmed: Flag;
    /** Held by the one event that used up the token. */
    nonce: string | null;
    at: number;
  };
  /** Those whose last recorded passage is an entry, by user id. */
  inside: { id: string; since: number; checkpoint: string };
  fatigueResults: {
    id: string;
    userId: string;
    date: string;
    /** Order of arrival within the person's day, from 1. Null where the result is older than this column. */
    turn: number | null;
    /** One digit a question. */
    answers: string;
    score: number;
    level: FatigueLevel;
    fatigueModerateMin: number;
    fatigueHighMin: number;
    completedAt: number;
    filingKey: string | null;
  };
  /** Counts of results that name nobody, so that the overview need not read a month of them. */
  fatigueTallies: { date: string; score: number; level: FatigueLevel; shard: number; count: number };
  followUps: {
    id: string;
    kind: FollowUpKind;
    userId: string;
    status: FollowUpStatus;
    score: number | null;
    adminsTold: number;
    completedAt: number;
    openedAt: number;
    lastToldAt: number;
    acknowledgedAt: number | null;
    acknowledgedBy: string | null;
    action: string;
    closedAt: number | null;
    closedBy: string | null;
  };
  notices: {
    id: string;
    userId: string;
    kind: NoticeKind;
    subjectId: string;
    /** The person it names. It is erased with them. */
    aboutUserId: string | null;
    /** The thing it names. */
    title: string | null;
    reminder: Flag;
    read: Flag;
    createdAt: number;
  };
  mailOutbox: {
    id: string;
    userId: string;
    subject: string;
    text: string;
    attempts: number;
    dueAt: number;
    createdAt: number;
  };
  auditLog: {
    id: string;
    action: AuditAction;
    actorId: string | null;
    aboutUserId: string | null;
    at: number;
  };
  /** `stops` is JSON. */
  busRoutes: { id: string; name: string; stops: string; status: BusRoute['status'] };
  /** Courses and trips. A trip has its route's name for a title, ends as it starts, and has no trainer or place. */
  offers: {
    id: string;
    kind: OfferKind;
    title: string;
    startsAt: number;
    endsAt: number;
    capacity: number;
    status: OfferStatus;
    trainer: string;
    place: string;
    routeId: string | null;
  };
  bookings: {
    id: string;
    offerId: string;
    userId: string;
    stop: string | null;
    status: Booking['status'];
    createdAt: number;
  };
  /** `questions` and `totals` are JSON. */
  surveys: {
    id: string;
    title: string;
    questions: string;
    opensAt: number;
    closesAt: number;
    status: Survey['status'];
    responses: number;
    totals: string;
  };
  /** `answers` is JSON. */
  surveyResponses: {
    id: string;
    surveyId: string;
    userId: string | null;
    answers: string;
    hasText: Flag;
    submittedAt: number;
  };
  vehicles: Omit<Vehicle, 'updatedAt'> & { updatedAt: number };
  tickets: Omit<Ticket, 'createdAt'> & { createdAt: number };
  deletionRequests: Omit<DeletionRequest, 'person' | 'createdAt'> & { createdAt: number };
}
