import type { AccessEvent } from '@workplace/domain/gate';
import { t } from 'i18next';
import { statusPill } from '@/utils/status-pill';
import type { RowProps } from './ui/list-row';

export function accessRow({
  person,
  direction,
  checkpoint,
  result,
  reason,
  manual,
  confirmed,
}: AccessEvent): RowProps {
  const how = [
    t(`gate.directions.${direction}`),
    checkpoint,
    manual && t('gate.manualMark'),
    !confirmed && t('gate.unconfirmed'),
  ];
  return {
    icon: direction === 'entry' ? 'log-in-outline' : 'log-out-outline',
    title: person?.fullName ?? t('gate.unknownCode'),
    lines: [how.filter(Boolean).join(' · '), reason && t(`gate.reasons.${reason}`)],
    pill: statusPill(result),
  };
}
