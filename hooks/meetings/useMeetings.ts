import { useIsFocused } from '@react-navigation/native';
import { useInfiniteQuery, useQuery, type UseInfiniteQueryResult, type UseQueryResult } from '@tanstack/react-query';

import type {
  AttendanceReport,
  MeetingDetail,
  MeetingListItem,
  MeetingTab,
  MeetingTally,
  PersonSummary,
  SmsPreview,
} from '@/services/api/generated';
import {
  getAttendanceReportOptions,
  getMeetingOptions,
  getMeetingTallyOptions,
  listMeetingInviteesOptions,
  listMeetingsInfiniteOptions,
  previewMeetingNoticeOptions,
} from '@/services/api/generated/@tanstack/react-query.gen';
import { flattenPages, pagingOptions } from '@/services/api/paging';

const TALLY_REFETCH_INTERVAL_MS = 4000;

export function useMeetingList(tab: MeetingTab): UseInfiniteQueryResult<MeetingListItem[]> {
  return useInfiniteQuery({
    ...listMeetingsInfiniteOptions({ query: { tab } }),
    ...pagingOptions,
    select: flattenPages,
  });
}

export function useMeeting(meetingId: string): UseQueryResult<MeetingDetail> {
  return useQuery(getMeetingOptions({ path: { meeting_id: meetingId } }));
}

export function useInvitees(meetingId: string): UseQueryResult<PersonSummary[]> {
  return useQuery(listMeetingInviteesOptions({ path: { meeting_id: meetingId } }));
}

export function useNoticePreview(meetingId: string): UseQueryResult<SmsPreview> {
  return useQuery(previewMeetingNoticeOptions({ path: { meeting_id: meetingId } }));
}

/** Refetches while its screen is visible. */
export function useTally(meetingId: string): UseQueryResult<MeetingTally> {
  const isFocused = useIsFocused();
  return useQuery({
    ...getMeetingTallyOptions({ path: { meeting_id: meetingId } }),
    refetchInterval: isFocused && TALLY_REFETCH_INTERVAL_MS,
  });
}

/** Not cached, so that an outdated text is never copied. */
export function useAttendanceReport(meetingId: string): UseQueryResult<AttendanceReport> {
  return useQuery({ ...getAttendanceReportOptions({ path: { meeting_id: meetingId } }), gcTime: 0 });
}
