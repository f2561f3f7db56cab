import type { ActivityType } from '@workplace/domain/activity';
import { PAGE_SIZE } from '@workplace/domain/fields';
import type { DenialCause, Direction } from '@workplace/domain/gate';
import { sql, type RawBuilder } from 'kysely';
import { prepared, query, type Statement } from '../../db/query';

export interface ActivityRow {
  id: string;
  at: number;
  type: ActivityType;
  result: string | null;
  title: string | null;
  direction: Direction | null;
  cause: DenialCause | null;
}

export interface Window {
  userId: string;
  from: number;
  beforeAt: number;
  beforeId: string;
}

/** Where a kind of record lives: its table (as `r`) and the SQL for each column it has. */
interface Source {
  type: ActivityType;
  from: string;
  at: string;
  result?: string;
  title?: string;
  direction?: string;
  cause?: string;
}

const sources: Source[] = [
  {
    type: 'access',
    from: '"accessEvents" r',
    at: 'r.at',
    result: 'r.result',
    title: 'r.checkpoint',
    direction: 'r.direction',
    cause: 'r.cause',
  },
  { type: 'declaration', from: 'declarations r', at: 'r."completedAt"', result: 'r.outcome' },
  { type: 'fatigue', from: '"fatigueResults" r', at: 'r."completedAt"', result: 'r.level' },
  {
    type: 'booking',
    from: 'bookings r',
    at: 'r."createdAt"',
    result: 'r.status',
    title: '(select title from offers where offers.id = r."offerId")',
  },
  {
    type: 'survey',
    from: '"surveyResponses" r',
    at: 'r."submittedAt"',
    title: '(select title from surveys where surveys.id = r."surveyId")',
  },
];

function select(source: Source, window: Window): RawBuilder<ActivityRow> {
  const at = sql.raw(source.at);
  const columns = (['result', 'title', 'direction', 'cause'] as const).map((name) =>
    sql.raw(`${source[name] ?? 'cast(null as text)'} as ${name}`),
  );
  return sql`select r.id as id, ${at} as at, ${sql.lit(source.type)} as type, ${sql.join(columns)}
    from ${sql.raw(source.from)}
    where r."userId" = ${window.userId} and ${at} >= ${window.from}
      and (${at}, r.id) < (${window.beforeAt}, ${window.beforeId})`;
}

/** Each branch is read in index order, so both databases merge them and stop at the end of the page. */
function merged(chosen: Source[]): (window: Window) => Statement<ActivityRow> {
  return prepared((window: Window) => {
    const branches = sql.join(
      chosen.map((source) => select(source, window)),
      sql` union all `,
    );
    const page = sql<ActivityRow>`${branches} order by at desc, id desc limit ${sql.lit(PAGE_SIZE + 1)}`;
    return { compile: () => page.compile(query) };
  });
}

export const activityOfAllTypes = merged(sources);
export const activityOfType = Object.fromEntries(
  sources.map((source) => [source.type, merged([source])]),
) as Record<ActivityType, typeof activityOfAllTypes>;
