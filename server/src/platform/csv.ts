import { stringify } from 'csv-stringify/sync';
import { Readable } from 'node:stream';
import type { FileAnswer } from './api';

type Columns<Row> = Record<string, (row: Row) => string | number | null>;

/** Streams a spreadsheet. A cell that looks like a formula is written so that it stays text. */
export function csvFile<Row>(name: string, batches: AsyncIterable<Row[]>, columns: Columns<Row>): FileAnswer {
  const cells = Object.values(columns);
  const options = { escape_formulas: true, record_delimiter: 'windows', quoted_match: /[\r\n;]/ } as const;
  async function* text(): AsyncGenerator<string> {
    yield stringify([Object.keys(columns)], { ...options, bom: true });
    for await (const rows of batches)
      yield stringify(
        rows.map((row) => cells.map((cell) => cell(row))),
        options,
      );
  }
  return {
    type: 'text/csv; charset=utf-8',
    content: Readable.from(text(), { objectMode: false }),
    headers: { 'content-disposition': `attachment; filename="${name}.csv"` },
  };
}
