import { useState, type ReactElement } from 'react';
import { useWatch } from 'react-hook-form';
import { useTranslation } from 'react-i18next';

import { UploadProgress } from '@/components/documents/UploadProgress';
import { BottomBar, Button, IconButton, IconText, Screen, ScrollContent } from '@/components/ui';
import { useDirectory } from '@/hooks/directory/useDirectory';
import { useRoutingForm } from '@/hooks/documents/useRoutingForm';
import type { DocumentDetail } from '@/services/api/generated';

import { ContentFields } from './ContentFields';
import { RecipientsField } from './RecipientsField';
import { RoutingOptions } from './RoutingOptions';

// A longer name would wrap the Send button's label.
const MAX_BUTTON_NAME_LENGTH = 6;

/** `source` is a draft to finish or a document to resubmit. */
export function RoutingForm(props: { source?: DocumentDetail }): ReactElement {
  const { t } = useTranslation();
  // Sending a draft changes its state before the form closes.
  const [source] = useState(props.source);
  const { form, attachmentField, uploadProgress, submitRouting, submitDraft, confirmDraftDeletion } =
    useRoutingForm(source);
  const { control } = form;
  const [mode, recipientIds] = useWatch({ control, name: ['mode', 'recipientIds'] });
  const firstRecipient = useDirectory().data?.people.find(({ id }) => id === recipientIds[0]);
  const isDraft = source?.state === 'draft';
  const isUploading = uploadProgress !== null;

  function getTitle(): string {
    if (!source) {
      return t('documents.form.title');
    }
    return t(isDraft ? 'documents.states.draft' : 'documents.form.resubmitTitle');
  }

  function getSendLabel(): string {
    if (mode === 'read' && recipientIds.length > 1) {
      return t('documents.form.sendToReaders', { count: recipientIds.length });
    }
    return firstRecipient && firstRecipient.name.length <= MAX_BUTTON_NAME_LENGTH
      ? t('documents.form.sendTo', { name: firstRecipient.name })
      : t('documents.form.send');
  }

  return (
    <Screen
      kind="form"
      title={getTitle()}
      headerAction={
        isDraft ? (
          <IconButton icon="trash-outline" label={t('documents.form.deleteDraft')} onPress={confirmDraftDeletion} />
        ) : undefined
      }
      toolbar={isUploading && <UploadProgress fraction={uploadProgress} />}
    >
      <ScrollContent>
        <ContentFields form={form} attachmentField={attachmentField} />
        <RoutingOptions control={control} />
        <RecipientsField control={control} mode={mode} />
        <IconText icon="shield-checkmark-outline" variant="caption">
          {t('documents.form.securityNotice')}
        </IconText>
      </ScrollContent>
      <BottomBar>
        <Button
          variant="secondary"
          grow={1}
          label={t('documents.form.saveDraft')}
          isDisabled={isUploading}
          onPress={submitDraft}
        />
        <Button grow={4} label={getSendLabel()} isDisabled={isUploading} onPress={submitRouting} />
      </BottomBar>
    </Screen>
  );
}
