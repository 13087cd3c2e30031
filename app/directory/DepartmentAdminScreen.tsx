import type { ReactElement } from 'react';

import { Screen } from '@/components/ui';

export function DepartmentAdminScreen(): ReactElement {
  return (
    <Screen kind="pushed" title="DepartmentAdmin">
      {null}
    </Screen>
  );
}
