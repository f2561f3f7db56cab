import { MOST_ROWS } from '@workplace/domain/people-import';
import { CsvError, parse, type Info, type Options } from 'csv-parse';
import { Readable } from 'node:stream';
import { setImmediate as nextTurn } from 'node:timers/promises';
import { Refusal } from '../../platform/errors';
import { columnNamed, type Column } from './columns';
import { rowError, UnreadableFile } from './row-problem';

const SEPARATORS = [',', ';', '\t'];
const HEADER_WITHIN = 50;
// A spreadsheet may save every row that it has, empty or not.
const SHEET_ROWS = 2 ** 20;
const CHUNK = 8 * 1024;

export interface SheetRow {
  row: number;
  cells: string[];
}

/** How to go on reading after a row. */
interface Rest {
  endsAt: number;
  encoding: Options['encoding'];
}

export interface Sheet {
  header: SheetRow;
  /** The position of each column that the header names. */
  positions: Partial<Record<Column, number>>;
  rows: SheetRow[];
}

/** A chunk a turn, so that the gate's calls are served in between. */
async function* chunksOf(file: Buffer, onProgress?: (share: number) => void): AsyncGenerator<Buffer> {
  for (let start = 0; start < file.length; start += CHUNK) {
    yield file.subarray(start, start + CHUNK);
    onProgress?.(Math.min(1, (start + CHUNK) / file.length));
    await nextTurn();
  }
}

/** Spreadsheets keep leading zeros by ="00417" or '00417. */
function tidy(cell: string): string {
  return cell
    .replace(/[\s\u200b]+/g, ' ')
    .trim()
    .replace(/^="(.*)"$|^'(\d+)$/, '$1$2')
    .normalize();
}

/** The rows that hold anything. */
async function* rowsOf(
  chunks: AsyncIterable<Buffer>,
  options: Options,
  rowsBefore = 0,
): AsyncGenerator<SheetRow & Rest> {
  const parser = parse({
    ...options,
    bom: true,
    info: true,
    record_delimiter: ['\r\n', '\n', '\r'],
    relax_column_count: true,
    relax_quotes: true,
    skip_empty_lines: true,
    max_record_size: 64 * 1024,
  });
  const source = Readable.from(chunks);
  const rowAt = ({ records, empty_lines }: Info): number => rowsBefore + records + empty_lines;
  try {
    for await (const { record, info } of source.pipe(parser) as AsyncIterable<{
      record: string[];
      info: Info;
    }>) {
      if (info.records > SHEET_ROWS) throw tooManyRows();
      if (record.some((cell) => /[\uFFFD\0]/.test(cell)))
        throw new UnreadableFile(rowError(rowAt(info), { code: 'not_utf8' }));
      const cells = record.map(tidy);
      if (cells.some(Boolean))
        yield { row: rowAt(info), cells, endsAt: info.bytes, encoding: parser.options.encoding };
    }
  } catch (error) {
    throw error instanceof CsvError
      ? new UnreadableFile(rowError(rowAt(parser.info) + 1, { code: 'quote_unclosed' }))
      : error;
  } finally {
    source.destroy();
  }
}

function tooManyRows(): Refusal {
  return new Refusal(413, 'too_large', { params: { limit: `${MOST_ROWS.toLocaleString('en')} rows` } });
}

/** The header is the first row that names the employee number and one more column, under whichever separator does that. */
async function findHeader(file: Buffer): Promise<{ delimiter: string; header: SheetRow & Rest }> {
  let unreadable: unknown;
  for (const delimiter of SEPARATORS) {
    try {
      for await (const header of rowsOf(chunksOf(file), { delimiter, to: HEADER_WITHIN })) {
        const named = header.cells.map(columnNamed).filter(Boolean);
        if (named.includes('employeeNo') && named.length > 1) return { delimiter, header };
      }
    } catch (error) {
      unreadable ??= error;
    }
  }
  throw unreadable ?? new UnreadableFile(rowError(1, { code: 'no_header' }));
}

function positionsIn({ row, cells }: SheetRow): Sheet['positions'] {
  const positions: Sheet['positions'] = {};
  for (const [position, header] of cells.entries()) {
    const column = columnNamed(header);
    if (!column) continue;
    const earlier = positions[column];
    if (earlier !== undefined)
      throw new UnreadableFile(
        rowError(row, { code: 'column_twice', params: { other: cells[earlier] ?? '' } }, header),
      );
    positions[column] = position;
  }
  return positions;
}

export async function readSheet(file: Buffer, onProgress?: (share: number) => void): Promise<Sheet> {
  const { delimiter, header } = await findHeader(file);
  const positions = positionsIn(header);
  const rows: SheetRow[] = [];
  // The parser is slow on rows that differ in length from its first, so it must not start at a title.
  const below = chunksOf(file.subarray(header.endsAt), onProgress);
  for await (const found of rowsOf(below, { delimiter, encoding: header.encoding }, header.row)) {
    // A report may repeat its header on each page.
    if (found.cells.every((cell, position) => cell === header.cells[position])) continue;
    if (rows.push(found) > MOST_ROWS) throw tooManyRows();
  }
  return { header, positions, rows };
}
