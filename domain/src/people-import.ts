import { z } from 'zod';

export const PEOPLE_FILE_LIMIT = 20 * 2 ** 20;
export const MOST_ROWS = 100_000;
export const ERRORS_LISTED = 100;

const rowErrorSchema = z.object({
  /** As a spreadsheet numbers its rows. */
  row: z.number(),
  /** The column's header, as the file spells it. */
  column: z.string().optional(),
  code: z.string(),
  params: z.record(z.string(), z.union([z.string(), z.number()])).optional(),
  message: z.string(),
});
export type RowError = z.infer<typeof rowErrorSchema>;

/** With any error, nothing is imported and the three counts are 0. */
export const importReportSchema = z.object({
  created: z.number(),
  updated: z.number(),
  unchanged: z.number(),
  errors: z.array(rowErrorSchema),
  /** Counts those past the ones listed too. */
  errorCount: z.number(),
  ignoredColumns: z.array(z.string()),
});
export type ImportReport = z.infer<typeof importReportSchema>;
