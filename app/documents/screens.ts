import type { ScreenRegistry } from '@/types/navigation';
import type { DocumentsRoutes } from '@/types/navigation/documents';

export const documentsScreens: ScreenRegistry<DocumentsRoutes> = {};
