import type { NotificationKind } from '@/services/api/generated';

type SubjectType = 'document' | 'meeting' | 'vehicleRequest';

/** Return the type of the record that a notification's `subjectId` refers to. */
export function getSubjectType(kind: NotificationKind): SubjectType {
  if (kind.startsWith('document_')) {
    return 'document';
  }
  return kind.startsWith('meeting_') ? 'meeting' : 'vehicleRequest';
}
