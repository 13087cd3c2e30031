import type { VehiclesSummary } from '@/services/api/generated';

export function VehicleTiles(_props: { summary: VehiclesSummary }): null {
  return null;
}

export function VehicleManagerTiles(_props: { summary: VehiclesSummary }): null {
  return null;
}
