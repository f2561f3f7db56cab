import { declarationOutcome } from '@workplace/domain/declaration';
import { fatigueLevel, fatigueScore, type FatigueThresholds } from '@workplace/domain/fatigue';
import { declarationFacts } from '@/components/declaration-facts';
import { answerFacts } from '@/components/fatigue/levels';
import type { Fact } from '@/components/ui/facts';
import type { QueuedWrite } from '@/services/write-queue';
import { queuedDeclaration, queuedFatigueAnswers } from '@/utils/queued-content';

/** What the person entered, so that nothing refused is lost to them. */
export function writeFacts({ kind, body, entered = [] }: QueuedWrite): Fact[] {
  switch (kind) {
    case 'declaration':
      return declarationFacts(queuedDeclaration({ body }));
    case 'fatigue':
      return answerFacts(queuedFatigueAnswers({ body }));
    default:
      return entered;
  }
}

/** Discarding a waiting referral would override it, and discarding a waiting High would lose its notice. */
export function mayDiscard({ kind, body, refusal }: QueuedWrite, limits: FatigueThresholds): boolean {
  if (refusal) return true;
  if (kind === 'fatigue')
    return fatigueLevel(fatigueScore(queuedFatigueAnswers({ body })), limits) !== 'high';
  return kind !== 'declaration' || declarationOutcome(queuedDeclaration({ body }).answers) === 'cleared';
}
