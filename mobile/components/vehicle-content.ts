import type { Vehicle, VehicleInput } from '@workplace/domain/vehicle';
import { t } from 'i18next';
import { statusPill } from '@/utils/status-pill';
import type { Fact } from './ui/facts';
import type { RowProps } from './ui/list-row';

const icons = { car: 'car-outline', motorcycle: 'bicycle-outline', van: 'bus-outline' } as const;

export function vehicleFacts(vehicle: VehicleInput): Fact[] {
  return [
    ...(['plate', 'make', 'model', 'colour'] as const).map((name): Fact => [
      t(`vehicles.${name}`),
      vehicle[name],
    ]),
    [t('vehicles.type'), t(`vehicles.types.${vehicle.type}`)],
  ];
}

export function vehicleRow(
  { plate, make, model, colour, type, status, rejectReason }: Vehicle,
  owner?: string,
): RowProps {
  return {
    icon: icons[type],
    title: plate,
    lines: [
      owner,
      t('vehicles.summary', { make, model, colour }),
      rejectReason && t('common.reason', { reason: rejectReason }),
    ],
    pill: statusPill(status),
  };
}
