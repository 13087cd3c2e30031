import type { AccessSummary } from '@/services/api/generated';

export function AccessPassTile(_props: { summary: AccessSummary }): null {
  return null;
}

export function AccessManagerTiles(_props: { summary: AccessSummary }): null {
  return null;
}
