import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import { Icon, ListCard, ListRow } from '@/components/ui';
import { dividerInsets } from '@/constants/theme';
import { useDeleteDraft } from '@/hooks/meetings/useDraftMutations';
import { requestConfirmation } from '@/services/feedback';

interface DraftActionsProps {
  meetingId: string;
  onEdit: () => void;
  onDeleted: () => void;
}

export function DraftActions({ meetingId, onEdit, onDeleted }: DraftActionsProps): ReactElement {
  const { t } = useTranslation();
  const deleteDraft = useDeleteDraft(meetingId);

  async function confirmDeletion(): Promise<void> {
    const isConfirmed = await requestConfirmation({
      title: t('meetings.draft.deleteTitle'),
      message: t('meetings.draft.deleteMessage'),
      confirmLabel: t('common.delete'),
      isDestructive: true,
    });
    if (isConfirmed) {
      deleteDraft.mutate(undefined, { onSuccess: () => onDeleted() });
    }
  }

  return (
    <ListCard dividerInset={dividerInsets.icon}>
      <ListRow icon="create-outline" title={t('meetings.form.editTitle')} onPress={onEdit} />
      <ListRow
        leading={<Icon name="trash-outline" color="error" />}
        title={t('meetings.draft.delete')}
        titleColor="error"
        hasChevron={false}
        isDisabled={deleteDraft.isPending}
        onPress={confirmDeletion}
      />
    </ListCard>
  );
}
