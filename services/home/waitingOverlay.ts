/** Applies the waiting actions to Home's figures. The cached lists tell which records each figure counts. */
import type { InfiniteData, QueryClient, QueryKey } from '@tanstack/react-query';

import type {
  DiningSummary,
  DocumentResponse,
  DocumentsSummary,
  HomeResponse,
  MeetingListItem,
  MeetingsSummary,
  VehicleRequestResponse,
  VehiclesSummary,
} from '@/services/api/generated';
import {
  listDocumentsInfiniteQueryKey,
  listMeetingsInfiniteQueryKey,
  listMenusQueryKey,
  listVehicleRequestsInfiniteQueryKey,
} from '@/services/api/generated/@tanstack/react-query.gen';
import { flattenPages } from '@/services/api/paging';
import type { MenuList } from '@/services/dining/queries';
import { selectWaitingActions, type OverlaidActions } from '@/services/offline/actionQueue';
import { toIsoDate, hasElapsed } from '@/utils/dates';

type CountedRequest = Pick<VehicleRequestResponse, 'id' | 'state' | 'startAt'>;

interface OverlaySources {
  queue: OverlaidActions;
  queryClient: QueryClient;
}

function getCachedItems<Item>(queryClient: QueryClient, queryKey: QueryKey): Item[] {
  const data = queryClient.getQueryData<InfiniteData<{ items: Item[] }>>(queryKey);
  return data ? flattenPages(data) : [];
}

/** Return `serverCount` without those of `countedItems` whose id is in `resolvedIds`. */
function countUnresolved(serverCount: number, countedItems: { id: string }[], resolvedIds: string[]): number {
  const resolvedCount = countedItems.filter(({ id }) => resolvedIds.includes(id)).length;
  // If Home was refetched before the list, `serverCount` excludes the resolved items already.
  return resolvedCount > 0 ? Math.max(serverCount, countedItems.length) - resolvedCount : serverCount;
}

function overlayDocuments(documents: DocumentsSummary, { queue, queryClient }: OverlaySources): DocumentsSummary {
  const readIds = selectWaitingActions(queue, 'markStepRead').map(({ payload }) => payload.documentId);
  const toRead = getCachedItems<DocumentResponse>(
    queryClient,
    listDocumentsInfiniteQueryKey({ query: { tab: 'toRead' } }),
  );
  const overdue = toRead.filter(({ dueAt }) => hasElapsed(dueAt, Date.now()));
  return {
    ...documents,
    pendingReadCount: countUnresolved(documents.pendingReadCount, toRead, readIds),
    overdueCount: countUnresolved(documents.overdueCount, overdue, readIds),
  };
}

function overlayMeetings(meetings: MeetingsSummary, { queue, queryClient }: OverlaySources): MeetingsSummary {
  const respondedIds = selectWaitingActions(queue, 'respondToMeeting').map(({ payload }) => payload.meetingId);
  const unconfirmed = getCachedItems<MeetingListItem>(
    queryClient,
    listMeetingsInfiniteQueryKey({ query: { tab: 'unconfirmed' } }),
  );
  return { ...meetings, unconfirmedCount: countUnresolved(meetings.unconfirmedCount, unconfirmed, respondedIds) };
}

function overlayDining(dining: DiningSummary, { queue, queryClient }: OverlaySources): DiningSummary {
  const waitingBookings = new Map(
    selectWaitingActions(queue, 'setMealBooking').map(({ payload }) => [payload.menuId, payload.state === 'booked']),
  );
  const menus = queryClient.getQueryData<MenuList>(listMenusQueryKey())?.menus ?? [];
  const today = toIsoDate(Date.now());
  const todayMenus = menus.filter(({ date }) => date === today);
  if (!todayMenus.some(({ id }) => waitingBookings.has(id))) {
    return dining;
  }
  return {
    ...dining,
    todayMealCount: todayMenus.filter(({ id, isBooked }) => waitingBookings.get(id) ?? isBooked).length,
  };
}

function overlayVehicles(vehicles: VehiclesSummary, { queue, queryClient }: OverlaySources): VehiclesSummary {
  const createdIds = selectWaitingActions(queue, 'createVehicleRequest').map(({ id }) => id);
  const closedIds = [
    ...selectWaitingActions(queue, 'cancelVehicleRequest'),
    ...selectWaitingActions(queue, 'completeVehicleRequest'),
  ].map(({ payload }) => payload.requestId);
  if (createdIds.length === 0 && closedIds.length === 0) {
    return vehicles;
  }

  function listOpenRequests(scope: 'requester' | 'driver', state: CountedRequest['state']): CountedRequest[] {
    const queryKey = listVehicleRequestsInfiniteQueryKey({ query: { scope, tab: 'open' } });
    return getCachedItems<CountedRequest>(queryClient, queryKey).filter(
      (request) => request.state === state && !closedIds.includes(request.id),
    );
  }

  // After a lost response, a request is both in the list and in the queue.
  const pendingIds = new Set([
    ...listOpenRequests('requester', 'pending').map(({ id }) => id),
    ...createdIds.filter((id) => !closedIds.includes(id)),
  ]);
  const startTimes = listOpenRequests('requester', 'approved').map(({ startAt }) => startAt);
  return {
    ...vehicles,
    pendingCount: pendingIds.size,
    nextStartAt: startTimes.sort().find((startAt) => vehicles.nextStartAt && startAt >= vehicles.nextStartAt) ?? null,
    assignedCount: listOpenRequests('driver', 'approved').length,
  };
}

export function overlayHomeSummary(summary: HomeResponse, sources: OverlaySources): HomeResponse {
  const meetings = overlayMeetings(summary.meetings, sources);
  const dining = overlayDining(summary.dining, sources);
  return {
    ...summary,
    unconfirmedMeetingCount: meetings.unconfirmedCount,
    todayMealCount: dining.todayMealCount,
    documents: overlayDocuments(summary.documents, sources),
    meetings,
    dining,
    vehicles: overlayVehicles(summary.vehicles, sources),
  };
}
