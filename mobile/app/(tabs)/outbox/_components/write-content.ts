import { declarationOutcome } from '@workplace/domain/declaration';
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

/** Discarding a waiting referral would be a way to override it. */
export function mayDiscard({ kind, body, refusal }: QueuedWrite): boolean {
  if (refusal || kind !== 'declaration') return true;
  return declarationOutcome(queuedDeclaration({ body }).answers) === 'cleared';
}
