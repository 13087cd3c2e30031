import type { ReactElement } from 'react';

import { Avatar, ListRow, SelectionMark, type ListRowProps } from '@/components/ui';
import type { PersonResponse } from '@/services/api/generated';
import { joinDetails } from '@/utils/text';

import { LeaderBadge } from './LeaderBadge';

interface PersonRowProps extends Partial<ListRowProps> {
  person: Pick<PersonResponse, 'name'> & Partial<PersonResponse>;
}

export function PersonRow({ person, ...rowProps }: PersonRowProps): ReactElement {
  const { selection, isDisabled } = rowProps;
  return (
    <ListRow
      leading={
        <>
          {selection && <SelectionMark isSelected={selection.isSelected} isDisabled={isDisabled} />}
          <Avatar name={person.name} />
        </>
      }
      title={person.name}
      isTitleStrong
      badge={person.isLeader && <LeaderBadge />}
      subtitle={joinDetails(person.departmentName, person.title)}
      {...rowProps}
    />
  );
}
