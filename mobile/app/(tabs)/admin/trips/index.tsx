import { offerLists, type Trip } from '@workplace/domain/booking';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { tripRow } from '@/components/seats/offer-content';
import { useTripFilter } from '@/components/seats/trip-filter';
import { NEW } from '@/constants/routes';
import { useGo } from '@/hooks/use-go';
import { useSiteFormat } from '@/hooks/use-site-time';
import { ReviewQueue } from '../_components/review-queue';

export default function AdminTripsScreen(): ReactElement {
  const { t } = useTranslation();
  const go = useGo();
  const format = useSiteFormat();
  const { params, fields } = useTripFilter('/admin/routes', '');
  return (
    <ReviewQueue<Trip>
      title={t('admin.screens.AdminTrips')}
      url="/admin/trips"
      params={params}
      statuses={offerLists}
      add={{ label: t('catalogue.trip.titles.add'), onPress: () => go.to('AdminTripForm', NEW) }}
      row={(trip) => ({
        ...tripRow({ ...trip, booking: null }, format),
        onPress: () => go.to('AdminTrip', trip.id),
      })}
    >
      {fields}
    </ReviewQueue>
  );
}
