import type { ReactElement } from 'react';
import { Controller, useForm } from 'react-hook-form';
import { useTranslation } from 'react-i18next';

import { FormField, FormSheet } from '@/components/ui';
import { useSaveDepartment } from '@/hooks/directory/useDepartmentAdmin';
import { getErrorMessage, parseFailure } from '@/services/api/errors';
import { createFormResolver } from '@/services/api/formResolver';
import { validateDepartmentCreate } from '@/services/api/generated/validators.gen';
import { showError, showSuccess } from '@/services/feedback';
import type { DepartmentNode } from '@/utils/directory/departmentTree';

import { DepartmentField } from './DepartmentField';

interface DepartmentFormSheetProps {
  /** The department to rename or move. Without it, the form adds one. */
  department?: DepartmentNode;
  parentId: string | null;
  onClose: () => void;
}

export function DepartmentFormSheet({ department, parentId, onClose }: DepartmentFormSheetProps): ReactElement {
  const { t } = useTranslation();
  const saveDepartment = useSaveDepartment(department?.id);
  const { control, formState, handleSubmit, setError } = useForm({
    resolver: createFormResolver(validateDepartmentCreate),
    defaultValues: { name: department?.name ?? '', parentId },
  });

  const submitForm = handleSubmit((values) =>
    saveDepartment.mutate(values, {
      onSuccess() {
        onClose();
        showSuccess(t('common.saved'));
      },
      onError(error) {
        if (parseFailure(error).code === 'duplicate_department_name') {
          setError('name', { message: getErrorMessage(error) });
        } else {
          showError(error);
        }
      },
    }),
  );

  return (
    <FormSheet
      title={t(department ? 'directory.departmentAdmin.edit' : 'directory.departmentAdmin.add')}
      isDirty={formState.isDirty}
      submitButton={{ label: t('common.save'), isLoading: saveDepartment.isPending, onPress: submitForm }}
      onClose={onClose}
    >
      <FormField control={control} name="name" label={t('directory.departmentAdmin.name')} autoFocus={!department} />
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
    </FormSheet>
  );
}
