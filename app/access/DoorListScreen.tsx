import { useState, type ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import { DoorFormSheet } from '@/components/access/DoorFormSheet';
import {
  EmptyState,
  FloatingActionButton,
  IconContainer,
  ListCardSegment,
  ListRow,
  QueryView,
  Screen,
  SectionHeader,
  VirtualList,
} from '@/components/ui';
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
      <QueryView query={query}>
        {(doors) => (
          <VirtualList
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
            renderItem={({ item: door, index }) => (
              <ListCardSegment isFirst={index === 0} isLast={index === doors.length - 1} dividerInset={68}>
                <ListRow
                  leading={<IconContainer icon="key-outline" tone="success" />}
                  title={door.name}
                  isTitleStrong
                  subtitle={t('access.doors.grantCount', { count: door.grantCount })}
                  onPress={() => navigation.navigate('DoorDetail', { doorId: door.id })}
                />
              </ListCardSegment>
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
          isSubmitting={mutation.isPending}
          onSubmit={(fields) => mutation.mutate(fields, { onSuccess: showReaderKey })}
          onClose={() => setIsFormOpen(false)}
        />
      )}
      <FloatingActionButton label={t('access.doors.add')} onPress={() => setIsFormOpen(true)} />
    </Screen>
  );
}
