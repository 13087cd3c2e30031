import type { ReactElement } from 'react';

import { Screen } from '@/components/ui';

export function MeetingListScreen(): ReactElement {
  return (
    <Screen kind="tab" title="MeetingList">
      {null}
    </Screen>
  );
}
