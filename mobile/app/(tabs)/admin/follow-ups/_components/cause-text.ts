import { TOP_SCORE } from '@workplace/domain/fatigue';
import type { FollowUp } from '@workplace/domain/follow-up';
import { t } from 'i18next';

export function causeText({ kind, score }: FollowUp): string {
  return t(`followUp.causes.${kind}`, { score: score ?? 0, top: TOP_SCORE });
}
