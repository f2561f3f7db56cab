import type { Booking } from '@workplace/domain/booking';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { bookingRow } from '@/components/seats/offer-content';
import { ListScreen } from '@/components/ui/list-screen';
import { usePages } from '@/hooks/api/use-read';
import { useGo } from '@/hooks/use-go';
import { useSiteFormat } from '@/hooks/use-site-time';

export default function BookingsScreen(): ReactElement {
  const { t } = useTranslation();
  const go = useGo();
  const format = useSiteFormat();
  return (
    <ListScreen
      title={t('seats.all')}
      read={usePages<Booking>('/bookings')}
      row={(booking) => bookingRow(booking, format, go)}
      empty={{ icon: 'calendar-outline', title: t('seats.none'), text: t('seats.noneHint') }}
    />
  );
}
