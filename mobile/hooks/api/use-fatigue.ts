import {
  ASSESSMENTS_A_DAY,
  fatigueLevel,
  fatigueScore,
  RESULTS_SHOWN,
  type FatigueResult,
} from '@workplace/domain/fatigue';
import type { Page } from '@workplace/domain/fields';
import type { Settings } from '@workplace/domain/settings';
import { iso, siteDate } from '@workplace/domain/site-time';
import { useSettings } from '@/hooks/auth/use-account';
import { useToday } from '@/hooks/use-site-time';
import type { Failure } from '@/services/http';
import type { QueuedWrite } from '@/services/write-queue';
import { queuedFatigueAnswers } from '@/utils/queued-content';
import { useOwnRecords } from './use-own-records';
import { useRead, type Read } from './use-read';

/** A result as the phone knows it, whether or not the server does yet. */
export interface OwnResult extends Omit<FatigueResult, 'userId' | 'filingKey'> {
  /** The same before and after it is sent, which `id` is not. */
  key: string;
  sent: boolean;
  refusal?: Failure;
}

const fromServer = (result: FatigueResult): OwnResult => ({
  ...result,
  key: result.filingKey ?? result.id,
  sent: true,
});

/** Scored on the phone, by the server's rule. */
function fromQueue({ key, body, completedAt, refusal }: QueuedWrite, settings: Settings): OwnResult {
  const answers = queuedFatigueAnswers({ body });
  const { fatigueModerateMin, fatigueHighMin, timeZone } = settings;
  const score = fatigueScore(answers);
  const graded = { answers, score, level: fatigueLevel(score, settings), fatigueModerateMin, fatigueHighMin };
  return {
    ...graded,
    id: key,
    key,
    date: siteDate(completedAt, timeZone),
    submittedAt: iso(completedAt),
    notice: null,
    sent: false,
    refusal,
  };
}

export interface Fatigue {
  read: Read<unknown>;
  /** The last 30, newest first. */
  results: OwnResult[];
  /** Those that the server would not take. */
  refused: OwnResult[];
  leftToday: number;
}

export function useFatigue(): Fatigue {
  const read = useRead<Page<FatigueResult>>('/fatigue');
  const { stored, queued } = useOwnRecords('fatigue', read.data?.items);
  const settings = useSettings();
  const today = useToday();
  const all = [...stored.map(fromServer), ...queued.map((write) => fromQueue(write, settings))]
    .reverse()
    .sort((a, b) => Date.parse(b.submittedAt) - Date.parse(a.submittedAt));
  const results = all.filter(({ refusal }) => !refusal).slice(0, RESULTS_SHOWN);
  const leftToday = Math.max(0, ASSESSMENTS_A_DAY - results.filter(({ date }) => date === today).length);
  return { read, results, refused: all.filter(({ refusal }) => refusal), leftToday };
}
