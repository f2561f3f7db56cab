import {
  declarationOutcome,
  fromAnswerList,
  standingFiling,
  type Declaration,
  type DeclarationContent,
  type Filing,
} from '@workplace/domain/declaration';
import type { Page } from '@workplace/domain/fields';
import { personDenial, type PersonCause } from '@workplace/domain/gate';
import { siteDate } from '@workplace/domain/site-time';
import { useSettings, useUser } from '@/hooks/auth/use-account';
import { useToday } from '@/hooks/use-site-time';
import type { QueuedWrite } from '@/services/write-queue';
import { queuedDeclaration } from '@/utils/queued-content';
import { useOwnRecords } from './use-own-records';
import { useRead, type Read } from './use-read';

/** A declaration as the phone knows it, whether or not the server does yet. */
export interface OwnFiling extends Filing, DeclarationContent {
  key: string;
  date: string;
  sent: boolean;
}

function fromServer({ id, filingKey, date, outcome, submittedAt, answers }: Declaration): OwnFiling {
  return {
    key: filingKey ?? id,
    date,
    outcome,
    completedAt: Date.parse(submittedAt),
    ...fromAnswerList(answers),
    sent: true,
  };
}

function fromQueue({ key, completedAt, body }: QueuedWrite, timeZone: string): OwnFiling {
  const content = queuedDeclaration({ body });
  const date = siteDate(completedAt, timeZone);
  return { key, date, outcome: declarationOutcome(content.answers), completedAt, ...content, sent: false };
}

export interface Declarations {
  read: Read<unknown>;
  /** Oldest first. */
  filings: OwnFiling[];
  /** The one that stands today, or will once it is sent. */
  standing: OwnFiling | undefined;
}

export function useDeclarations(): Declarations {
  const read = useRead<Page<Declaration>>('/declarations');
  const { stored, queued } = useOwnRecords('declaration', read.data?.items);
  const { timeZone } = useSettings();
  const today = useToday();

  const waiting = queued.filter(({ refusal }) => !refusal);
  const filings = [...stored.map(fromServer), ...waiting.map((write) => fromQueue(write, timeZone))];
  return { read, filings, standing: standingFiling(filings.filter(({ date }) => date === today)) };
}

export type Readiness = PersonCause | 'ready' | 'unsent' | 'checking';

/** What the gate would say to this person now, by the gate's own rule. */
export function useReadiness({ read, standing }: Declarations): Readiness {
  const denial = personDenial(useUser(), standing?.outcome, useToday());
  if (denial === 'undeclared' && !read.data && !read.failure && !read.offline) return 'checking';
  return denial ?? (standing?.sent ? 'ready' : 'unsent');
}
