import type { z } from 'zod';

/**
 * Every refusal has a stable code and one English wording. The server sends both;
 * the app looks the code up in its own translations, which start from this table.
 */
export const problemMessages = {
  required: 'This is required',
  invalid: 'This is not a valid value',
  too_long: 'Use at most {{limit}} characters',
  too_many: 'Give at most {{limit}}',
  too_few: 'Give at least {{limit}}',
  too_high: 'Use {{limit}} or less',
  too_low: 'Use {{limit}} or more',
  not_whole_number: 'Enter a whole number',
  not_email: 'Enter an e-mail address, such as name@example.com',
  not_date: 'Enter a date as YYYY-MM-DD',
  not_instant: 'Enter a date and a time',
  not_phone: 'Enter a phone number, using digits, spaces, brackets, + and -',
  not_time_zone: 'Enter an IANA time zone, such as America/Santiago',
  control_character: 'This holds a character that cannot be stored',
  repeated: '"{{value}}" is given twice',
  malformed: 'The request could not be read',
  too_large: 'This is larger than the limit of {{limit}}',
  not_found: 'Not found',
  signed_out: 'Sign in to continue',
  forbidden: 'Your roles do not allow this',
  account_not_enabled: 'Account not enabled, contact support',
  wrong_code: 'That code is wrong or has expired. Check it, or ask for a new one.',
  too_many_requests: 'Too many tries. Wait a few minutes, then try again.',
  key_reused: 'This Idempotency-Key was already used for a different call',
  server_error: 'The server could not do that. Try again.',
  unavailable: 'The server is not ready. Try again shortly.',
  waited_too_long: 'This waited more than 7 days, so it can no longer be filed',
  answer_missing: 'Answer the question "{{question}}"',
  answer_unknown: 'There is no question "{{question}}"',
  answer_mistyped: 'The answer to "{{question}}" is of the wrong kind',
  already_referred: 'You were referred for this day. Contact site health.',
  token_or_number: 'Give either a token or an employee number',
  unknown_employee: 'Nobody has that employee number. Check it and try again.',
  unknown_checkpoint: 'That checkpoint is not one of this site’s. Pick another.',
  person_exists: 'Someone already has that e-mail address or employee number',
  daily_limit: 'That day’s 3 assessments are done. Feeling worse? Tell your supervisor.',
  action_required: 'Say what was done before closing this',
  already_closed: 'This has already been closed',
  thresholds_order: 'High must start above Moderate',
  ends_before_start: 'The end must be after the start',
  course_full: 'Course full',
  trip_full: 'Bus full',
  already_booked: 'You already have a seat on this',
  not_booked: 'You have no seat on this',
  course_started: 'This course has started, so booking is closed',
  trip_started: 'This bus has left',
  course_cut_off: 'Too late to cancel: cancelling closes 24 hours before the course starts',
  trip_cut_off: 'Too late to cancel: cancelling closes 1 hour before departure',
  course_cancelled: 'This course has been cancelled',
  trip_cancelled: 'This trip has been cancelled',
  route_cancelled: 'This route has been cancelled',
  booking_cancelled: 'This booking has been cancelled',
  trips_overlap: 'You have a seat on another bus that leaves within 30 minutes of this one',
  passengers_overlap: 'A passenger has a seat on another bus that leaves within 30 minutes of that time',
  unknown_stop: 'Pick one of this route’s stops',
  stop_in_use: 'Someone is booked from "{{stop}}", so that stop must stay',
  route_fixed: 'People are booked on this trip, so its route cannot change',
  seats_taken: 'The capacity cannot be less than the {{count}} already booked',
  repeat_range: 'Pick a day from the first trip’s on, for at most {{limit}} days in all',
  already_answered: 'Already answered',
  survey_not_open: 'This survey is not open',
  questions_frozen: 'Someone has answered this survey, so its questions can no longer change',
  plate_hyphen: 'A plate has only letters and digits. Remove the hyphen "-".',
  plate_character: 'A plate has only letters and digits. Remove "{{character}}" (U+{{number}}).',
  plate_length: 'A plate has 4 to 10 letters and digits',
  plate_taken: 'That plate is already registered',
  too_many_vehicles: 'You can register at most {{limit}} vehicles. Delete one first.',
  vehicle_changed: 'The owner edited this vehicle meanwhile. Check it again.',
  reason_required: 'Give a reason',
  reply_required: 'Write a reply',
  deletion_pending: 'You have already asked for deletion, and the request is pending',
  already_decided: 'This has already been decided',
  last_admin: 'The site must keep one active admin. Make someone else an admin first.',
  not_a_photo: 'Use a JPEG, PNG or WebP photo of at most {{limit}} megapixels',
  https_required: 'This site is served over HTTPS only',
  wrong_passkey: 'That passkey does not open this account. Sign in with a code instead.',
  passkey_not_added: 'The passkey could not be added. Try again.',
  too_many_passkeys: 'You can have at most {{limit}} passkeys. Remove one first.',
  not_utf8: 'This is not UTF-8 text. In the spreadsheet, save it as "CSV UTF-8".',
  no_header:
    'No header row was found. It needs "Employee number", and columns such as "Full name", "E-mail", "Company" and "Valid until", separated by commas, semicolons or tabs.',
  quote_unclosed: 'A quotation mark opens here and is not closed, or the row is over 64 KB',
  column_twice: 'This column means the same as "{{other}}". Remove or rename one of them.',
  columns_missing: '{{value}} is a new employee number, so the file also needs these columns: {{columns}}',
  cells_extra:
    'This row has more cells than the header. Put quotation marks around any text that holds the separator.',
  date_unreadable: '"{{value}}" is not a date. Write it as YYYY-MM-DD.',
  date_ambiguous:
    '"{{value}}" is ambiguous: the day or the month could come first. Write dates as YYYY-MM-DD.',
  year_short: '"{{value}}" is ambiguous: its year has two digits. Write dates as YYYY-MM-DD.',
  number_rounded:
    'The spreadsheet has rounded this to "{{value}}". Format the column as text, and enter it again.',
  role_unknown:
    '"{{value}}" is not a role. Use employee, guard or admin; if this column holds job titles, rename it.',
  also_in_row: '"{{value}}" is also in row {{row}}',
  email_taken:
    '{{value}} belongs to employee {{employeeNo}}. If that is the same person, check the number and its leading zeros.',
  people_changed: 'Someone edited these people meanwhile, so nothing was imported. Try again.',
} as const;

