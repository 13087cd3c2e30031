import { useQuery } from '@tanstack/react-query';
import { useEffect } from 'react';

import { useWaitingActions } from '@/hooks/offline/useActionQueue';
import { useServices } from '@/hooks/useServices';
import { listPendingStepsOptions } from '@/services/api/generated/@tanstack/react-query.gen';

/** Update the reminders as soon as the user acts on a step, with or without a connection. */
export function useReminders(): void {
  const { updateReminders } = useServices();
  const pendingSteps = useQuery(listPendingStepsOptions()).data;
  const readActions = useWaitingActions('markStepRead');
  useEffect(() => void updateReminders(), [updateReminders, pendingSteps, readActions]);
}
