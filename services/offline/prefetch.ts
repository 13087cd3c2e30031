import { getAgencyOptions, getHomeOptions } from '@/services/api/generated/@tanstack/react-query.gen';
import type { AppServices } from '@/services/appServices';
import { directoryOptions } from '@/services/directory/queries';

/** A query that an action or a notification has invalidated is fetched regardless of its age. */
const PREFETCH_OPTIONS = { staleTime: 10 * 60_000, retry: false };

/** Fetch what a user needs after a cold start without a connection. */
export async function prefetchOfflineData({ queryClient }: AppServices): Promise<void> {
  await Promise.all([
    queryClient.query({ ...getHomeOptions(), ...PREFETCH_OPTIONS }),
    queryClient.query({ ...getAgencyOptions(), ...PREFETCH_OPTIONS }),
    queryClient.query({ ...directoryOptions, ...PREFETCH_OPTIONS }),
  ]);
}
