import type { Trip } from '@workplace/domain/booking';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { offerIcons, tripRow } from '@/components/seats/offer-content';
import { useTripFilter } from '@/components/seats/trip-filter';
import { RoundButton } from '@/components/ui/button';
import { ListScreen } from '@/components/ui/list-screen';
import { usePages } from '@/hooks/api/use-read';
import { useGo } from '@/hooks/use-go';
import { useSiteFormat, useToday } from '@/hooks/use-site-time';

export default function BusesScreen(): ReactElement {
  const { t } = useTranslation();
  const go = useGo();
  const format = useSiteFormat();
  const { params, fields } = useTripFilter('/routes', useToday());
  return (
    <ListScreen
      title={t('buses.title')}
      actions={<RoundButton icon="ticket-outline" label={t('seats.all')} onPress={() => go.to('Bookings')} />}
      read={usePages<Trip>('/trips', params)}
      row={(trip) => ({ ...tripRow(trip, format), onPress: () => go.to('Trip', trip.id) })}
      empty={{ icon: offerIcons.trip, title: t('buses.empty'), text: t('buses.emptyHint') }}
    >
      {fields}
    </ListScreen>
  );
}
