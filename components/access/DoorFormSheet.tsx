import type { ReactElement } from 'react';
import { useForm } from 'react-hook-form';
import { useTranslation } from 'react-i18next';

import { FormField, FormSheet } from '@/components/ui';
import { createFormResolver } from '@/services/api/formResolver';
import type { DoorFields } from '@/services/api/generated';
import { validateDoorFields } from '@/services/api/generated/validators.gen';

interface DoorFormSheetProps {
  title: string;
  initialName?: string;
  isSubmitting: boolean;
  onSubmit: (fields: DoorFields) => void;
  onClose: () => void;
}

export function DoorFormSheet({
  title,
  initialName = '',
  isSubmitting,
  onSubmit,
  onClose,
}: DoorFormSheetProps): ReactElement {
  const { t } = useTranslation();
  const { control, formState, handleSubmit } = useForm<DoorFields>({
    defaultValues: { name: initialName },
    resolver: createFormResolver(validateDoorFields),
  });
  return (
    <FormSheet
      title={title}
      isDirty={formState.isDirty}
      onClose={onClose}
      submitButton={{ label: t('common.save'), isLoading: isSubmitting, onPress: handleSubmit(onSubmit) }}
    >
      <FormField
        autoFocus
        control={control}
        name="name"
        label={t('access.doors.name')}
        placeholder={t('access.doors.namePlaceholder')}
      />
    </FormSheet>
  );
}
