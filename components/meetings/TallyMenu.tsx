import { useNavigation } from '@react-navigation/native';
import { useState, type ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import { PersonPicker } from '@/components/people/PersonPicker';
import { ActionSheet, IconButton, type SheetAction } from '@/components/ui';
import { useAddInvitees, useCancelMeeting } from '@/hooks/meetings/useMeetingChanges';
import type { MeetingAction, MeetingTally } from '@/services/api/generated';
import { listInvitations } from '@/utils/meetings/tally';

export function TallyMenu({ tally }: { tally: MeetingTally }): ReactElement {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const { id: meetingId, allowedActions } = tally.meeting;
  const addInvitees = useAddInvitees(meetingId);
  const cancelMeeting = useCancelMeeting(meetingId);
  const [openModal, setOpenModal] = useState<'menu' | 'picker' | null>(null);
  const closeModal = (): void => setOpenModal(null);
  const invitedIds = new Set(listInvitations(tally).map((invitation) => invitation.personId));
  // A selection that failed or was not confirmed is offered again.
  const unsentPersonIds = addInvitees.variables?.personIds?.filter((id) => !invitedIds.has(id));

  const actions: (SheetAction & { requiredAction?: MeetingAction })[] = [
    {
      label: t('meetings.detail.title'),
      icon: 'reader-outline',
      onPress: () => navigation.navigate('MeetingDetail', { meetingId }, { pop: true }),
    },
    {
      label: t('meetings.report.title'),
      icon: 'clipboard-outline',
      onPress: () => navigation.navigate('MeetingReport', { meetingId }),
    },
    {
      label: t('meetings.invitees.add'),
      icon: 'person-add-outline',
      requiredAction: 'addInvitees',
      onPress: () => setOpenModal('picker'),
    },
    {
      label: t('meetings.amendment.action'),
      icon: 'swap-horizontal-outline',
      requiredAction: 'amend',
      onPress: () => navigation.navigate('MeetingAmendment', { meetingId }),
    },
    {
      label: t('meetings.form.copy'),
      icon: 'copy-outline',
      onPress: () => navigation.navigate('MeetingForm', { mode: 'copy', meetingId }),
    },
    {
      label: t('meetings.changes.cancel.confirm'),
      icon: 'close-circle-outline',
      requiredAction: 'cancel',
      isDestructive: true,
      onPress: () => cancelMeeting.mutate(),
    },
  ];

  return (
    <>
      <IconButton
        icon="ellipsis-horizontal"
        color="textPrimary"
        label={t('common.more')}
        onPress={() => setOpenModal('menu')}
      />
      {openModal === 'menu' && (
        <ActionSheet
          title={t('common.more')}
          actions={actions.filter(({ requiredAction }) => !requiredAction || allowedActions.includes(requiredAction))}
          onClose={closeModal}
        />
      )}
      {openModal === 'picker' && (
        <PersonPicker
          title={t('meetings.invitees.add')}
          mode="multiple"
          allowsDepartments
          initialPersonIds={unsentPersonIds}
          getDisabledReason={(person) =>
            invitedIds.has(person.id) ? t('meetings.invitees.alreadyInvited') : undefined
          }
          onConfirm={(people) =>
            people.length > 0 && addInvitees.mutate({ personIds: people.map((person) => person.id) })
          }
          onClose={closeModal}
        />
      )}
    </>
  );
}
