import type { ReactElement } from 'react';

import { WaitingBadge } from '@/components/ui';
import { useDebouncedValue } from '@/hooks/useDebouncedValue';

const APPEARANCE_DELAY_MS = 800;

/** Appears after a delay, so a booking that the server confirms promptly does not reflow its row. */
export function BookingWaitingBadge({ isWaiting }: { isWaiting: boolean }): ReactElement | null {
  const hasDelayElapsed = useDebouncedValue(isWaiting, APPEARANCE_DELAY_MS);
  return isWaiting && hasDelayElapsed ? <WaitingBadge /> : null;
}
