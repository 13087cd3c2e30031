import { useState, type ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import { IconContainer } from '@/components/ui';
import type { Refetch } from '@/components/ui/useRefreshControl';
import { useSetVehicleActive } from '@/hooks/vehicles/useFleet';
import type { FleetResponse, VehicleResponse } from '@/services/api/generated';
import { joinDetails } from '@/utils/text';

import { FleetList, type FleetItem } from './FleetList';
import { VehicleFormSheet } from './VehicleFormSheet';

export function VehicleList({ fleet, onRefresh }: { fleet: FleetResponse; onRefresh: Refetch }): ReactElement {
  const { t } = useTranslation();
  const setVehicleActive = useSetVehicleActive();
  const [isAdding, setIsAdding] = useState(false);
  const [editedVehicle, setEditedVehicle] = useState<VehicleResponse | null>(null);

  const items = fleet.vehicles.map((vehicle): FleetItem => ({
    id: vehicle.id,
    name: vehicle.plate,
    subtitle: joinDetails(
      t('vehicles.seatCount', { count: vehicle.seats }),
      vehicle.odometerKm !== null && t('vehicles.distance', { distanceKm: vehicle.odometerKm }),
    ),
    leading: <IconContainer icon="car-outline" tone={vehicle.active ? 'primary' : 'neutral'} />,
    isActive: vehicle.active,
    reservations: fleet.reservations.filter((reservation) => reservation.vehicleId === vehicle.id),
    onEdit: () => setEditedVehicle(vehicle),
    onSetActive: (active) => setVehicleActive.mutate({ vehicleId: vehicle.id, active }),
  }));

  return (
    <>
      <FleetList kind="vehicles" items={items} onAdd={() => setIsAdding(true)} onRefresh={onRefresh} />
      {isAdding && <VehicleFormSheet onClose={() => setIsAdding(false)} />}
      {editedVehicle && <VehicleFormSheet vehicle={editedVehicle} onClose={() => setEditedVehicle(null)} />}
    </>
  );
}
