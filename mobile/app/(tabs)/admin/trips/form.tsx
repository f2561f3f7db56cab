import { tripInput, type Trip } from '@workplace/domain/booking';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { FormSelect } from '@/components/form/choice-fields';
import { FormDate, FormInstant } from '@/components/form/date-fields';
import { FormNumber } from '@/components/form/fields';
import { useRouteOptions } from '@/components/seats/trip-filter';
import { Callout } from '@/components/ui/callout';
import { Card } from '@/components/ui/card';
import { RecordEditor } from '../_components/record-editor';

export default function TripFormScreen(): ReactElement {
  const { t } = useTranslation();
  const routes = useRouteOptions('/admin/routes');
  return (
    <RecordEditor<Trip>
      url="/admin/trips"
      titles={t('catalogue.trip.titles', { returnObjects: true })}
      schema={tripInput}
      blank={{ routeId: '', departsAt: '' }}
      fields={(trip) => (
        <Card>
          <FormSelect
            name="routeId"
            label={t('buses.route')}
            hint={routes.length ? undefined : t('catalogue.trip.noRoutes')}
            options={routes}
          />
          <FormInstant name="departsAt" label={t('catalogue.trip.departure')} />
          <FormNumber name="capacity" label={t('catalogue.capacity')} />
          {trip ? (
            <Callout tone="info" title={t('catalogue.trip.changeHint')} />
          ) : (
            <FormDate
              name="repeatUntil"
              optional
              label={t('catalogue.trip.repeat')}
              hint={t('catalogue.trip.repeatHint')}
            />
          )}
        </Card>
      )}
    />
  );
}
