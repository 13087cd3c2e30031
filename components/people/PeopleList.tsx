import { useDeferredValue, useMemo, type ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import { EmptyState, VirtualListCard } from '@/components/ui';
import { dividerInsets } from '@/constants/theme';
import type { DirectoryResponse, PersonResponse } from '@/services/api/generated';
import { buildDepartmentTree } from '@/utils/directory/departmentTree';
import { buildSearchIndex, parseSearchTerms, searchPeople } from '@/utils/directory/search';

import { GroupedPeopleList, type GroupedPeopleListProps } from './GroupedPeopleList';
import { SearchResultRow } from './SearchResultRow';

const MAX_EXPANDED_PERSON_COUNT = 30;

interface PeopleListProps
  extends DirectoryResponse, Omit<GroupedPeopleListProps, 'tree' | 'startsExpanded' | 'header'> {
  searchText: string;
  /** Lists `people` in their given order, without department headers. */
  isFlat?: boolean;
  renderHeader: (listedPeople: PersonResponse[], isSearching: boolean) => ReactElement;
}

/** People grouped by department, or the results of the search while `searchText` has a term. */
export function PeopleList({
  departments,
  people,
  searchText,
  isFlat,
  renderHeader,
  ...listProps
}: PeopleListProps): ReactElement {
  const { t } = useTranslation();
  const deferredSearchText = useDeferredValue(searchText);
  const tree = useMemo(() => buildDepartmentTree({ departments, people }), [departments, people]);
  const searchIndex = useMemo(() => buildSearchIndex(people, tree), [people, tree]);
  const terms = useMemo(() => parseSearchTerms(deferredSearchText), [deferredSearchText]);
  const results = useMemo(() => searchPeople(searchIndex, terms), [searchIndex, terms]);
  const isSearching = terms.length > 0;
  const listedPeople = results.map((entry) => entry.person);
  const header = renderHeader(listedPeople, isSearching);

  if (!isSearching && !isFlat) {
    const startsExpanded = people.length <= MAX_EXPANDED_PERSON_COUNT;
    return <GroupedPeopleList {...listProps} tree={tree} header={header} startsExpanded={startsExpanded} />;
  }

  const { query, footer, emptyState, getRowProps, dividerInset = dividerInsets.avatar } = listProps;
  const noResultsState = (
    <EmptyState
      icon="search-outline"
      title={t('directory.search.emptyTitle')}
      message={t('directory.search.emptyMessage')}
    />
  );
  return (
    <VirtualListCard
      // A new search starts at the top of its results.
      key={deferredSearchText}
      items={results}
      query={query}
      header={header}
      footer={footer}
      emptyState={isSearching ? noResultsState : emptyState}
      keyExtractor={(entry) => entry.person.id}
      dividerInset={dividerInset}
      renderRow={(entry) => <SearchResultRow entry={entry} terms={terms} {...getRowProps(entry.person)} />}
    />
  );
}
