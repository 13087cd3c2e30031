import type { FieldErrors, FieldPath, FieldValues, UseFormSetError } from 'react-hook-form';

import { getErrorMessage, parseFailure, type ErrorCode } from '@/services/api/errors';
import { showError, showErrorMessage } from '@/services/feedback';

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

/**
 * Call this from the `onInvalid` callback of `handleSubmit`. An invalid text field takes the focus and scrolls into
 * view, but a picker's row does not. So a toast is shown when every invalid field is in `messagesByPickerField`.
 */
export function showPickerError<Values extends FieldValues>(
  errors: FieldErrors<Values>,
  messagesByPickerField: Partial<Record<keyof Values, string>>,
): void {
  const messages = Object.keys(errors).map((fieldName) => messagesByPickerField[fieldName]);
  if (messages[0] && messages.every(Boolean)) {
    showErrorMessage(messages[0]);
  }
}
