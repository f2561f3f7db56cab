import { fromAnswerList, type Answer, type DeclarationContent } from '@workplace/domain/declaration';
import type { WriteRequest } from '@/services/write-queue';

export function queuedDeclaration({ body }: Pick<WriteRequest, 'body'>): DeclarationContent {
  return fromAnswerList((body as { answers: Answer[] }).answers);
}

export function queuedFatigueAnswers({ body }: Pick<WriteRequest, 'body'>): number[] {
  return (body as { answers: number[] }).answers;
}
