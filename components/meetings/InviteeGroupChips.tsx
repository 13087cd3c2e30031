import { useNavigation } from '@react-navigation/native';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet } from 'react-native';

import { Chip, ListCard, ListRow, Row, Section, TextButton } from '@/components/ui';
import { spacing } from '@/constants/theme';
import { useInviteeGroups } from '@/hooks/meetings/useInviteeGroups';
import type { InviteeGroupResponse } from '@/services/api/generated';

interface InviteeGroupChipsProps {
  personIds: string[];
  onChange: (personIds: string[]) => void;
}

/** The saved groups. A chip adds its members to the selection, or removes them if all are selected. */
export function InviteeGroupChips({ personIds, onChange }: InviteeGroupChipsProps): ReactElement {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const groups = useInviteeGroups().data?.filter((group) => group.personIds.length > 0) ?? [];
  const selectedIds = new Set(personIds);
  const isSelected = (group: InviteeGroupResponse): boolean => group.personIds.every((id) => selectedIds.has(id));

  function toggleGroup(group: InviteeGroupResponse): void {
    const memberIds = new Set(group.personIds);
    const otherIds = personIds.filter((id) => !memberIds.has(id));
    onChange(isSelected(group) ? otherIds : [...otherIds, ...memberIds]);
  }

  return (
    <Section
      title={t('meetings.groups.title')}
      trailing={
        <TextButton label={t('meetings.groups.manage')} onPress={() => navigation.navigate('InviteeGroupList')} />
      }
    >
      <ListCard>
        {groups.length > 0 && (
          <Row wraps style={styles.chips}>
            {groups.map((group) => (
              <Chip
                key={group.id}
                label={`${group.name} ${group.personIds.length}`}
                isSelected={isSelected(group)}
                onPress={() => toggleGroup(group)}
              />
            ))}
          </Row>
        )}
        <ListRow
          icon="bookmark-outline"
          title={t(personIds.length > 0 ? 'meetings.groups.saveSelection' : 'meetings.groups.create')}
          onPress={() => navigation.navigate('InviteeGroupForm', { personIds })}
        />
      </ListCard>
    </Section>
  );
}

const styles = StyleSheet.create({
  chips: { rowGap: 0, paddingHorizontal: spacing.xl, paddingVertical: spacing.md },
});
