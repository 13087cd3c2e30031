import { useState, type ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import { RosterButtons } from '@/components/directory/RosterButtons';
import { NoPeopleState } from '@/components/people/NoPeopleState';
import { PeopleList } from '@/components/people/PeopleList';
import { PeopleSearchField } from '@/components/people/PeopleSearchField';
import { ChipTabs, FloatingActionButton, QueryView, Screen, SectionHeader, type ListRowProps } from '@/components/ui';
import { useDirectory } from '@/hooks/directory/useDirectory';
import { useDeactivatedPeople } from '@/hooks/directory/usePersonAdmin';
import type { PersonResponse } from '@/services/api/generated';
import type { StackScreenProps } from '@/types/navigation';
import { getAdminRoles } from '@/utils/directory/roles';
import { joinDetails } from '@/utils/text';

const TABS = ['active', 'admins', 'deactivated'] as const;

export function PersonAdminScreen({ navigation }: StackScreenProps<'PersonAdmin'>): ReactElement {
  const { t } = useTranslation();
  const directoryQuery = useDirectory();
  const deactivatedQuery = useDeactivatedPeople();
  const [searchText, setSearchText] = useState('');
  const [tab, setTab] = useState<(typeof TABS)[number]>('active');

  function getRowProps(person: PersonResponse): Partial<ListRowProps> {
    return {
      onPress: () => navigation.navigate('PersonEdit', { personId: person.id }),
      ...(tab === 'admins' && { subtitle: joinDetails(...getAdminRoles(person).map((role) => t(`roles.${role}`))) }),
    };
  }

  function renderList(people: PersonResponse[]): ReactElement {
    return (
      <PeopleList
        key={tab}
        departments={directoryQuery.data?.departments ?? []}
        people={tab === 'admins' ? people.filter((person) => getAdminRoles(person).length > 0) : people}
        searchText={searchText}
        isFlat={tab !== 'active'}
        query={tab === 'deactivated' ? deactivatedQuery : directoryQuery}
        getRowProps={getRowProps}
        renderHeader={({ length: count }, isSearching) => (
          <>
            {tab === 'active' && !isSearching && <RosterButtons />}
            {count > 0 && <SectionHeader title={t('directory.totalCount', { count })} />}
          </>
        )}
        emptyState={<NoPeopleState filter={tab === 'deactivated' ? tab : 'all'} />}
      />
    );
  }

  return (
    <Screen
      title={t('directory.personAdmin.title')}
      toolbar={
        <>
          <PeopleSearchField value={searchText} onChangeText={setSearchText} />
          <ChipTabs
            options={TABS.map((value) => ({ value, label: t(`directory.filters.${value}.tab`) }))}
            value={tab}
            onChange={setTab}
          />
        </>
      }
    >
      {tab === 'deactivated' ? (
        <QueryView query={deactivatedQuery} skeleton="avatarRows">
          {renderList}
        </QueryView>
      ) : (
        <QueryView query={directoryQuery} skeleton="avatarRows">
          {({ people }) => renderList(people)}
        </QueryView>
      )}
      <FloatingActionButton
        label={t('directory.personForm.createTitle')}
        onPress={() => navigation.navigate('PersonCreate')}
      />
    </Screen>
  );
}
