import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import { EmptyState, ListCard, ScrollContent, SwitchRow } from '@/components/ui';
import type { FileDisplay } from '@/hooks/documents/useFileDisplay';

interface RenderFailureProps {
  fileDisplay: FileDisplay;
  hasPendingStep: boolean;
}

/** The failure can be permanent on this phone, so a pending step can also be completed from a paper copy. */
export function RenderFailure({ fileDisplay, hasPendingStep }: RenderFailureProps): ReactElement {
  const { t } = useTranslation();
  const { uriQuery, reloadFile, isReadOnPaper, setIsReadOnPaper } = fileDisplay;
  return (
    <ScrollContent>
      <EmptyState
        icon="alert-circle-outline"
        iconColor="error"
        title={t('documents.viewer.failedTitle')}
        message={t('documents.viewer.failedMessage')}
        action={{
          label: t('common.retry'),
          icon: 'refresh',
          variant: 'primary',
          isLoading: uriQuery.isFetching,
          onPress: reloadFile,
        }}
      />
      {hasPendingStep && (
        <ListCard>
          <SwitchRow title={t('documents.viewer.readOnPaper')} value={isReadOnPaper} onChange={setIsReadOnPaper} />
        </ListCard>
      )}
    </ScrollContent>
  );
}
