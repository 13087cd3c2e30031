import { useFocusEffect } from '@react-navigation/native';
import { useCallback, type ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import { DocumentLoader } from '@/components/documents/DocumentLoader';
import { DocumentView } from '@/components/documents/detail/DocumentView';
import { RoutingForm } from '@/components/documents/form/RoutingForm';
import { useServices } from '@/hooks/useServices';
import type { StackScreenProps } from '@/types/navigation';

export function DocumentDetailScreen({ route }: StackScreenProps<'DocumentDetail'>): ReactElement {
  const { t } = useTranslation();
  const { display } = useServices();
  useFocusEffect(useCallback(() => display.blockScreenshots(), [display]));

  return (
    <DocumentLoader documentId={route.params.documentId} title={t('documents.detail.title')}>
      {(document) =>
        document.state === 'draft' ? (
          <RoutingForm source={document} />
        ) : (
          <DocumentView key={document.id} document={document} />
        )
      }
    </DocumentLoader>
  );
}
