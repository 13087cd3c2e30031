import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import { DocumentLoader } from '@/components/documents/DocumentLoader';
import { RoutingForm } from '@/components/documents/form/RoutingForm';
import type { StackScreenProps } from '@/types/navigation';

export function DocumentFormScreen({ route }: StackScreenProps<'DocumentForm'>): ReactElement {
  const { t } = useTranslation();
  if (!route.params) {
    return <RoutingForm />;
  }
  return (
    <DocumentLoader documentId={route.params.sourceId} kind="form" title={t('documents.form.title')}>
      {(source) => <RoutingForm source={source} />}
    </DocumentLoader>
  );
}
