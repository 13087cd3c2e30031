import type { ReactElement } from 'react';

import { Screen } from '@/components/ui';

export function PersonAdminScreen(): ReactElement {
  return (
    <Screen kind="pushed" title="PersonAdmin">
      {null}
    </Screen>
  );
}
