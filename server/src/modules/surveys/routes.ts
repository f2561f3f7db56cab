import { pageOf } from '@workplace/domain/fields';
import {
  ownSurveySchema,
  responseInput,
  surveyFields,
  surveyInput,
  surveyResponseSchema,
  surveyStatuses,
  talliedSurveySchema,
  writtenAnswerSchema,
} from '@workplace/domain/survey';
import { namePageQuery, pageQuery, readPage } from '../../db/paging';
import { query } from '../../db/query';
import type { Api } from '../../platform/api';
import { Refusal } from '../../platform/errors';
import { queueRoutes } from '../../platform/queue-routes';
import { changeSurvey, createSurvey } from './editing';
import { openSurveys, toOwnSurvey, toSurvey } from './queries';
import { respond, writtenAnswers } from './responses';

export function surveyRoutes(api: Api): void {
  api.read(
    '/surveys',
    'employee',
    { summary: 'Open surveys, soonest to close first', query: pageQuery, answer: pageOf(ownSurveySchema) },
    (call, { query: { cursor } }) =>
      readPage(
        call.db,
        openSurveys(call),
        { by: 'surveys.closesAt', direction: 'asc', after: cursor },
        toOwnSurvey,
      ),
  );

  api.read(
    '/surveys/:id',
    'employee',
    { summary: 'One open survey', answer: ownSurveySchema },
    async (call, { id }) => {
      const row = await call.db.first(openSurveys(call).where('id', '=', id));
      if (!row) throw new Refusal(404, 'survey_not_open');
      return toOwnSurvey(row);
    },
  );

  api.write(
    'POST',
    '/surveys/:id/responses',
    'employee',
    { summary: 'Answer a survey, once', body: responseInput, answer: surveyResponseSchema },
    (call, { id, body }) => respond(call, id, body.answers),
  );

  queueRoutes(api, '/admin/surveys', {
    plural: 'surveys',
    select: query.selectFrom('surveys').selectAll(),
    by: 'surveys.closesAt',
    statuses: surveyStatuses,
    schema: talliedSurveySchema,
    toItem: toSurvey,
  });

  api.read(
    '/admin/surveys/:id/texts',
    'admin',
    {
      summary: 'A survey’s text answers, without names',
      query: namePageQuery,
      answer: pageOf(writtenAnswerSchema),
    },
    ({ db }, { id, query: { cursor } }) => writtenAnswers(db, id, cursor),
  );

  api.write(
    'POST',
    '/admin/surveys',
    'admin',
    {
      summary: 'Add a survey; a draft unless it says otherwise',
      body: surveyInput,
      answer: talliedSurveySchema,
    },
    ({ db }, { body }) => createSurvey(db, body),
  );

  api.write(
    'PATCH',
    '/admin/surveys/:id',
    'admin',
    {
      summary: 'Edit, open or close a survey. Its questions freeze at the first response',
      body: surveyFields.partial(),
      answer: talliedSurveySchema,
    },
    ({ db }, { id, body }) => changeSurvey(db, id, body),
  );
}
