import type { TFunction } from 'i18next';

import type { RosterConflict, RosterConflictKind, RosterResolution, RosterRowPreview } from '@/services/api/generated';
import { formatPhone } from '@/utils/phone';
import { joinDetails } from '@/utils/text';

export type ConflictDecision = RosterResolution | 'handover' | 'skip';

export function formatDepartmentPath(path: string[] | null): string {
  return path?.join('/') ?? '';
}

/** Return the number on one line, and the department and the title on the next. */
export function formatPersonDetails(
  { phone, title }: { phone: string | null; title: string | null },
  department: string,
): string {
  return `${formatPhone(phone)}\n${joinDetails(department, title)}`.trim();
}

/** Group a value that has only digits. Any other value, such as `1.99E+10`, is shown as written. */
export function formatPhoneCell(phone: string): string {
  return /^\d+$/.test(phone) ? formatPhone(phone) : phone;
}

export function formatRowLocation(t: TFunction, { sheetName, rowNumber }: RosterRowPreview): string {
  return t(sheetName ? 'personnel.roster.sheetRow' : 'personnel.roster.row', { sheetName, rowNumber });
}

/** Return an empty string for a row without an error. `rows` is the whole preview. */
export function formatRowError(t: TFunction, row: RosterRowPreview, rows: RosterRowPreview[]): string {
  if (!row.errorCode) {
    return '';
  }
  const duplicateRow = row.duplicateRowIndex === null ? undefined : rows[row.duplicateRowIndex];
  return t(`personnel.rowErrors.${row.errorCode}`, { location: duplicateRow && formatRowLocation(t, duplicateRow) });
}

export function formatConflict(t: TFunction, { kind, person }: RosterConflict): string {
  return t(`personnel.conflicts.causes.${kind}`, { name: person.name });
}

/** Return the decision's key in `personnel.decisions`. A correction means something else for each kind of conflict. */
export function getDecisionKey(
  kind: RosterConflictKind,
  decision: ConflictDecision,
): Exclude<ConflictDecision, 'correction'> | `correction.${RosterConflictKind}` {
  return decision === 'correction' ? `correction.${kind}` : decision;
}
