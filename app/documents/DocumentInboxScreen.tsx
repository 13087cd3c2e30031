import type { ReactElement } from 'react';

import { Screen } from '@/components/ui';

export function DocumentInboxScreen(): ReactElement {
  return (
    <Screen kind="tab" title="DocumentInbox">
      {null}
    </Screen>
  );
}
