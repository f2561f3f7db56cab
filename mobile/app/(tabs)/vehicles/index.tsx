import type { Vehicle } from '@workplace/domain/vehicle';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { Button } from '@/components/ui/button';
import { ListScreen } from '@/components/ui/list-screen';
import { vehicleRow } from '@/components/vehicle-content';
import { WaitingRows } from '@/components/waiting-rows';
import { NEW } from '@/constants/routes';
import { usePages } from '@/hooks/api/use-read';
import { useGo } from '@/hooks/use-go';

export default function VehiclesScreen(): ReactElement {
  const { t } = useTranslation();
  const go = useGo();
  return (
    <ListScreen
      title={t('vehicles.title')}
      read={usePages<Vehicle>('/vehicles')}
      row={(vehicle) => ({ ...vehicleRow(vehicle), onPress: () => go.to('VehicleForm', vehicle.id) })}
      empty={{ icon: 'car-outline', title: t('vehicles.empty'), text: t('vehicles.emptyHint') }}
    >
      <Button icon="add-circle-outline" label={t('vehicles.add')} onPress={() => go.to('VehicleForm', NEW)} />
      <WaitingRows kinds={['vehicle', 'vehicle_removal']} />
    </ListScreen>
  );
}
