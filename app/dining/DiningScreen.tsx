import type { ReactElement } from 'react';

import { Screen } from '@/components/ui';

export function DiningScreen(): ReactElement {
  return (
    <Screen kind="pushed" title="Dining">
      {null}
    </Screen>
  );
}
