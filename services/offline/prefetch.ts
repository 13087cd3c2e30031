import type { QueryClient } from '@tanstack/react-query';

import { accessPassOptions } from '@/services/access/queries';
import type {
  InboxTab,
  MeetingListItem,
  MeetingTab,
  VehicleRequestScope,
  VehicleRequestTab,
} from '@/services/api/generated';
import {
  getAgencyOptions,
  getHomeOptions,
  getMeetingOptions,
  listMeetingsInfiniteOptions,
  listNotificationsInfiniteOptions,
  listPendingStepsOptions,
  listVehicleRequestsInfiniteOptions,
} from '@/services/api/generated/@tanstack/react-query.gen';
import { flattenPages, pagingOptions } from '@/services/api/paging';
import type { AppServices } from '@/services/appServices';
import { buildMenusOptions } from '@/services/dining/queries';
import { directoryOptions } from '@/services/directory/queries';
import { getInboxOptions } from '@/services/documents/queries';

/** A query that an action or a notification has invalidated is fetched regardless of its age. */
const PREFETCH_OPTIONS = { staleTime: 10 * 60_000, retry: false };
const PAGED_PREFETCH_OPTIONS = { ...PREFETCH_OPTIONS, ...pagingOptions };

const INBOX_TABS: InboxTab[] = ['toRead', 'toSign', 'sent', 'done'];
const MEETING_TABS: MeetingTab[] = ['upcoming', 'unconfirmed'];
const VEHICLE_REQUEST_TABS: VehicleRequestTab[] = ['open', 'closed'];

async function prefetchInbox(queryClient: QueryClient): Promise<void> {
  for (const tab of INBOX_TABS) {
    await queryClient.infiniteQuery({ ...getInboxOptions(tab), ...PREFETCH_OPTIONS });
  }
}

async function prefetchMeetings(queryClient: QueryClient): Promise<void> {
  for (const tab of MEETING_TABS) {
    const listOptions = listMeetingsInfiniteOptions({ query: { tab } });
    const meetings = await queryClient.infiniteQuery({
      ...listOptions,
      ...PAGED_PREFETCH_OPTIONS,
      select: flattenPages<MeetingListItem>,
    });
    for (const { id } of meetings.filter(({ invitation }) => invitation)) {
      await queryClient.query({ ...getMeetingOptions({ path: { meeting_id: id } }), ...PREFETCH_OPTIONS });
    }
  }
}

async function prefetchVehicleRequests(queryClient: QueryClient, scope: VehicleRequestScope): Promise<void> {
  for (const tab of VEHICLE_REQUEST_TABS) {
    const listOptions = listVehicleRequestsInfiniteOptions({ query: { scope, tab } });
    await queryClient.infiniteQuery({ ...listOptions, ...PAGED_PREFETCH_OPTIONS });
  }
}

/** Fetch what a user needs after a cold start without a connection. */
export async function prefetchOfflineData({ queryClient }: AppServices): Promise<void> {
  const home = await queryClient.query({ ...getHomeOptions(), ...PREFETCH_OPTIONS });
  await Promise.all([
    queryClient.query({ ...getAgencyOptions(), ...PREFETCH_OPTIONS }),
    queryClient.query({ ...directoryOptions, ...PREFETCH_OPTIONS }),
    queryClient.query({ ...listPendingStepsOptions(), ...PREFETCH_OPTIONS }),
    queryClient.query({ ...buildMenusOptions(), ...PREFETCH_OPTIONS }),
    queryClient.query({ ...accessPassOptions, ...PREFETCH_OPTIONS }),
    queryClient.infiniteQuery({ ...listNotificationsInfiniteOptions(), ...PAGED_PREFETCH_OPTIONS }),
    prefetchInbox(queryClient),
    prefetchMeetings(queryClient),
    prefetchVehicleRequests(queryClient, 'requester'),
    home.vehicles.isDriver && prefetchVehicleRequests(queryClient, 'driver'),
  ]);
}
