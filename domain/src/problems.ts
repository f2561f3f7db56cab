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
