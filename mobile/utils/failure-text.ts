import { t } from 'i18next';
import type { Failure } from '@/services/http';

/** A code that this release does not know falls back on the server's own wording. */
export function failureText({ code, params, message }: Omit<Failure, 'status'>): string {
  return t(`problems.${code}`, { replace: params, defaultValue: message ?? t('problems.server_error') });
}
