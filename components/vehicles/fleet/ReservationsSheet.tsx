import { useNavigation } from '@react-navigation/native';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import { Banner, BottomSheet, ListRow } from '@/components/ui';
import { usePeriodFormatter } from '@/hooks/vehicles/usePeriodFormatter';
import type { Reservation } from '@/services/api/generated';

interface ReservationsSheetProps {
  name: string;
  reservations: Reservation[];
  onClose: () => void;
}

/** The reservations that prevent the retirement of a vehicle or a driver. Each opens its reassignment. */
export function ReservationsSheet({ name, reservations, onClose }: ReservationsSheetProps): ReactElement {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const { formatPeriod } = usePeriodFormatter();

  function openReassignment(requestId: string): void {
    onClose();
    navigation.navigate('VehicleReassignment', { requestId });
  }

  return (
    <BottomSheet title={t('vehicles.fleet.cannotRetire', { name })} onClose={onClose} hasRows>
      <Banner text={t('errors.has_reservations')} isFullWidth />
      {reservations.map((reservation) => (
        <ListRow
          key={reservation.id}
          title={reservation.destination}
          subtitle={formatPeriod(reservation)}
          value={t('vehicles.detail.reassign')}
          onPress={() => openReassignment(reservation.id)}
        />
      ))}
    </BottomSheet>
  );
}
