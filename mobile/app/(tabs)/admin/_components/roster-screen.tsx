import type { Offer, OfferKind, RosterEntry } from '@workplace/domain/booking';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { ConfirmButton } from '@/components/confirm-button';
import { Button } from '@/components/ui/button';
import { Callout, FailureCallout } from '@/components/ui/callout';
import { Card } from '@/components/ui/card';
import { FactRows, type Fact } from '@/components/ui/facts';
import { ListScreen } from '@/components/ui/list-screen';
import { SideBySide } from '@/components/ui/side-by-side';
import { SwitchRow } from '@/components/ui/switch-row';
import { Text } from '@/components/ui/text';
import { usePages, useRead } from '@/hooks/api/use-read';
import { useLiveWrite } from '@/hooks/api/use-write';
import { useGo, useRouteId } from '@/hooks/use-go';

const forms = { course: 'AdminCourseForm', trip: 'AdminTripForm' } as const;

function Attendance({ entry: { id, status } }: { entry: RosterEntry }): ReactElement {
  const { t } = useTranslation();
  const { run, failure } = useLiveWrite();
  return (
    <>
      <SwitchRow
        label={t('status.attended')}
        value={status === 'attended'}
        onChange={(on) =>
          run({ method: 'PATCH', url: `/admin/bookings/${id}`, data: { status: on ? 'attended' : 'booked' } })
        }
      />
      <FailureCallout failure={failure} />
    </>
  );
}

interface Props<Item> {
  kind: OfferKind;
  describe(offer: Item): { title: string; facts: Fact[] };
}

/** An admin's view of one course or trip, over the people booked on it. */
export function RosterScreen<Item extends Offer>({ kind, describe }: Props<Item>): ReactElement {
  const { t } = useTranslation();
  const go = useGo();
  const id = useRouteId();
  const url = `/admin/${kind}s/${id}`;
  const { data: offer } = useRead<Item>(url);
  const { run } = useLiveWrite();
  const described = offer && describe(offer);
  return (
    <ListScreen
      title={t(`seats.kinds.${kind}`)}
      caption={t(`catalogue.${kind}.people`)}
      read={usePages<RosterEntry>(`${url}/bookings`)}
      empty={{ icon: 'people-outline', title: t('catalogue.nobodyBooked') }}
      row={(entry) => ({
        icon: 'person-outline',
        title: entry.person.fullName,
        lines: [entry.person.employeeNo, entry.stop && t('buses.from', { stop: entry.stop })],
        children: kind === 'course' && <Attendance key={entry.id} entry={entry} />,
      })}
    >
      {described && (
        <Card>
          <Text role="heading" aria-level={2} variant="title">
            {described.title}
          </Text>
          <FactRows facts={described.facts} />
        </Card>
      )}
      {offer?.status === 'cancelled' && <Callout tone="neutral" title={t(`problems.${kind}_cancelled`)} />}
      {offer?.status === 'scheduled' && (
        <SideBySide>
          <Button icon="create-outline" label={t('admin.edit')} onPress={() => go.to(forms[kind], id)} />
          <ConfirmButton
            icon="close-circle-outline"
            words={t(`catalogue.${kind}.cancel`, { returnObjects: true })}
            onConfirm={() => run({ method: 'PATCH', url, data: { status: 'cancelled' } })}
          />
        </SideBySide>
      )}
    </ListScreen>
  );
}
