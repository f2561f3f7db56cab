import { ticketStatuses, type OwnedTicket } from '@workplace/domain/ticket';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { useGo } from '@/hooks/use-go';
import { useSiteFormat } from '@/hooks/use-site-time';
import { statusPill } from '@/utils/status-pill';
import { ReviewQueue } from '../_components/review-queue';

export default function TicketsScreen(): ReactElement {
  const { t } = useTranslation();
  const go = useGo();
  const { dayAndTime } = useSiteFormat();
  return (
    <ReviewQueue<OwnedTicket>
      title={t('admin.screens.Tickets')}
      url="/admin/tickets"
      statuses={ticketStatuses}
      row={({ id, subject, person, status, createdAt }) => ({
        icon: 'help-buoy-outline',
        title: subject,
        lines: [person.fullName, dayAndTime(createdAt)],
        pill: statusPill(status),
        onPress: () => go.to('TicketReview', id),
      })}
    />
  );
}
