import { followUpStatuses, type FollowUp } from '@workplace/domain/follow-up';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { useGo } from '@/hooks/use-go';
import { useSiteFormat } from '@/hooks/use-site-time';
import { statusPill } from '@/utils/status-pill';
import { ReviewQueue } from '../_components/review-queue';
import { causeText } from './_components/cause-text';
import { useWaited } from './_components/use-waited';

export default function FollowUpsScreen(): ReactElement {
  const { t } = useTranslation();
  const go = useGo();
  const waited = useWaited();
  const { dayAndTime } = useSiteFormat();
  return (
    <ReviewQueue<FollowUp>
      title={t('admin.screens.FollowUps')}
      url="/admin/follow-ups"
      statuses={followUpStatuses}
      row={(item) => ({
        icon: item.kind === 'fatigue_high' ? 'moon-outline' : 'medkit-outline',
        title: item.person.fullName,
        lines: [
          causeText(item),
          item.mayBeOnSite && item.status !== 'closed' && t('followUp.onSite'),
          dayAndTime(item.submittedAt),
          item.acknowledgedBy && t('followUp.takenUpBy', { name: item.acknowledgedBy }),
        ],
        pill:
          item.status === 'open'
            ? { tone: 'bad', icon: 'time', label: waited(item.openedAt) }
            : statusPill(item.status),
        onPress: () => go.to('FollowUp', item.id),
      })}
    />
  );
}
