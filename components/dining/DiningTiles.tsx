import type { DiningSummary } from '@/services/api/generated';

export function DiningTile(_props: { summary: DiningSummary }): null {
  return null;
}

export function DiningManagerTiles(_props: { summary: DiningSummary }): null {
  return null;
}
