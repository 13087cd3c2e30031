import { randomUUID } from 'expo-crypto';
import { useState, type ReactElement } from 'react';
import { Controller, useForm } from 'react-hook-form';
import { useTranslation } from 'react-i18next';

import { InviteeSelector } from '@/components/meetings/InviteeSelector';
import { BottomBar, Button, FormCard, FormField, Screen, ScrollContent } from '@/components/ui';
import { useDeleteInviteeGroup, useSaveInviteeGroup } from '@/hooks/meetings/useInviteeGroups';
import { useCloseAfterSave } from '@/hooks/useCloseAfterSave';
import { createFormErrorHandler } from '@/services/api/formErrors';
import { createFormResolver } from '@/services/api/formResolver';
import { validateInviteeGroupFields } from '@/services/api/generated/validators.gen';
import { requestConfirmation } from '@/services/feedback';
import type { StackScreenProps } from '@/types/navigation';

export function InviteeGroupFormScreen({ route }: StackScreenProps<'InviteeGroupForm'>): ReactElement {
  const { t } = useTranslation();
  const { id: existingId, name = '', personIds = [] } = route.params;
  const [groupId] = useState(() => existingId ?? randomUUID());
  const saveGroup = useSaveInviteeGroup(groupId);
  const deleteGroup = useDeleteInviteeGroup(groupId);
  const { control, handleSubmit, setError, formState } = useForm({
    resolver: createFormResolver(validateInviteeGroupFields),
    defaultValues: { name, personIds },
  });
  const closeForm = useCloseAfterSave(formState.isDirty);

  async function confirmDeletion(): Promise<void> {
    const isConfirmed = await requestConfirmation({
      title: t('meetings.groups.deleteTitle', { name }),
      message: t('meetings.groups.deleteMessage'),
      confirmLabel: t('common.delete'),
      isDestructive: true,
    });
    if (isConfirmed) {
      deleteGroup.mutate(undefined, { onSuccess: () => closeForm(t('meetings.groups.deleted')) });
    }
  }

  const submitForm = handleSubmit((values) =>
    saveGroup.mutate(values, {
      onSuccess: () => closeForm(),
      onError: createFormErrorHandler(setError, { duplicate_group_name: 'name' }),
    }),
  );

  return (
    <Screen kind="form" title={t(existingId ? 'meetings.groups.edit' : 'meetings.groups.create')}>
      <ScrollContent>
        <FormCard>
          <FormField
            control={control}
            name="name"
            label={t('meetings.groups.name')}
            placeholder={t('meetings.groups.namePlaceholder')}
          />
        </FormCard>
        <Controller
          control={control}
          name="personIds"
          render={({ field, fieldState }) => (
            <InviteeSelector
              personIds={field.value}
              errorMessage={fieldState.error?.message}
              onChange={field.onChange}
            />
          )}
        />
      </ScrollContent>
      <BottomBar hint={t('meetings.groups.sharedHint')}>
        {existingId && (
          <Button
            variant="destructive"
            label={t('common.delete')}
            isLoading={deleteGroup.isPending}
            onPress={confirmDeletion}
          />
        )}
        <Button grow={1} label={t('common.save')} isLoading={saveGroup.isPending} onPress={submitForm} />
      </BottomBar>
    </Screen>
  );
}
