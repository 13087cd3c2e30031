import { isEqual } from 'date-fns/isEqual';

import type { MeetingAmendment, MeetingFields } from '@/services/api/generated';

/** The fields that an SMS notice states. */
type NoticeFields = Pick<MeetingFields, 'title' | 'startAt' | 'place'>;

export type NoticeChanges = Partial<NoticeFields>;

/** Return the form values that differ from those of `meeting`, or null if none does. */
export function findNoticeChanges(
  meeting: NoticeFields,
  { title, startAt, place }: MeetingAmendment & { title?: string },
): NoticeChanges | null {
  const changes: NoticeChanges = {};
  if (title && title.trim() !== meeting.title) {
    changes.title = title;
  }
  if (startAt && !isEqual(startAt, meeting.startAt)) {
    changes.startAt = startAt;
  }
  if (place && place.trim() !== meeting.place) {
    changes.place = place;
  }
  return Object.keys(changes).length > 0 ? changes : null;
}
