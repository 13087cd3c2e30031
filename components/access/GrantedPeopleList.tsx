import type { UseQueryResult } from '@tanstack/react-query';
import { useMemo, type ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import { PeopleList } from '@/components/people/PeopleList';
import { EmptyState, IconButton, SectionHeader } from '@/components/ui';
import { useSetGrants } from '@/hooks/access/useGrants';
import type { DirectoryResponse, DoorOverview, PersonResponse } from '@/services/api/generated';
import { requestConfirmation } from '@/services/feedback';

import { DoorSettingsCard } from './DoorSettingsCard';

interface GrantedPeopleListProps {
  door: DoorOverview;
  directory: DirectoryResponse;
  grantedPersonIds: Set<string>;
  searchText: string;
  query: UseQueryResult;
}

/** The people who may open a door, below the door's settings. */
export function GrantedPeopleList({
  door,
  directory,
  grantedPersonIds,
  searchText,
  query,
}: GrantedPeopleListProps): ReactElement {
  const { t } = useTranslation();
  const mutation = useSetGrants(door.id);
  const people = useMemo(
    () => directory.people.filter(({ id }) => grantedPersonIds.has(id)),
    [directory, grantedPersonIds],
  );

  async function confirmRevocation({ id, name }: PersonResponse): Promise<void> {
    const isConfirmed = await requestConfirmation({
      title: t('access.revoke.confirmTitle', { name }),
      message: t('access.revoke.confirmMessage', { doorName: door.name }),
      confirmLabel: t('access.revoke.confirm'),
      isDestructive: true,
    });
    if (isConfirmed) {
      mutation.mutate({ personIds: [id], active: false });
    }
  }

  function renderHeader(listedPeople: PersonResponse[], isSearching: boolean): ReactElement {
    return (
      <>
        {!isSearching && (
          <>
            <SectionHeader title={t('access.doors.settings')} />
            <DoorSettingsCard door={door} />
          </>
        )}
        <SectionHeader
          title={t('access.grant.listTitle')}
          trailing={t('common.personCount', { count: listedPeople.length })}
        />
      </>
    );
  }

  return (
    <PeopleList
      departments={directory.departments}
      people={people}
      searchText={searchText}
      query={query}
      renderHeader={renderHeader}
      getRowProps={(person) => ({
        actions: (
          <IconButton
            icon="remove-circle-outline"
            color="error"
            label={t('access.revoke.personLabel', { name: person.name })}
            onPress={() => confirmRevocation(person)}
          />
        ),
      })}
      emptyState={
        <EmptyState icon="key-outline" title={t('access.grant.emptyTitle')} message={t('access.grant.emptyMessage')} />
      }
    />
  );
}
