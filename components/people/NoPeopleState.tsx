import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import { EmptyState } from '@/components/ui';

export function NoPeopleState({ filter }: { filter: 'all' | 'leaders' | 'selected' | 'deactivated' }): ReactElement {
  const { t } = useTranslation();
  return (
    <EmptyState
      icon="people-outline"
      title={t(`directory.filters.${filter}.emptyTitle`)}
      message={t(`directory.filters.${filter}.emptyMessage`)}
    />
  );
}
