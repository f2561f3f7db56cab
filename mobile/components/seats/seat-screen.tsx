import type { Booking, Offer, OfferKind } from '@workplace/domain/booking';
import { useRef, useState, type ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import type { ScrollView } from 'react-native';
import { Button } from '@/components/ui/button';
import { Callout, FailureCallout } from '@/components/ui/callout';
import { Card } from '@/components/ui/card';
import { Choices } from '@/components/ui/choices';
import { FactRows, Receipt, type Fact } from '@/components/ui/facts';
import { Labelled } from '@/components/ui/labelled';
import { Loaded } from '@/components/ui/read-state';
import { ResultDisc } from '@/components/ui/result-disc';
import { Screen } from '@/components/ui/screen';
import { Text } from '@/components/ui/text';
import { useListedRecord } from '@/hooks/api/use-listed-record';
import { useLiveWrite } from '@/hooks/api/use-write';
import { useGo, useRouteId } from '@/hooks/use-go';
import { useSiteFormat } from '@/hooks/use-site-time';
import { hasSeat } from './offer-content';

interface Description {
  title: string;
  facts: Fact[];
  /** Where a seat is booked from a stop. */
  stops?: string[];
}

function Confirmation({ booking: { kind, title, startsAt, stop } }: { booking: Booking }): ReactElement {
  const { t } = useTranslation();
  const { dayAndTime } = useSiteFormat();
  const go = useGo();
  const facts: Fact[] = [[t('seats.when'), dayAndTime(startsAt)]];
  if (stop) facts.push([t('buses.stop'), stop]);
  return (
    <>
      <ResultDisc tone="good" icon="checkmark" title={t('seats.booked')} text={title} />
      <Card>
        <Receipt facts={facts} />
        <Text variant="detail" color="text-muted">
          {t(`seats.cutOff.${kind}`)}
        </Text>
      </Card>
      <Button label={t('common.done')} onPress={go.back} />
    </>
  );
}

interface SeatProps extends Description {
  kind: OfferKind;
  offer: Offer;
  offline: boolean;
  onBooked(): void;
}

/** Book and Cancel always ask the server, which alone knows the seats and the time, and explains a refusal. */
function Seat({ kind, offer, offline, onBooked, title, facts, stops }: SeatProps): ReactElement {
  const { t } = useTranslation();
  const { run, busy, failure } = useLiveWrite<Booking>();
  const [stop, setStop] = useState(stops?.length === 1 ? stops[0] : undefined);
  const [result, setResult] = useState<Booking>();
  const held = hasSeat(offer) && result?.status !== 'cancelled';
  const ownStop = offer.booking?.stop;

  async function change(method: 'POST' | 'DELETE'): Promise<void> {
    const reply = await run({ method, url: `/${kind}s/${offer.id}/book`, data: { stop } });
    if (reply) setResult(reply.data);
    if (reply?.data?.status === 'booked') onBooked();
  }

  if (result?.status === 'booked' && offer.status === 'scheduled') return <Confirmation booking={result} />;
  const stopMissing = failure?.field === 'stop';
  return (
    <>
      <Card>
        <Text role="heading" aria-level={2} variant="title">
          {title}
        </Text>
        <FactRows facts={held && ownStop ? [...facts, [t('buses.yourStop'), ownStop]] : facts} />
      </Card>
      {offer.status === 'cancelled' ? (
        <Callout tone="neutral" title={t(`problems.${kind}_cancelled`)} />
      ) : (
        <>
          {held && <Callout tone="good" title={t('seats.youHaveOne')} text={t(`seats.cutOff.${kind}`)} />}
          {result?.status === 'cancelled' && <Callout tone="neutral" title={t('seats.cancelled')} />}
          {stops && !held && (
            <Card>
              <Labelled
                required
                label={t('buses.stop')}
                error={stopMissing && !stop ? t('problems.unknown_stop') : undefined}
              >
                <Choices
                  label={t('buses.stop')}
                  options={stops.map((value) => ({ value, label: value }))}
                  value={stop}
                  onChange={setStop}
                />
              </Labelled>
            </Card>
          )}
          {offline && !failure && (
            <Callout
              tone="caution"
              icon="cloud-offline"
              title={t('problems.needs_connection')}
              text={t('seats.liveOnly')}
            />
          )}
          <FailureCallout failure={stopMissing && failure.code === 'required' ? undefined : failure} />
          <Button
            kind={held ? 'secondary' : 'primary'}
            label={t(held ? 'seats.cancel' : 'seats.book')}
            busy={busy}
            onPress={() => change(held ? 'DELETE' : 'POST')}
          />
        </>
      )}
    </>
  );
}

/** A worker's view of one course or trip. */
export function SeatScreen<Item extends Offer>({
  kind,
  describe,
}: {
  kind: OfferKind;
  describe(offer: Item): Description;
}): ReactElement {
  const { t } = useTranslation();
  const read = useListedRecord<Item>(`/${kind}s`, useRouteId());
  const scroll = useRef<ScrollView>(null);
  return (
    <Screen title={t(`seats.kinds.${kind}`)} read={read} scrollRef={scroll}>
      <Loaded read={read}>
        {(offer) => (
          <Seat
            key={offer.id}
            kind={kind}
            offer={offer}
            offline={read.offline}
            onBooked={() => scroll.current?.scrollTo({ y: 0, animated: false })}
            {...describe(offer)}
          />
        )}
      </Loaded>
    </Screen>
  );
}
