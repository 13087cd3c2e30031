import { useMemo, useState, type ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import {
  Badge,
  BottomBar,
  Button,
  ChipTabs,
  ModalScreen,
  QueryView,
  SectionHeader,
  TextButton,
  type ListRowProps,
} from '@/components/ui';
import { useDirectory } from '@/hooks/directory/useDirectory';
import { usePersonSelection } from '@/hooks/directory/usePersonSelection';
import { confirmDiscard } from '@/hooks/useDiscardGuard';
import type { PersonResponse } from '@/services/api/generated';
import { getSubtreePeople, type DepartmentNode } from '@/utils/directory/departmentTree';

import { DepartmentCheckbox } from './DepartmentCheckbox';
import { NoPeopleState } from './NoPeopleState';
import { PeopleList } from './PeopleList';
import { PeopleSearchField } from './PeopleSearchField';

// Aligns with the text of a row that starts with a selection mark and an avatar.
const DIVIDER_INSET = 106;

type PickerTab = 'all' | 'leaders' | 'selected';

interface PersonPickerProps {
  title: string;
  /** In `single` mode, pressing a person confirms. */
  mode: 'single' | 'multiple';
  initialPersonIds?: readonly string[];
  /** A person with a reason cannot be selected, and their row shows it. */
  getDisabledReason?: (person: PersonResponse) => string | undefined;
  /** Adds a checkbox to each department, which covers its sub-departments, and a tab that lists only leaders. */
  allowsDepartments?: boolean;
  /** Listed after the active people of their departments. */
  deactivatedPeople?: PersonResponse[];
  /** Receives the people in selection order, before `onClose` is called. */
  onConfirm: (people: PersonResponse[]) => void;
  onClose: () => void;
}

/** Open while it is mounted. */
export function PersonPicker({
  title,
  mode,
  initialPersonIds = [],
  getDisabledReason,
  allowsDepartments,
  deactivatedPeople,
  onConfirm,
  onClose,
}: PersonPickerProps): ReactElement {
  const { t } = useTranslation();
  const query = useDirectory();
  const candidates = useMemo(
    () => query.data?.people.concat(deactivatedPeople ?? []) ?? [],
    [query.data, deactivatedPeople],
  );
  const leaders = useMemo(() => candidates.filter((person) => person.isLeader), [candidates]);
  const selection = usePersonSelection(candidates, initialPersonIds);
  const [searchText, setSearchText] = useState('');
  const [tab, setTab] = useState<PickerTab>('all');
  const isMultiple = mode === 'multiple';
  const count = selection.selectedPeople.length;
  const tabs: PickerTab[] = allowsDepartments ? ['all', 'leaders', 'selected'] : ['all', 'selected'];
  const isSelectable = (person: PersonResponse): boolean => !getDisabledReason?.(person);

  function confirmPeople(people: PersonResponse[]): void {
    onConfirm(people);
    onClose();
  }

  async function requestClose(): Promise<void> {
    if (!selection.isDirty || (await confirmDiscard())) {
      onClose();
    }
  }

  function getRowProps(person: PersonResponse): Partial<ListRowProps> {
    const disabledReason = getDisabledReason?.(person);
    return {
      selection: { role: isMultiple ? 'checkbox' : 'radio', isSelected: selection.isSelected(person) },
      onPress: () => (isMultiple ? selection.togglePeople([person]) : confirmPeople([person])),
      ...(!person.active && { badge: <Badge label={t('directory.deactivated')} /> }),
      ...(disabledReason && { isDisabled: true, subtitle: disabledReason }),
    };
  }

  function renderDepartmentCheckbox(department: DepartmentNode): ReactElement {
    const people = getSubtreePeople(department).filter(isSelectable);
    return <DepartmentCheckbox name={department.name} people={people} selection={selection} />;
  }

  function renderHeader(listedPeople: PersonResponse[]): ReactElement {
    const people = listedPeople.filter(isSelectable);
    const selectAllButton = allowsDepartments && people.length > 0 && (
      <TextButton
        label={t(people.every(selection.isSelected) ? 'directory.picker.deselectAll' : 'directory.picker.selectAll')}
        onPress={() => selection.togglePeople(people)}
      />
    );
    return <SectionHeader title={t('common.personCount', { count: listedPeople.length })} trailing={selectAllButton} />;
  }

  return (
    <ModalScreen
      title={title}
      onClose={requestClose}
      toolbar={
        <>
          <PeopleSearchField value={searchText} onChangeText={setSearchText} />
          {isMultiple && (
            <ChipTabs
              options={tabs.map((value) => ({ value, label: t(`directory.filters.${value}.tab`, { count }) }))}
              value={tab}
              onChange={setTab}
            />
          )}
        </>
      }
    >
      <QueryView query={query} skeleton="avatarRows">
        {({ departments }) => (
          <PeopleList
            key={tab}
            departments={departments}
            people={{ all: candidates, leaders, selected: selection.selectedPeople }[tab]}
            searchText={searchText}
            isFlat={tab === 'selected'}
            dividerInset={DIVIDER_INSET}
            getRowProps={getRowProps}
            renderHeader={renderHeader}
            renderDepartmentControl={allowsDepartments ? renderDepartmentCheckbox : undefined}
            emptyState={<NoPeopleState filter={tab} />}
          />
        )}
      </QueryView>
      {isMultiple && (
        <BottomBar>
          <Button
            grow={1}
            label={t('directory.picker.confirm', { count })}
            isDisabled={!query.data || (count === 0 && initialPersonIds.length === 0)}
            onPress={() => confirmPeople(selection.selectedPeople)}
          />
        </BottomBar>
      )}
    </ModalScreen>
  );
}
