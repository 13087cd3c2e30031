import type { ErrorObject, ValidateFunction } from 'ajv';
import type { FieldError, FieldErrors, FieldValues, Resolver } from 'react-hook-form';

import { i18n } from '@/config/i18n';

const MOBILE_PHONE_FIELDS = ['phone', 'successorPhone'];

/** Adapt a generated validator to react-hook-form. Strings are trimmed first, as the server does. */
export function createFormResolver<Values extends FieldValues>(validate: ValidateFunction<Values>): Resolver<Values> {
  return (formValues) => {
    const values: FieldValues = Object.fromEntries(
      Object.entries(formValues).map(([name, value]) => [name, typeof value === 'string' ? value.trim() : value]),
    );
    if (validate(values)) {
      return { values, errors: {} };
    }
    const errors: Record<string, FieldError> = {};
    for (const error of validate.errors ?? []) {
      const fieldName: string = error.instancePath.split('/')[1] ?? error.params.missingProperty;
      errors[fieldName] ??= { type: error.keyword, message: getValidationMessage(error, fieldName, values[fieldName]) };
    }
    return { values: {}, errors: errors as FieldErrors<Values> };
  };
}

function getValidationMessage({ keyword, params }: ErrorObject, fieldName: string, value: unknown): string {
  if (value === undefined || value === null || value === '') {
    return i18n.t('validation.required');
  }
  if (MOBILE_PHONE_FIELDS.includes(fieldName)) {
    return i18n.t('validation.phone');
  }
  switch (keyword) {
    case 'minLength':
    case 'maxLength':
    case 'minimum':
    case 'maximum':
    case 'minItems':
    case 'maxItems':
      return i18n.t(`validation.${keyword}`, { limit: params.limit });
    default:
      return i18n.t('validation.invalid');
  }
}