export type ProblemCode = keyof typeof problemMessages;
export type ProblemParams = Record<string, string | number>;

export interface Problem {
  code: ProblemCode;
  params?: ProblemParams;
  /** Dotted path of the input at fault, so that a form can show the cause beside it. */
  field?: string;
}

export function problemText({ code, params = {} }: Problem): string {
  return problemMessages[code].replace(/{{(\w+)}}/g, (_, name: string) => String(params[name]));
}

export function sizeText(bytes: number): string {
  return bytes >= 2 ** 20 ? `${bytes / 2 ** 20} MB` : `${bytes / 2 ** 10} KB`;
}

/** The options that make a zod check fail with one of our codes. */
export function failWith(
  code: ProblemCode,
  params?: ProblemParams,
): { message: string; params?: ProblemParams } {
  return { message: code, params };
}

function isProblemCode(text: string): text is ProblemCode {
  return Object.hasOwn(problemMessages, text);
}

function causeOf(issue: z.core.$ZodIssue): Problem {
  if (isProblemCode(issue.message)) {
    return { code: issue.message, params: issue.code === 'custom' ? issue.params : undefined };
  }
  if (issue.code === 'too_big') {
    const code = issue.origin === 'string' ? 'too_long' : issue.origin === 'array' ? 'too_many' : 'too_high';
    return { code, params: { limit: Number(issue.maximum) } };
  }
  if (issue.code === 'too_small') {
    const code = issue.origin === 'string' ? 'required' : issue.origin === 'array' ? 'too_few' : 'too_low';
    return { code, params: { limit: Number(issue.minimum) } };
  }
  return { code: 'invalid' };
}

export function problemOf(issue: z.core.$ZodIssue): Problem {
  return { ...causeOf(issue), field: issue.path.join('.') || undefined };
}

/** Parse options under which an absent value reads "required" rather than "invalid". */
export const parseOptions: z.core.ParseContext<z.core.$ZodIssue> = {
  error: (issue) => (issue.input === undefined ? 'required' : undefined),
};
