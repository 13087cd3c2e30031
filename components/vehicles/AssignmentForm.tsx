import { useNavigation } from '@react-navigation/native';
import { useState, type ReactElement, type ReactNode } from 'react';
import { useTranslation } from 'react-i18next';

import { BottomBar, Button, ListCard, QueryView, ScrollContent, Section } from '@/components/ui';
import { useAssignmentChoices } from '@/hooks/vehicles/useAssignmentChoices';
import { useAssignmentOptions, useAssignRequest, type AssignmentAction } from '@/hooks/vehicles/useRequestReview';
import type { VehicleRequestResponse } from '@/services/api/generated';

import { AssignmentChoiceList } from './AssignmentChoiceList';
import { ContactRow } from './ContactRow';
import { RequestSummaryCard } from './RequestSummaryCard';

interface AssignmentFormProps {
  request: VehicleRequestResponse;
  action: AssignmentAction;
  /** Precedes the submit button. */
  secondaryButton?: ReactNode;
}

/** The choice of a vehicle and a driver. It closes its screen after a successful assignment. */
export function AssignmentForm({ request, action, secondaryButton }: AssignmentFormProps): ReactElement {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const query = useAssignmentOptions(request.id);
  const choices = useAssignmentChoices(request, query.data);
  const assignRequest = useAssignRequest(request.id, action);
  const [selectedVehicleId, setSelectedVehicleId] = useState(request.vehicleId);
  const [selectedDriverId, setSelectedDriverId] = useState(request.driverId);
  // A refetch can make a selected choice unavailable.
  const vehicleId = choices.vehicles.find((choice) => choice.id === selectedVehicleId && !choice.disabledReason)?.id;
  const driverId = choices.drivers.find((choice) => choice.id === selectedDriverId && !choice.disabledReason)?.id;
  const isChanged = vehicleId !== request.vehicleId || driverId !== request.driverId;
  const assignment = vehicleId && driverId && isChanged ? { vehicleId, driverId } : null;

  function submitAssignment(): void {
    if (assignment) {
      assignRequest.mutate(assignment, { onSuccess: () => navigation.goBack() });
    }
  }

  return (
    <>
      <ScrollContent onRefresh={query.refetch}>
        <RequestSummaryCard request={request} />
        <QueryView query={query} skeleton="rows">
          {() => (
            <>
              <AssignmentChoiceList
                kind="vehicles"
                choices={choices.vehicles}
                selectedId={vehicleId}
                onSelect={setSelectedVehicleId}
              />
              <AssignmentChoiceList
                kind="drivers"
                choices={choices.drivers}
                selectedId={driverId}
                onSelect={setSelectedDriverId}
              />
            </>
          )}
        </QueryView>
        <Section title={t('vehicles.detail.contacts')}>
          <ListCard>
            <ContactRow contact={request.requester} relation="requester" />
          </ListCard>
        </Section>
      </ScrollContent>
      <BottomBar hint={assignment ? undefined : t(`vehicles.assignment.${action}.hint`)}>
        {secondaryButton}
        <Button
          label={t(`vehicles.assignment.${action}.submit`)}
          grow={3}
          isDisabled={!assignment}
          isLoading={assignRequest.isPending}
          onPress={submitAssignment}
        />
      </BottomBar>
    </>
  );
}
