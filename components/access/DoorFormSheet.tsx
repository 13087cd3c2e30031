import type { UseMutationResult } from '@tanstack/react-query';
import type { ReactElement } from 'react';
import { useForm } from 'react-hook-form';
import { useTranslation } from 'react-i18next';

import { FormField, FormSheet } from '@/components/ui';
import { createFormErrorHandler } from '@/services/api/formErrors';
import { createFormResolver } from '@/services/api/formResolver';
import type { DoorFields } from '@/services/api/generated';
import { validateDoorFields } from '@/services/api/generated/validators.gen';

interface DoorFormSheetProps<Result> {
  title: string;
  initialName?: string;
  mutation: UseMutationResult<Result, Error, DoorFields>;
  onSuccess: (result: Result) => void;
  onClose: () => void;
}

export function DoorFormSheet<Result>({
  title,
  initialName = '',
  mutation,
  onSuccess,
  onClose,
}: DoorFormSheetProps<Result>): ReactElement {
  const { t } = useTranslation();
  const { control, formState, handleSubmit, setError } = useForm<DoorFields>({
    defaultValues: { name: initialName },
    resolver: createFormResolver(validateDoorFields),
  });
  const onError = createFormErrorHandler(setError, { duplicate_door_name: 'name' });
  const submitForm = handleSubmit((fields) => mutation.mutate(fields, { onSuccess, onError }));

  return (
    <FormSheet
      title={title}
      isDirty={formState.isDirty}
      onClose={onClose}
      submitButton={{ label: t('common.save'), isLoading: mutation.isPending, onPress: submitForm }}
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
