import { pageOf } from '@workplace/domain/fields';
import { accessEventSchema, confirmInput, scanInput } from '@workplace/domain/gate';
import { DAY } from '@workplace/domain/site-time';
import { pageQuery, readPage } from '../../db/paging';
import type { Api } from '../../platform/api';
import { eventsWithPeople } from './queries';
import { toAccessEvent } from './rows';
import { confirmScan, scan } from './service';

export function gateRoutes(api: Api): void {
  api.read(
    '/scans',
    'guard',
    {
      summary: 'One’s own scans of the last 24 hours, newest first',
      query: pageQuery,
      answer: pageOf(accessEventSchema),
    },
    ({ db, user, now }, { query }) => {
      const own = eventsWithPeople.where('guardId', '=', user.id).where('at', '>', now - DAY);
      return readPage(
        db,
        own,
        { by: 'accessEvents.at', direction: 'desc', after: query.cursor },
        toAccessEvent,
      );
    },
  );

  api.write(
    'POST',
    '/scan',
    'guard',
    {
      summary: 'Decide and record a scan; 200 for either verdict',
      body: scanInput,
      answer: accessEventSchema,
      optimistic: true,
    },
    (call, { body }) => scan(api.services.site, call, body),
  );

  api.write(
    'POST',
    '/scan/:id/confirm',
    'guard',
    {
      summary: 'Confirm or correct the direction of one’s own scan',
      body: confirmInput,
      answer: accessEventSchema,
    },
    (call, { id, body }) => confirmScan(call, id, body.direction),
  );
}
