import { pageOf } from '@workplace/domain/fields';
import { sql, type SelectQueryBuilder } from 'kysely';
import { z } from 'zod';
import { pageQuery, readPage } from '../db/paging';
import type { Db } from '../db/store';
import { filter, type Api } from './api';
import { found } from './errors';

/** Records that admins work through by status. */
interface Queue<Schema, Table extends keyof Schema, Row, Item> {
  /** Such as "vehicles". */
  plural: string;
  select: SelectQueryBuilder<Schema, Table, Row>;
  /** `table.column` of the instant that it is sorted by. */
  by: string;
  /** The first is the one that needs work. */
  statuses: readonly [string, ...string[]];
  schema: z.ZodType<Item>;
  toItem(row: Row): Item;
}

const columnBeside = (by: string, name: string): ReturnType<typeof sql.ref> =>
  sql.ref(by.replace(/\..*/, `.${name}`));

/** Adds the list at `url`, and each item beneath it. Gives the function that reads one. */
export function queueRoutes<Schema, Table extends keyof Schema, Row extends { id: string }, Item>(
  api: Api,
  url: string,
  { plural, select, by, statuses, schema, toItem }: Queue<Schema, Table, Row, Item>,
): (db: Db, id: string) => Promise<Item> {
  const readItem = async (db: Db, id: string): Promise<Item> =>
    toItem(found(await db.first(select.where(columnBeside(by, 'id'), '=', id))) as Row);

  api.read(
    url,
    'admin',
    {
      summary: `All ${plural}, or those of one status. The ${statuses[0]} ones come earliest first; others latest first`,
      query: pageQuery.extend({ status: filter(z.enum(statuses)) }),
      answer: pageOf(schema),
    },
    ({ db }, { query: { status, cursor } }) => {
      const items = status ? select.where(columnBeside(by, 'status'), '=', status) : select;
      return readPage(
        db,
        items,
        { by, direction: status === statuses[0] ? 'asc' : 'desc', after: cursor },
        toItem,
      );
    },
  );

  api.read(`${url}/:id`, 'admin', { summary: `One of the ${plural}`, answer: schema }, ({ db }, { id }) =>
    readItem(db, id),
  );
  return readItem;
}
