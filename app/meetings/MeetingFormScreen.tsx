import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import { MeetingForm } from '@/components/meetings/MeetingForm';
import { QueryView, Screen } from '@/components/ui';
import { useInvitees, useMeeting } from '@/hooks/meetings/useMeetings';
import type { StackScreenProps } from '@/types/navigation';

const EMPTY_VALUES = { title: '', startAt: '', place: '', content: '', personIds: [] };

export function MeetingFormScreen({ navigation, route: { params } }: StackScreenProps<'MeetingForm'>): ReactElement {
  const { t } = useTranslation();
  const isEditing = params?.mode === 'edit';

  function showPreview(meetingId: string): void {
    // Going back from the preview then leads to the only tab that lists drafts.
    if (!isEditing) {
      navigation.popTo('Tabs', { screen: 'Meetings', params: { tab: 'created' } });
    }
    navigation.navigate('MeetingPreview', { meetingId }, { pop: true });
  }

  return (
    <Screen kind="form" title={t(isEditing ? 'meetings.form.editTitle' : 'meetings.form.createTitle')}>
      {params ? (
        <PrefilledForm meetingId={params.meetingId} isEditing={isEditing} onSaved={showPreview} />
      ) : (
        <MeetingForm values={EMPTY_VALUES} onSaved={showPreview} />
      )}
    </Screen>
  );
}

interface PrefilledFormProps {
  meetingId: string;
  /** If false, the meeting is copied to a new draft without its time. */
  isEditing: boolean;
  onSaved: (meetingId: string) => void;
}

function PrefilledForm({ meetingId, isEditing, onSaved }: PrefilledFormProps): ReactElement {
  const meetingQuery = useMeeting(meetingId);
  const inviteesQuery = useInvitees(meetingId);
  return (
    <QueryView query={meetingQuery} skeleton="form">
      {(meeting) => (
        <QueryView query={inviteesQuery} skeleton="form">
          {(invitees) => (
            <MeetingForm
              draft={isEditing ? meeting : undefined}
              values={{
                title: meeting.title,
                startAt: isEditing ? meeting.startAt : '',
                place: meeting.place,
                content: meeting.content,
                personIds: invitees.filter((person) => person.active).map((person) => person.id),
              }}
              onSaved={onSaved}
            />
          )}
        </QueryView>
      )}
    </QueryView>
  );
}
