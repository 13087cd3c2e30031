import type { ReactElement } from 'react';
import type { Control } from 'react-hook-form';
import { useTranslation } from 'react-i18next';

import { FormField } from '@/components/ui';
import type { InvitationResponse } from '@/services/api/generated';
import { maxLengths } from '@/services/api/generated/limits.gen';

export function DeclineFields({ control }: { control: Control<InvitationResponse> }): ReactElement {
  const { t } = useTranslation();
  return (
    <>
      <FormField
        control={control}
        name="declineReason"
        label={t('meetings.response.reason')}
        placeholder={t('meetings.response.reasonPlaceholder')}
        multiline
        characterLimit={maxLengths.InvitationResponse.declineReason}
      />
      <FormField
        control={control}
        name="substitute"
        label={t('meetings.response.substitute')}
        placeholder={t('meetings.response.substitutePlaceholder')}
      />
    </>
  );
}
