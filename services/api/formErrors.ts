import type { FieldPath, FieldValues, UseFormSetError } from 'react-hook-form';

import { getErrorMessage, parseFailure, type ErrorCode } from '@/services/api/errors';
import { showError } from '@/services/feedback';

/**
 * Return an `onError` callback that shows an error of `fieldsByCode` beside its field, and any other as a toast.
 * The mutation must set `meta.showsErrorInline`.
 */
export function createFormErrorHandler<Values extends FieldValues>(
  setError: UseFormSetError<Values>,
  fieldsByCode: Partial<Record<ErrorCode, FieldPath<Values>>>,
): (error: unknown) => void {
  return (error) => {
    const fieldName = fieldsByCode[parseFailure(error).code];
    if (fieldName) {
      setError(fieldName, { message: getErrorMessage(error) }, { shouldFocus: true });
    } else {
      showError(error);
    }
  };
}
