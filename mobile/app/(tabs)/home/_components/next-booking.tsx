import type { Booking } from '@workplace/domain/booking';
import type { Page } from '@workplace/domain/fields';
import { MINUTE } from '@workplace/domain/site-time';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { bookingRow } from '@/components/seats/offer-content';
import { Button } from '@/components/ui/button';
import { Card } from '@/components/ui/card';
import { ListRow } from '@/components/ui/list-row';
import { Text } from '@/components/ui/text';
import { useRead } from '@/hooks/api/use-read';
import { useGo } from '@/hooks/use-go';
import { useClock, useSiteFormat } from '@/hooks/use-site-time';

export function NextBooking(): ReactElement | null {
  const { t } = useTranslation();
  const go = useGo();
  const format = useSiteFormat();
  const bookings = useRead<Page<Booking>>('/bookings').data?.items;
  // The list may be yesterday's, from the cache.
  const started = useClock(
    (now) => bookings?.filter(({ startsAt }) => Date.parse(startsAt) <= now).length ?? 0,
    MINUTE,
  );
  if (!bookings) return null;
  const [next, another] = bookings.slice(started);
  return (
    <Card caption={t('seats.next')}>
      {next ? (
        <ListRow bare {...bookingRow(next, format, go)} />
      ) : (
        <Text variant="detail" color="text-muted">
          {t('seats.none')}
        </Text>
      )}
      {another && <Button kind="quiet" label={t('seats.all')} onPress={() => go.to('Bookings')} />}
    </Card>
  );
}
