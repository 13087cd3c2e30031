import type { ScreenRegistry } from '@/types/navigation';
import type { AuditRoutes } from '@/types/navigation/audit';

import { AuditLogScreen } from './AuditLogScreen';

export const auditScreens: ScreenRegistry<AuditRoutes> = { AuditLog: AuditLogScreen };
