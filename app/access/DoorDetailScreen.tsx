import { useState, type ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import { GrantChangeButton } from '@/components/access/GrantChangeButton';
import { GrantedPeopleList } from '@/components/access/GrantedPeopleList';
import { BottomBar, QueryView, Screen, SearchField } from '@/components/ui';
import { useDoors } from '@/hooks/access/useDoors';
import { useGrantedPersonIds } from '@/hooks/access/useGrants';
import { useDirectory } from '@/hooks/directory/useDirectory';
import type { DoorOverview } from '@/services/api/generated';
import type { StackScreenProps } from '@/types/navigation';

export function DoorDetailScreen({ route }: StackScreenProps<'DoorDetail'>): ReactElement {
  const { t } = useTranslation();
  const query = useDoors();
  const door = query.data?.find(({ id }) => id === route.params.doorId);
  const [searchText, setSearchText] = useState('');
  return (
    <Screen
      title={door?.name ?? t('access.doors.title')}
      toolbar={<SearchField placeholder={t('access.grant.search')} value={searchText} onChangeText={setSearchText} />}
    >
      <QueryView query={query} skeleton="detail">
        {() => door && <DoorGrants door={door} searchText={searchText} />}
      </QueryView>
    </Screen>
  );
}

function DoorGrants({ door, searchText }: { door: DoorOverview; searchText: string }): ReactElement {
  const grantsQuery = useGrantedPersonIds(door.id);
  const directoryQuery = useDirectory();
  return (
    <QueryView query={grantsQuery} skeleton="detail">
      {(grantedPersonIds) => (
        <>
          <QueryView query={directoryQuery} skeleton="detail">
            {(directory) => (
              <GrantedPeopleList
                door={door}
                directory={directory}
                grantedPersonIds={grantedPersonIds}
                searchText={searchText}
                query={grantsQuery}
              />
            )}
          </QueryView>
          <BottomBar>
            {grantedPersonIds.size > 0 && (
              <GrantChangeButton change="revoke" doorId={door.id} grantedPersonIds={grantedPersonIds} />
            )}
            <GrantChangeButton change="grant" doorId={door.id} grantedPersonIds={grantedPersonIds} />
          </BottomBar>
        </>
      )}
    </QueryView>
  );
}
