import type { DocumentDetail, RouteStepResponse, StepAction } from '@/services/api/generated';

export function findActionableStep(document: DocumentDetail): RouteStepResponse | undefined {
  return document.steps.find(({ id }) => id === document.actionableStepId);
}

/** Return the step at which the routing continues once `step` is approved. */
export function findNextSignStep(document: DocumentDetail, step: RouteStepResponse): RouteStepResponse | undefined {
  return document.steps.find(
    ({ order, state, needsReassignment }) => order > step.order && (state === 'waiting' || needsReassignment),
  );
}

/** Return whether the server would treat a new `action` step for the person as a duplicate. */
export function hasTask(document: DocumentDetail, personId: string, action: StepAction): boolean {
  return document.steps.some(
    (step) => step.personId === personId && step.state !== 'skipped' && [action, 'sign'].includes(step.action),
  );
}
