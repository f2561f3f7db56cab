import { deletionStatuses, type DeletionRequest } from '@workplace/domain/deletion';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { useGo } from '@/hooks/use-go';
import { useSiteFormat } from '@/hooks/use-site-time';
import { statusPill } from '@/utils/status-pill';
import { ReviewQueue } from '../_components/review-queue';

export default function DeletionRequestsScreen(): ReactElement {
  const { t } = useTranslation();
  const go = useGo();
  const { dayAndTime } = useSiteFormat();
  return (
    <ReviewQueue<DeletionRequest>
      title={t('admin.screens.DeletionRequests')}
      url="/admin/deletion-requests"
      statuses={deletionStatuses}
      row={({ id, person, status, reason, createdAt }) => ({
        icon: 'trash-outline',
        title: person?.fullName ?? t('review.erased'),
        lines: [person?.employeeNo, dayAndTime(createdAt), reason && t('common.reason', { reason })],
        pill: statusPill(status),
        onPress: status === 'pending' ? () => go.to('DeletionReview', id) : undefined,
      })}
    />
  );
}
