import type { Resolver } from 'react-hook-form';

import { i18n } from '@/config/i18n';
import { createFormResolver } from '@/services/api/formResolver';
import type { DocumentCreate } from '@/services/api/generated';
import { validateDocumentCreate } from '@/services/api/generated/validators.gen';
import { hasElapsed } from '@/utils/dates';

// The server enforces this limit too. Checking it here saves an upload that cannot succeed.
export const MAX_SIGNER_COUNT = 50;

const resolveSchema = createFormResolver(validateDocumentCreate);

export const resolveRoutingForm: Resolver<DocumentCreate> = async (values, context, options) => {
  const result = await resolveSchema(values, context, options);
  const errors = { ...result.errors };
  if (values.recipientIds.length === 0) {
    errors.recipientIds = { type: 'minItems', message: i18n.t(`documents.form.recipientsRequired.${values.mode}`) };
  }
  if (values.mode === 'sign' && values.recipientIds.length > MAX_SIGNER_COUNT) {
    const message = i18n.t('errors.too_many_recipients', { limit: MAX_SIGNER_COUNT });
    errors.recipientIds = { type: 'maxItems', message };
  }
  // The server accepts an elapsed dueAt, because a routing can wait in the action queue beyond it.
  if (hasElapsed(values.dueAt, Date.now())) {
    errors.dueAt = { type: 'minimum', message: i18n.t('documents.form.dueAtElapsed') };
  }
  return Object.keys(errors).length > 0 ? { values: {}, errors } : result;
};
