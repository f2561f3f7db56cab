import { t } from 'i18next';
import type { PillProps } from '@/components/ui/pill';
import type { Tone } from '@/constants/theme';

const statusTones = {
  allowed: 'good',
  denied: 'bad',
  cleared: 'good',
  referred: 'bad',
  unsent: 'caution',
} as const satisfies Record<string, Tone>;

export type Status = keyof typeof statusTones;

/** One word and one colour for a status, wherever it shows. */
export function statusPill(status: Status): PillProps {
  return { label: t(`status.${status}`), tone: statusTones[status] };
}
