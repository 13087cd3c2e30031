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

  function buildVehicleChoice({ vehicle, hasEnoughSeats, conflict }: VehicleOption): AssignmentChoice {
    return {
      id: vehicle.id,
      name: vehicle.plate,
      detail: t('vehicles.seatCount', { count: vehicle.seats }),
      disabledReason: hasEnoughSeats
        ? conflict && t('vehicles.assignment.vehicles.conflict', { period: formatTimeRange(conflict, request.startAt) })
        : t('errors.insufficient_seats', { passengers: request.passengers }),
    };
  }

  function buildDriverChoice({ driver, conflict }: DriverOption): AssignmentChoice {
    return {
      id: driver.id,
      name: driver.person.name,
      detail: driver.note,
      disabledReason:
        conflict && t('vehicles.assignment.drivers.conflict', { period: formatTimeRange(conflict, request.startAt) }),
    };
  }

  return {
    vehicles: sortAvailableFirst(options.vehicles.map(buildVehicleChoice)),
    drivers: sortAvailableFirst(options.drivers.map(buildDriverChoice)),
  };
}

function sortAvailableFirst(choices: AssignmentChoice[]): AssignmentChoice[] {
  return [...choices.filter((choice) => !choice.disabledReason), ...choices.filter((choice) => choice.disabledReason)];
}
