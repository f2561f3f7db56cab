import type { Trip } from '@workplace/domain/booking';
import type { ReactElement } from 'react';
import { tripFacts } from '@/components/seats/offer-content';
import { useSiteFormat } from '@/hooks/use-site-time';
import { RosterScreen } from '../_components/roster-screen';

export default function PassengersScreen(): ReactElement {
  const format = useSiteFormat();
  return (
    <RosterScreen<Trip>
      kind="trip"
      describe={(trip) => ({ title: trip.routeName, facts: tripFacts(trip, format) })}
    />
  );
}
