import type { ReactElement } from 'react';
import { Controller, useForm } from 'react-hook-form';
import { useTranslation } from 'react-i18next';

import { DepartmentField } from '@/components/directory/DepartmentField';
import { BottomBar, Button, FormCard, FormField, Screen, ScrollContent } from '@/components/ui';
import { useSaveDepartment } from '@/hooks/directory/useDepartmentAdmin';
import { useDepartmentTree } from '@/hooks/directory/useDirectory';
import { useCloseAfterSave } from '@/hooks/useCloseAfterSave';
import { createFormErrorHandler } from '@/services/api/formErrors';
import { createFormResolver } from '@/services/api/formResolver';
import { validateDepartmentCreate } from '@/services/api/generated/validators.gen';
import type { StackScreenProps } from '@/types/navigation';
import { findDepartment } from '@/utils/directory/departmentTree';

/** Renames or moves the department `departmentId`, or adds one without it. */
export function DepartmentFormScreen({ route }: StackScreenProps<'DepartmentForm'>): ReactElement {
  const { t } = useTranslation();
  const { departmentId, parentId } = route.params;
  const department = findDepartment(useDepartmentTree(), departmentId);
  const saveDepartment = useSaveDepartment(departmentId);
  const { control, formState, handleSubmit, setError } = useForm({
    resolver: createFormResolver(validateDepartmentCreate),
    defaultValues: { name: department?.name ?? '', parentId },
  });
  const closeForm = useCloseAfterSave(formState.isDirty);
  const showSaveError = createFormErrorHandler(setError, { duplicate_department_name: 'name' });

  const submitForm = handleSubmit((values) =>
    saveDepartment.mutate(values, { onSuccess: () => closeForm(), onError: showSaveError }),
  );

  return (
    <Screen kind="form" title={t(departmentId ? 'directory.departmentAdmin.edit' : 'directory.departmentAdmin.add')}>
      <ScrollContent>
        <FormCard>
          <FormField
            control={control}
            name="name"
            label={t('directory.departmentAdmin.name')}
            autoFocus={!departmentId}
          />
          <Controller
            control={control}
            name="parentId"
            render={({ field }) => (
              <DepartmentField
                label={t('directory.departmentAdmin.parent')}
                value={field.value ?? null}
                nullOptionLabel={t('directory.departmentAdmin.noParent')}
                excludedDepartment={department}
                onChange={field.onChange}
              />
            )}
          />
        </FormCard>
      </ScrollContent>
      <BottomBar>
        <Button grow={1} label={t('common.save')} isLoading={saveDepartment.isPending} onPress={submitForm} />
      </BottomBar>
    </Screen>
  );
}
