import { useNavigation } from '@react-navigation/native';
import { useState, type ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import { ListCard, ListRow } from '@/components/ui';
import { useRenameDoor, useRotateReaderKey } from '@/hooks/access/useDoors';
import { useDateFormatter } from '@/hooks/useDateFormatter';
import type { DoorOverview } from '@/services/api/generated';
import { requestConfirmation } from '@/services/feedback';

import { DoorFormSheet } from './DoorFormSheet';

export function DoorSettingsCard({ door }: { door: DoorOverview }): ReactElement {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const { formatInstant } = useDateFormatter();
  const renameMutation = useRenameDoor(door.id);
  const rotateMutation = useRotateReaderKey(door.id);
  const [isRenaming, setIsRenaming] = useState(false);
  const closeForm = (): void => setIsRenaming(false);

  async function confirmRotation(): Promise<void> {
    const isConfirmed = await requestConfirmation({
      title: t('access.readerKey.rotateTitle'),
      message: t('access.readerKey.rotateMessage', { name: door.name }),
      confirmLabel: t('access.readerKey.rotateConfirm'),
      isDestructive: true,
    });
    if (isConfirmed) {
      rotateMutation.mutate(undefined, { onSuccess: (result) => navigation.navigate('ReaderKey', { door: result }) });
    }
  }

  return (
    <>
      <ListCard>
        <ListRow title={t('access.doors.name')} value={door.name} onPress={() => setIsRenaming(true)} />
        <ListRow
          title={t('access.doors.lastHeartbeat')}
          value={door.lastHeartbeatAt ? formatInstant(door.lastHeartbeatAt) : t('access.doors.noHeartbeat')}
        />
        <ListRow title={t('access.readerKey.rotate')} isDisabled={rotateMutation.isPending} onPress={confirmRotation} />
      </ListCard>
      {isRenaming && (
        <DoorFormSheet
          title={t('access.doors.rename')}
          initialName={door.name}
          mutation={renameMutation}
          onSuccess={closeForm}
          onClose={closeForm}
        />
      )}
    </>
  );
}
