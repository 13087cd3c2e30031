import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import { EmptyState, QueryView, Screen, type ScreenProps } from '@/components/ui';
import { useDocumentDetail } from '@/hooks/documents/useDocumentQueries';
import { isAccessDenied } from '@/services/api/errors';
import type { DocumentDetail } from '@/services/api/generated';

interface DocumentLoaderProps extends Pick<ScreenProps, 'title' | 'kind'> {
  documentId: string;
  /** Renders its own `Screen`, whose header depends on the document. */
  children: (document: DocumentDetail) => ReactElement;
}

/** Show a plain screen with the loading, offline or error state until the document is available. */
export function DocumentLoader({ documentId, children, ...screenProps }: DocumentLoaderProps): ReactElement {
  const { t } = useTranslation();
  const query = useDocumentDetail(documentId);
  if (isAccessDenied(query.error)) {
    return (
      <Screen {...screenProps}>
        <EmptyState
          icon="lock-closed-outline"
          iconColor="textSecondary"
          title={t('documents.detail.unavailableTitle')}
          message={t('documents.detail.unavailableMessage')}
        />
      </Screen>
    );
  }
  if (query.data) {
    return children(query.data);
  }
  return (
    <Screen {...screenProps}>
      <QueryView query={query} skeleton={screenProps.kind === 'form' ? 'form' : 'detail'}>
        {children}
      </QueryView>
    </Screen>
  );
}
