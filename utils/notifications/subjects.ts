import type { NotificationKind } from '@/services/api/generated';

type SubjectType = 'document' | 'meeting' | 'menu' | 'vehicleRequest';

/** Return the type of the record that a notification's `subjectId` refers to. */
export function getSubjectType(kind: NotificationKind): SubjectType {
  if (kind.startsWith('document_')) {
    return 'document';
  }
  if (kind.startsWith('meeting_')) {
    return 'meeting';
  }
  return kind.startsWith('meal_') ? 'menu' : 'vehicleRequest';
}
