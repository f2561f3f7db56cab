import { vehicleInput, vehicleTypes, type Vehicle } from '@workplace/domain/vehicle';
import { type ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { ConfirmButton } from '@/components/confirm-button';
import { FormChoices } from '@/components/form/choice-fields';
import { FormText } from '@/components/form/fields';
import { Form } from '@/components/form/form';
import { Callout } from '@/components/ui/callout';
import { Card } from '@/components/ui/card';
import { Loaded } from '@/components/ui/read-state';
import { Screen } from '@/components/ui/screen';
import { vehicleFacts } from '@/components/vehicle-content';
import { NEW } from '@/constants/routes';
import { useListedRecord } from '@/hooks/api/use-listed-record';
import { useQueuedWrite } from '@/hooks/api/use-write';
import { useGo, useRouteId } from '@/hooks/use-go';

const blank = { plate: '', make: '', model: '', colour: '', type: 'car' };

function VehicleForm({ vehicle }: { vehicle?: Vehicle }): ReactElement {
  const { t } = useTranslation();
  const go = useGo();
  const { run } = useQueuedWrite();
  const target = vehicle
    ? ({ method: 'PATCH', url: `/vehicles/${vehicle.id}` } as const)
    : ({ method: 'POST', url: '/vehicles' } as const);
  return (
    <Form
      schema={vehicleInput}
      initial={vehicle ?? blank}
      submit={{ label: t('form.save') }}
      onSubmit={(body) => run({ kind: 'vehicle', ...target, body, entered: vehicleFacts(body) })}
      onDone={go.back}
    >
      {vehicle?.status === 'rejected' && (
        <Callout tone="bad" title={t('status.rejected')} text={vehicle.rejectReason ?? ''} />
      )}
      <Card>
        <FormText
          name="plate"
          label={t('vehicles.plate')}
          hint={t('vehicles.plateHint')}
          autoCapitalize="characters"
          autoCorrect={false}
        />
        <FormText name="make" label={t('vehicles.make')} />
        <FormText name="model" label={t('vehicles.model')} autoCorrect={false} />
        <FormText name="colour" label={t('vehicles.colour')} />
        <FormChoices
          name="type"
          label={t('vehicles.type')}
          segmented
          options={vehicleTypes.map((value) => ({ value, label: t(`vehicles.types.${value}`) }))}
        />
      </Card>
      <Callout tone="info" title={t(vehicle ? 'vehicles.backToPending' : 'vehicles.needsApproval')} />
    </Form>
  );
}

function EditVehicle({ id }: { id: string }): ReactElement {
  const { t } = useTranslation();
  const go = useGo();
  const { run } = useQueuedWrite();
  const read = useListedRecord<Vehicle>('/vehicles', id);
  return (
    <Screen title={t('vehicles.edit')} read={read}>
      <Loaded read={read}>
        {(vehicle) => (
          <>
            <VehicleForm key={id} vehicle={vehicle} />
            <ConfirmButton
              icon="trash-outline"
              words={t('vehicles.remove', { returnObjects: true })}
              onConfirm={() =>
                run({
                  kind: 'vehicle_removal',
                  method: 'DELETE',
                  url: `/vehicles/${id}`,
                  body: {},
                  entered: vehicleFacts(vehicle),
                })
              }
              onDone={go.back}
            />
          </>
        )}
      </Loaded>
    </Screen>
  );
}

export default function VehicleFormScreen(): ReactElement {
  const { t } = useTranslation();
  const id = useRouteId();
  return id === NEW ? (
    <Screen title={t('vehicles.add')}>
      <VehicleForm />
    </Screen>
  ) : (
    <EditVehicle id={id} />
  );
}
