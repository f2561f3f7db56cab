import { t } from 'i18next';
import type { PillProps } from '@/components/ui/pill';
import type { Tone } from '@/constants/theme';

const statusTones = {
  allowed: 'good',
  denied: 'bad',
  cleared: 'good',
  referred: 'bad',
  unsent: 'caution',
  refused: 'bad',
  low: 'good',
  moderate: 'caution',
  high: 'bad',
  unread: 'info',
  open: 'info',
  acknowledged: 'caution',
  closed: 'neutral',
  booked: 'good',
  attended: 'good',
  cancelled: 'neutral',
  scheduled: 'info',
  past: 'neutral',
  active: 'good',
  draft: 'neutral',
  answered: 'good',
  pending: 'info',
  approved: 'good',
  rejected: 'bad',
  done: 'neutral',
  suspended: 'bad',
  disabled: 'neutral',
  lapsed: 'caution',
} as const satisfies Record<string, Tone>;

export type Status = keyof typeof statusTones;

/** One word and one colour for a status, wherever it shows. */
export function statusPill(status: Status): PillProps {
  return { label: t(`status.${status}`), tone: statusTones[status] };
}
