import type { DirectorySummary } from '@/services/api/generated';

export function DirectoryTile(_props: { summary: DirectorySummary }): null {
  return null;
}

export function DirectoryAdminTiles(_props: { summary: DirectorySummary }): null {
  return null;
}
