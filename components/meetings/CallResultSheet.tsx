import { useState, type ReactElement } from 'react';
import { useForm } from 'react-hook-form';
import { useTranslation } from 'react-i18next';

import { FormSheet, SegmentedControl, Typography } from '@/components/ui';
import { useRecordCall } from '@/hooks/meetings/useTallyMutations';
import { createFormResolver } from '@/services/api/formResolver';
import type { InvitationDetail, InvitationResponse } from '@/services/api/generated';
import { validateInvitationResponse } from '@/services/api/generated/validators.gen';
import { formatPhone } from '@/utils/phone';
import { joinDetails } from '@/utils/text';

import { DeclineFields } from './DeclineFields';

const CALL_RESULTS = ['confirmed', 'declined', 'unanswered'] as const;

type CallResult = (typeof CALL_RESULTS)[number];

export function CallResultSheet({
  invitation,
  onClose,
}: {
  invitation: InvitationDetail;
  onClose: () => void;
}): ReactElement {
  const { t } = useTranslation();
  const { person, declineReason, substitute } = invitation;
  const recordCall = useRecordCall(invitation.id);
  const [result, setResult] = useState<CallResult>(invitation.status === 'declined' ? 'declined' : 'confirmed');
  const { control, handleSubmit, formState } = useForm<InvitationResponse>({
    resolver: createFormResolver(validateInvitationResponse),
    defaultValues: { status: 'declined', declineReason, substitute },
  });

  function saveResponse(response: InvitationResponse | null): void {
    recordCall.mutate(response, { onSuccess: () => onClose() });
  }

  const submitHandlers: Record<CallResult, () => void> = {
    confirmed: () => saveResponse({ status: 'confirmed' }),
    declined: handleSubmit(saveResponse),
    unanswered: () => saveResponse(null),
  };

  return (
    <FormSheet
      title={t('meetings.call.title', { name: person.name })}
      isDirty={formState.isDirty}
      submitButton={{
        label: t('meetings.call.submit'),
        isLoading: recordCall.isPending,
        onPress: submitHandlers[result],
      }}
      onClose={onClose}
    >
      <Typography variant="bodySmall" color="textSecondary">
        {joinDetails(person.departmentName, person.title, formatPhone(person.phone))}
      </Typography>
      <SegmentedControl
        options={CALL_RESULTS.map((value) => ({ value, label: t(`meetings.call.results.${value}`) }))}
        value={result}
        onChange={setResult}
      />
      {result === 'declined' && <DeclineFields control={control} />}
    </FormSheet>
  );
}
