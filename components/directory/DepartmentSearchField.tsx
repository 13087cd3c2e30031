import type { ComponentProps, ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import { SearchField } from '@/components/ui';

export function DepartmentSearchField(props: Omit<ComponentProps<typeof SearchField>, 'placeholder'>): ReactElement {
  const { t } = useTranslation();
  return <SearchField {...props} placeholder={t('directory.departmentAdmin.search')} />;
}
