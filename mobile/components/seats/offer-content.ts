import type { Booking, Course, Offer, Trip } from '@workplace/domain/booking';
import { t } from 'i18next';
import type { Fact } from '@/components/ui/facts';
import type { RowProps } from '@/components/ui/list-row';
import type { PillProps } from '@/components/ui/pill';
import type { Go } from '@/hooks/use-go';
import type { SiteFormat } from '@/hooks/use-site-time';
import { statusPill } from '@/utils/status-pill';

export const offerIcons = { course: 'school-outline', trip: 'bus-outline' } as const;

export function hasSeat({ booking }: Offer): boolean {
  return booking !== null && booking.status !== 'cancelled';
}

function seatPill(offer: Offer): PillProps {
  if (offer.status === 'cancelled') return statusPill('cancelled');
  if (offer.booking && hasSeat(offer)) return statusPill(offer.booking.status);
  return { label: t('seats.left', { count: offer.seatsLeft }), tone: offer.seatsLeft ? 'info' : 'neutral' };
}

function seatFact({ seatsLeft, capacity }: Offer): Fact {
  return [t('seats.seatsLeft'), t('seats.ofCapacity', { seatsLeft, capacity })];
}

export function courseRow(course: Course, { dayAndTime }: SiteFormat): RowProps {
  return {
    icon: offerIcons.course,
    title: course.title,
    lines: [dayAndTime(course.startsAt), course.place],
    pill: seatPill(course),
  };
}

export function courseFacts(course: Course, { dayAndTime }: SiteFormat): Fact[] {
  return [
    [t('courses.starts'), dayAndTime(course.startsAt)],
    [t('courses.ends'), dayAndTime(course.endsAt)],
    [t('courses.trainer'), course.trainer],
    [t('courses.place'), course.place],
    seatFact(course),
  ];
}

export function tripRow(trip: Trip, { dayAndTime }: SiteFormat): RowProps {
  return {
    icon: offerIcons.trip,
    title: dayAndTime(trip.departsAt),
    lines: [trip.routeName, trip.stops.join(' · ')],
    pill: seatPill(trip),
  };
}

export function tripFacts(trip: Trip, { dayAndTime }: SiteFormat): Fact[] {
  return [[t('buses.departs'), dayAndTime(trip.departsAt)], seatFact(trip)];
}

export function bookingRow(booking: Booking, { dayAndTime }: SiteFormat, go: Go): RowProps {
  const { kind, title, startsAt, stop, courseId, tripId = '' } = booking;
  return {
    icon: offerIcons[kind],
    title,
    lines: [dayAndTime(startsAt), stop && t('buses.from', { stop })],
    onPress: () => (courseId ? go.to('Course', courseId) : go.to('Trip', tripId)),
  };
}
