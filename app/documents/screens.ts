import type { ScreenRegistry } from '@/types/navigation';
import type { DocumentsRoutes } from '@/types/navigation/documents';

import { DelegationScreen } from './DelegationScreen';
import { DocumentDetailScreen } from './DocumentDetailScreen';
import { DocumentFormScreen } from './DocumentFormScreen';

export const documentsScreens: ScreenRegistry<DocumentsRoutes> = {
  DocumentDetail: DocumentDetailScreen,
  DocumentForm: DocumentFormScreen,
  Delegation: DelegationScreen,
};
