import type { Trip } from '@workplace/domain/booking';
import type { ReactElement } from 'react';
import { tripFacts } from '@/components/seats/offer-content';
import { SeatScreen } from '@/components/seats/seat-screen';
import { useSiteFormat } from '@/hooks/use-site-time';

export default function TripScreen(): ReactElement {
  const format = useSiteFormat();
  return (
    <SeatScreen<Trip>
      kind="trip"
      describe={(trip) => ({ title: trip.routeName, facts: tripFacts(trip, format), stops: trip.stops })}
    />
  );
}
