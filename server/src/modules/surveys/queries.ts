import { iso } from '@workplace/domain/site-time';
import type { OwnSurvey, Question, TalliedSurvey } from '@workplace/domain/survey';
import type { SelectQueryBuilder } from 'kysely';
import { query } from '../../db/query';
import type { Tables } from '../../db/schema';
import type { Caller } from '../../platform/call';

type Row = Tables['surveys'];
type OwnRow = Row & { responseId: string | null };

export function toSurvey(row: Row): TalliedSurvey {
  return {
    ...row,
    questions: JSON.parse(row.questions) as Question[],
    totals: JSON.parse(row.totals) as number[][],
    opensAt: iso(row.opensAt),
    closesAt: iso(row.closesAt),
  };
}

export function toOwnSurvey(row: OwnRow): OwnSurvey {
  return { ...toSurvey(row), answered: row.responseId !== null };
}

/** A survey is open when its status is, and now is within its dates. */
export function openSurveys({ user, now }: Caller): SelectQueryBuilder<Tables, 'surveys', OwnRow> {
  return query
    .selectFrom('surveys')
    .selectAll()
    .select((eb) =>
      eb
        .selectFrom('surveyResponses')
        .select('surveyResponses.id')
        .whereRef('surveyId', '=', 'surveys.id')
        .where('userId', '=', user.id)
        .as('responseId'),
    )
    .where('status', '=', 'open')
    .where('opensAt', '<=', now)
    .where('closesAt', '>', now);
}
