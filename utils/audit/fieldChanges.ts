import { audit } from '@/locales/zh-CN/audit';
import type { AuditEventResponse, AuditField } from '@/services/api/generated';

export type FieldLabelKey = keyof typeof audit.fields;

/** A value that was only created has no `before`, and one that was only removed has no `after`. */
export interface FieldChange {
  field: FieldLabelKey;
  before?: unknown;
  after?: unknown;
}

const DISPLAY_ORDER = Object.keys(audit.fields) as AuditField[];

/** Return an event's fields in display order, without those that are empty before and after. */
export function listFieldChanges({
  action,
  before,
  after,
}: Pick<AuditEventResponse, 'action' | 'before' | 'after'>): FieldChange[] {
  // Chinese has one word for the name of a person and another for the name of anything else.
  const nameField: FieldLabelKey = action.startsWith('person_') ? 'name' : 'entityName';
  return DISPLAY_ORDER.filter((field) => !isEmptyValue(before[field]) || !isEmptyValue(after[field])).map((field) => ({
    field: field === 'name' ? nameField : field,
    before: before[field],
    after: after[field],
  }));
}

export function isEmptyValue(value: unknown): boolean {
  return value === undefined || value === null || value === '';
}
