import { z } from 'zod';
import { failWith } from './problems';

// PostgreSQL cannot store NUL, and the others have no place in typed text.
const CONTROL = /[\u0000-\u0008\u000b\u000c\u000e-\u001f]/;

export function optionalText(limit: number): z.ZodString {
  return z
    .string()
    .trim()
    .max(limit)
    .refine((text) => !CONTROL.test(text), failWith('control_character'));
}

export function requiredText(limit: number): z.ZodString {
  return optionalText(limit).min(1);
}

export function wholeNumber(least: number, most: number): z.ZodNumber {
  return z.int(failWith('not_whole_number')).min(least).max(most);
}

export function distinct(values: string[], context: z.RefinementCtx): void {
  const value = values.find((each, index) => values.indexOf(each) !== index);
  if (value !== undefined) context.addIssue({ code: 'custom', ...failWith('repeated', { value }) });
}

export const idInput = requiredText(64);
export const emailInput = z
  .string()
  .trim()
  .toLowerCase()
  .max(254)
  .pipe(z.email(failWith('not_email')));
export const dateInput = z.iso.date(failWith('not_date')).regex(/^(19|[2-9]\d)/, failWith('not_date'));
export const instantInput = z.iso
  .datetime({ offset: true, ...failWith('not_instant') })
  .regex(/^(19|[2-8]\d)/, failWith('not_instant'));
export const monthInput = z.string().regex(/^(19|[2-9]\d)\d\d-(0[1-9]|1[0-2])$/);
export const phoneInput = optionalText(30).regex(/^(\+?[\d ()-]*\d[\d ()-]*)?$/, failWith('not_phone'));

// What the server sends is described, not checked again.
export const instant = z.string().meta({ format: 'date-time' });
export const date = z.string().meta({ format: 'date' });

export const REASON_LIMIT = 500;
export const PAGE_SIZE = 30;

export interface Page<Item> {
  items: Item[];
  nextCursor: string | null;
}

export function pageOf<Item>(item: z.ZodType<Item>): z.ZodType<Page<Item>> {
  return z.object({ items: z.array(item), nextCursor: z.string().nullable() });
}
