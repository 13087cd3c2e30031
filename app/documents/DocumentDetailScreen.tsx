import { useFocusEffect } from '@react-navigation/native';
import { useCallback, useState, type ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import { DocumentLoader } from '@/components/documents/DocumentLoader';
import { DocumentView } from '@/components/documents/detail/DocumentView';
import { RoutingForm } from '@/components/documents/form/RoutingForm';
import { useDocumentDetail } from '@/hooks/documents/useDocumentQueries';
import { useServices } from '@/hooks/useServices';
import type { StackScreenProps } from '@/types/navigation';

export function DocumentDetailScreen({ route }: StackScreenProps<'DocumentDetail'>): ReactElement {
  const { t } = useTranslation();
  const { display } = useServices();
  useFocusEffect(useCallback(() => display.blockScreenshots(), [display]));

  // Sending a draft changes its state, and its form must stay mounted to report the result.
  // A cached draft does not count until it is refetched, because it may have been sent since.
  const { data, isFetching } = useDocumentDetail(route.params.documentId);
  const [wasDraft, setWasDraft] = useState(false);
  if (!wasDraft && !isFetching && data?.state === 'draft') {
    setWasDraft(true);
  }

  return (
    <DocumentLoader documentId={route.params.documentId} title={t('documents.detail.title')}>
      {(document) =>
        wasDraft || document.state === 'draft' ? (
          <RoutingForm source={document} />
        ) : (
          <DocumentView key={document.id} document={document} />
        )
      }
    </DocumentLoader>
  );
}
