import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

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
import { useInviteeGroups } from '@/hooks/meetings/useInviteeGroups';
import type { StackScreenProps } from '@/types/navigation';

export function InviteeGroupListScreen({ navigation }: StackScreenProps<'InviteeGroupList'>): ReactElement {
  const { t } = useTranslation();
  const query = useInviteeGroups();
  return (
    <Screen title={t('meetings.groups.title')}>
      <QueryView query={query} skeleton="avatarRows">
        {(groups) => (
          <VirtualListCard
            items={groups}
            query={query}
            header={groups.length > 0 ? <SectionHeader title={t('meetings.groups.sharedHint')} /> : undefined}
            dividerInset={dividerInsets.avatar}
            keyExtractor={(group) => group.id}
            renderRow={(group) => (
              <ListRow
                leading={<IconContainer icon="people-outline" tone="indigo" />}
                title={group.name}
                isTitleStrong
                subtitle={t('common.personCount', { count: group.personIds.length })}
                onPress={() => navigation.navigate('InviteeGroupForm', group)}
              />
            )}
            emptyState={
              <EmptyState
                icon="people-outline"
                title={t('meetings.groups.emptyTitle')}
                message={t('meetings.groups.emptyMessage')}
              />
            }
          />
        )}
      </QueryView>
      <FloatingActionButton
        label={t('meetings.groups.create')}
        onPress={() => navigation.navigate('InviteeGroupForm', {})}
      />
    </Screen>
  );
}
