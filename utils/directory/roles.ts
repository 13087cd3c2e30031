import type { Role } from '@/services/api/generated';

/** The roles that an administrator grants. Everyone has `staff`. */
export const ADMIN_ROLES = ['officeAdmin', 'affairsManager'] as const satisfies Role[];

export function getAdminRoles({ roles }: { roles: Role[] }): Role[] {
  return ADMIN_ROLES.filter((role) => roles.includes(role));
}
