import { useTranslation } from 'react-i18next';

import type { AssignmentOptions, DriverOption, VehicleOption, VehicleRequestResponse } from '@/services/api/generated';
import type { FleetTab } from '@/types/navigation/vehicles';

import { usePeriodFormatter } from './usePeriodFormatter';

export interface AssignmentChoice {
  id: string;
  name: string;
  detail: string;
  disabledReason: string | null;
}

/** Return the text of each option, available ones first. */
export function useAssignmentChoices(
  request: VehicleRequestResponse,
  options: AssignmentOptions = { vehicles: [], drivers: [] },
): Record<FleetTab, AssignmentChoice[]> {
  const { t } = useTranslation();
  const { formatTimeRange } = usePeriodFormatter();

  function getVehicleDisabledReason({ vehicle, hasEnoughSeats, conflict }: VehicleOption): string | null {
    if (!vehicle.active) {
      return t('vehicles.fleet.retired');
    }
    if (!hasEnoughSeats) {
      return t('vehicles.assignment.tooFewSeats', { passengers: request.passengers });
    }
    return (
      conflict && t('vehicles.assignment.vehicles.conflict', { period: formatTimeRange(conflict, request.startAt) })
    );
  }

  function getDriverDisabledReason({ driver, conflict }: DriverOption): string | null {
    if (!driver.active) {
      return t('vehicles.fleet.retired');
    }
    return (
      conflict && t('vehicles.assignment.drivers.conflict', { period: formatTimeRange(conflict, request.startAt) })
    );
  }

  const vehicles = options.vehicles.map((option) => ({
    id: option.vehicle.id,
    name: option.vehicle.plate,
    detail: t('vehicles.seatCount', { count: option.vehicle.seats }),
    disabledReason: getVehicleDisabledReason(option),
  }));
  const drivers = options.drivers.map((option) => ({
    id: option.driver.id,
    name: option.driver.person.name,
    detail: option.driver.note,
    disabledReason: getDriverDisabledReason(option),
  }));
  return { vehicles: sortAvailableFirst(vehicles), drivers: sortAvailableFirst(drivers) };
}

function sortAvailableFirst(choices: AssignmentChoice[]): AssignmentChoice[] {
  return [...choices.filter((choice) => !choice.disabledReason), ...choices.filter((choice) => choice.disabledReason)];
}
