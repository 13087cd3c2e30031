import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import { EmptyState } from '@/components/ui';
import type { FleetTab } from '@/types/navigation/vehicles';

export function FleetEmptyState({ kind, onAdd }: { kind: FleetTab; onAdd: () => void }): ReactElement {
  const { t } = useTranslation();
  return (
    <EmptyState
      icon={kind === 'vehicles' ? 'car-outline' : 'person-outline'}
      title={t(`vehicles.fleet.${kind}.empty`)}
      message={t(`vehicles.fleet.${kind}.emptyMessage`)}
      action={{ label: t(`vehicles.fleet.${kind}.add`), icon: 'add', onPress: onAdd }}
    />
  );
}
