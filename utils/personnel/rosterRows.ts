import type { RosterRowAction, RosterRowPreview } from '@/services/api/generated';

export function filterRows(rows: RosterRowPreview[], action: RosterRowAction): RosterRowPreview[] {
  return rows.filter((row) => row.action === action);
}

export function countRows(rows: RosterRowPreview[]): Record<RosterRowAction, number> {
  const counts = { add: 0, update: 0, unchanged: 0, conflict: 0, error: 0 };
  for (const row of rows) {
    counts[row.action] += 1;
  }
  return counts;
}
