import { useState, type ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import { DoorFormSheet } from '@/components/access/DoorFormSheet';
import {
  EmptyState,
  FloatingActionButton,
  IconContainer,
  ListRow,
  QueryView,
  Screen,
  SectionHeader,
  VirtualListCard,
} from '@/components/ui';
import { dividerInsets } from '@/constants/theme';
import { useCreateDoor, useDoors } from '@/hooks/access/useDoors';
import type { DoorWithReaderKey } from '@/services/api/generated';
import type { StackScreenProps } from '@/types/navigation';

export function DoorListScreen({ navigation }: StackScreenProps<'DoorList'>): ReactElement {
  const { t } = useTranslation();
  const query = useDoors();
  const mutation = useCreateDoor();
  const [isFormOpen, setIsFormOpen] = useState(false);

  function showReaderKey(door: DoorWithReaderKey): void {
    setIsFormOpen(false);
    navigation.navigate('ReaderKey', { door });
  }

  return (
    <Screen title={t('access.doors.title')}>
      <QueryView query={query} skeleton="avatarRows">
        {(doors) => (
          <VirtualListCard
            items={doors}
            query={query}
            keyExtractor={(door) => door.id}
            header={
              doors.length > 0 ? (
                <SectionHeader
                  title={t('access.log.allDoors')}
                  trailing={t('access.doorCount', { count: doors.length })}
                />
              ) : undefined
            }
            dividerInset={dividerInsets.avatar}
            renderRow={(door) => (
              <ListRow
                leading={<IconContainer icon="key-outline" tone="success" />}
                title={door.name}
                isTitleStrong
                subtitle={t('access.doors.grantCount', { count: door.grantCount })}
                onPress={() => navigation.navigate('DoorDetail', { doorId: door.id })}
              />
            )}
            emptyState={
              <EmptyState
                icon="key-outline"
                title={t('access.doors.emptyTitle')}
                message={t('access.doors.emptyMessage')}
              />
            }
          />
        )}
      </QueryView>
      {isFormOpen && (
        <DoorFormSheet
          title={t('access.doors.add')}
          mutation={mutation}
          onSuccess={showReaderKey}
          onClose={() => setIsFormOpen(false)}
        />
      )}
      <FloatingActionButton label={t('access.doors.add')} onPress={() => setIsFormOpen(true)} />
    </Screen>
  );
}
