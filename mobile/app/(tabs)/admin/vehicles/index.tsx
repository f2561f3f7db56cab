import { vehicleStatuses, type OwnedVehicle } from '@workplace/domain/vehicle';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { vehicleRow } from '@/components/vehicle-content';
import { useGo } from '@/hooks/use-go';
import { ReviewQueue } from '../_components/review-queue';

export default function VehicleApprovalsScreen(): ReactElement {
  const { t } = useTranslation();
  const go = useGo();
  return (
    <ReviewQueue<OwnedVehicle>
      title={t('admin.screens.VehicleApprovals')}
      url="/admin/vehicles"
      statuses={vehicleStatuses}
      row={(vehicle) => ({
        ...vehicleRow(vehicle, vehicle.person.fullName),
        onPress: () => go.to('VehicleReview', vehicle.id),
      })}
    />
  );
}
