import { useMutation } from '@tanstack/react-query';

import { useServices } from '@/hooks/useServices';
import type { MeetingDetail } from '@/services/api/generated';

export function useAddToCalendar(meeting: MeetingDetail): () => void {
  const { addCalendarEvent } = useServices();
  const mutation = useMutation({
    meta: { isReadOnly: true },
    mutationFn: () =>
      addCalendarEvent({
        title: meeting.title,
        location: meeting.place,
        notes: meeting.content,
        startDate: new Date(meeting.startAt),
        endDate: new Date(meeting.estimatedEndAt),
      }),
  });
  return () => mutation.mutate();
}
