import { useState, type ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import { Button } from '@/components/ui';
import { useCorrectReadings } from '@/hooks/vehicles/useRequestReview';
import type { VehicleRequestResponse } from '@/services/api/generated';

import { OdometerFormSheet } from './OdometerFormSheet';

export function CorrectReadingsButton({ request }: { request: VehicleRequestResponse }): ReactElement {
  const { t } = useTranslation();
  const correctReadings = useCorrectReadings(request.id);
  const [isSheetOpen, setIsSheetOpen] = useState(false);
  const closeSheet = (): void => setIsSheetOpen(false);

  return (
    <>
      <Button
        label={t('vehicles.correction.action')}
        variant="secondary"
        grow={1}
        onPress={() => setIsSheetOpen(true)}
      />
      {isSheetOpen && (
        <OdometerFormSheet
          request={request}
          title={t('vehicles.correction.action')}
          submitLabel={t('common.save')}
          isSubmitting={correctReadings.isPending}
          onSubmit={(readings) => correctReadings.mutate(readings, { onSuccess: closeSheet })}
          onClose={closeSheet}
        />
      )}
    </>
  );
}
