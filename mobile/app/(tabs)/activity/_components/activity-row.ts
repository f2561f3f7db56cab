import type { ActivityItem, ActivityType } from '@workplace/domain/activity';
import { t } from 'i18next';
import type { IconName } from '@/components/ui/icon';
import type { RowProps } from '@/components/ui/list-row';
import { statusPill, type Status } from '@/utils/status-pill';

const icons: Record<ActivityType, IconName> = {
  access: 'log-in-outline',
  booking: 'calendar-outline',
  declaration: 'shield-checkmark-outline',
  survey: 'chatbubbles-outline',
  fatigue: 'moon-outline',
};

export function activityRow({ type, result, title, direction, reason }: ActivityItem): RowProps {
  return {
    icon: direction === 'exit' ? 'log-out-outline' : icons[type],
    title: direction ? t(`gate.directions.${direction}`) : t(`activity.types.${type}`),
    lines: [title, reason && t(`gate.reasons.${reason}`)],
    pill: result ? statusPill(result as Status) : undefined,
  };
}
