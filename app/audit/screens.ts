import type { ScreenRegistry } from '@/types/navigation';
import type { AuditRoutes } from '@/types/navigation/audit';

export const auditScreens: ScreenRegistry<AuditRoutes> = {};
