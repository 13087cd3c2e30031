import { useForm, type SubmitHandler, type UseFormReturn } from 'react-hook-form';
import { useTranslation } from 'react-i18next';

import { useCloseAfterSave } from '@/hooks/useCloseAfterSave';
import { parseFailure } from '@/services/api/errors';
import { createFormErrorHandler, showPickerError } from '@/services/api/formErrors';
import { createFormResolver } from '@/services/api/formResolver';
import type { PersonCreate, PersonResponse } from '@/services/api/generated';
import { validatePersonCreate } from '@/services/api/generated/validators.gen';

interface PersonForm {
  form: UseFormReturn<PersonCreate>;
  handleSubmit: (onValid: SubmitHandler<PersonCreate>) => () => Promise<unknown>;
  /** The callbacks for the `mutate` call that saves the form. */
  saveCallbacks: { onSuccess: () => void; onError: (error: unknown) => void };
}

/** The form of a screen that edits `person`, or that adds a person without it. */
export function usePersonForm(person?: PersonResponse): PersonForm {
  const { t } = useTranslation();
  const form = useForm({
    resolver: createFormResolver(validatePersonCreate),
    values: getFormValues(person),
    // A refetch of `person` updates only the fields that the user has not edited.
    resetOptions: { keepDirtyValues: true, keepErrors: true },
  });
  const closeForm = useCloseAfterSave(form.formState.isDirty);
  const showFormError = createFormErrorHandler(form.setError, { duplicate_phone: 'phone' });

  function showSaveError(error: unknown): void {
    const { code, details } = parseFailure(error);
    if (code === 'duplicate_phone' && details?.active === false) {
      const message = t('directory.personForm.deactivatedPhoneHolder', { name: details.name });
      form.setError('phone', { message }, { shouldFocus: true });
    } else {
      showFormError(error);
    }
  }

  return {
    form,
    handleSubmit: (onValid) =>
      form.handleSubmit(onValid, (errors) =>
        showPickerError(errors, { departmentId: t('directory.personForm.departmentRequired') }),
      ),
    saveCallbacks: { onSuccess: () => closeForm(), onError: showSaveError },
  };
}

function getFormValues(person: PersonResponse | undefined): PersonCreate {
  return {
    name: person?.name ?? '',
    phone: person?.phone ?? '',
    departmentId: person?.departmentId ?? '',
    title: person?.title ?? '',
    officePhone: person?.officePhone ?? '',
    duties: person?.duties ?? '',
    isLeader: person?.isLeader ?? false,
    roles: person?.roles ?? ['staff'],
  };
}
