import { useState, type ReactElement } from 'react';

import { Avatar } from '@/components/ui';
import type { Refetch } from '@/components/ui/useRefreshControl';
import { useUpdateDriver } from '@/hooks/vehicles/useFleet';
import type { DriverResponse, FleetResponse } from '@/services/api/generated';
import { formatPhone } from '@/utils/phone';

import { DriverFormSheet } from './DriverFormSheet';
import { FleetList, type FleetItem } from './FleetList';
import { NewDriverPicker } from './NewDriverPicker';

export function DriverList({ fleet, onRefresh }: { fleet: FleetResponse; onRefresh: Refetch }): ReactElement {
  const updateDriver = useUpdateDriver();
  const [isAdding, setIsAdding] = useState(false);
  const [editedDriver, setEditedDriver] = useState<DriverResponse | null>(null);

  const items = fleet.drivers.map((driver): FleetItem => ({
    id: driver.id,
    name: driver.person.name,
    subtitle: driver.note || formatPhone(driver.person.phone),
    leading: <Avatar name={driver.person.name} tone={driver.active ? undefined : 'neutral'} />,
    isActive: driver.active,
    reservations: fleet.reservations.filter((reservation) => reservation.driverId === driver.id),
    onEdit: () => setEditedDriver(driver),
    onSetActive: (active) => updateDriver.mutate({ driverId: driver.id, active }),
  }));

  return (
    <>
      <FleetList kind="drivers" items={items} onAdd={() => setIsAdding(true)} onRefresh={onRefresh} />
      {isAdding && <NewDriverPicker onClose={() => setIsAdding(false)} />}
      {editedDriver && <DriverFormSheet driver={editedDriver} onClose={() => setEditedDriver(null)} />}
    </>
  );
}
