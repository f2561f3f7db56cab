import { busRouteInput, type BusRoute } from '@workplace/domain/booking';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { ConfirmButton } from '@/components/confirm-button';
import { FormLines, FormText } from '@/components/form/fields';
import { Card } from '@/components/ui/card';
import { useLiveWrite } from '@/hooks/api/use-write';
import { useGo } from '@/hooks/use-go';
import { RecordEditor } from '../_components/record-editor';

export default function RouteFormScreen(): ReactElement {
  const { t } = useTranslation();
  const go = useGo();
  const { run } = useLiveWrite();
  return (
    <RecordEditor<BusRoute>
      url="/admin/routes"
      titles={t('catalogue.route.titles', { returnObjects: true })}
      schema={busRouteInput}
      blank={{ name: '', stops: [] }}
      fields={() => (
        <Card>
          <FormText name="name" label={t('catalogue.route.name')} />
          <FormLines name="stops" label={t('catalogue.route.stops')} hint={t('catalogue.route.stopsHint')} />
        </Card>
      )}
      footer={({ id }) => (
        <ConfirmButton
          icon="close-circle-outline"
          words={t('catalogue.route.cancel', { returnObjects: true })}
          onConfirm={() =>
            run({ method: 'PATCH', url: `/admin/routes/${id}`, data: { status: 'cancelled' } })
          }
          onDone={go.back}
        />
      )}
    />
  );
}
