import { activityItemSchema, activityTypes, type ActivityItem } from '@workplace/domain/activity';
import { monthInput, pageOf } from '@workplace/domain/fields';
import { reasonByCause } from '@workplace/domain/gate';
import { iso, monthSpan } from '@workplace/domain/site-time';
import { z } from 'zod';
import { pageQuery, toPage } from '../../db/paging';
import { filter, type Api } from '../../platform/api';
import { activityOfAllTypes, activityOfType, type ActivityRow } from './queries';

const ALL_TIME = { from: 0, until: Number.MAX_SAFE_INTEGER };

function toItem({ id, at, type, result, title, direction, cause }: ActivityRow): ActivityItem {
  return { id, at: iso(at), type, result, title, direction, reason: cause && reasonByCause[cause] };
}

export function activityRoutes(api: Api): void {
  api.read(
    '/activity',
    'employee',
    {
      summary: 'One’s own records, newest first',
      query: pageQuery.extend({ type: filter(z.enum(activityTypes)), month: filter(monthInput) }),
      answer: pageOf(activityItemSchema),
    },
    async ({ db, user, settings }, { query: { cursor, type, month } }) => {
      const { from, until } = month ? monthSpan(month, settings.timeZone) : ALL_TIME;
      const [beforeAt, beforeId] = cursor && cursor[0] < until ? cursor : [until, ''];
      const statement = type ? activityOfType[type] : activityOfAllTypes;
      const rows = await db.all(statement({ userId: user.id, from, beforeAt, beforeId }));
      return toPage(rows, (row) => row.at, toItem);
    },
  );
}
