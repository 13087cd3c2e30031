import type { ReactElement } from 'react';
import { useFormState } from 'react-hook-form';
import { useTranslation } from 'react-i18next';

import { FormField, ListCard, TextRow } from '@/components/ui';
import type { FileOrigin } from '@/hooks/documents/useAttachment';
import type { RoutingFormState } from '@/hooks/documents/useRoutingForm';
import { maxLengths } from '@/services/api/generated/limits.gen';

import { AttachmentRow } from './AttachmentRow';

export function ContentFields({
  form,
  attachmentField,
}: Pick<RoutingFormState, 'form' | 'attachmentField'>): ReactElement {
  const { t } = useTranslation();
  const { control, getValues, setValue } = form;
  const { isSubmitted } = useFormState({ control });
  const { attachment, errorMessage, pickFile, removeFile } = attachmentField;

  async function attachFile(origin: FileOrigin): Promise<void> {
    const file = await pickFile(origin);
    if (file?.mimeType === 'application/pdf' && getValues('title') === '') {
      const title = [...file.name.replace(/\.pdf$/i, '')].slice(0, maxLengths.DocumentCreate.title).join('');
      setValue('title', title, { shouldValidate: true });
    }
  }

  return (
    <ListCard>
      <FormField
        control={control}
        name="title"
        multiline
        component={TextRow}
        label={t('documents.form.titleLabel')}
        placeholder={t('documents.form.titlePlaceholder')}
      />
      <FormField
        control={control}
        name="referenceNumber"
        multiline
        component={TextRow}
        label={t('documents.form.referenceLabel')}
        placeholder={t('documents.form.referencePlaceholder')}
      />
      <AttachmentRow
        attachment={attachment}
        errorMessage={errorMessage ?? (isSubmitted && !attachment ? t('documents.form.fileRequired') : undefined)}
        onPick={attachFile}
        onRemove={removeFile}
      />
    </ListCard>
  );
}
