import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet } from 'react-native';

import { Avatar, Card, Section, TextButton, Touchable, Typography } from '@/components/ui';
import { spacing } from '@/constants/theme';
import type { PersonResponse } from '@/services/api/generated';

const MAX_DISPLAYED_COUNT = 6;

interface ColleagueSectionProps {
  colleagues: PersonResponse[];
  onSelect: (colleague: PersonResponse) => void;
  onShowAll: () => void;
}

export function ColleagueSection({ colleagues, onSelect, onShowAll }: ColleagueSectionProps): ReactElement {
  const { t } = useTranslation();
  const count = colleagues.length;
  const showAllButton = <TextButton label={t('directory.detail.showAll')} onPress={onShowAll} />;
  return (
    <Section
      title={t('directory.detail.colleagues')}
      trailing={count > MAX_DISPLAYED_COUNT ? showAllButton : t('common.personCount', { count })}
    >
      <Card style={styles.grid}>
        {colleagues.slice(0, MAX_DISPLAYED_COUNT).map((colleague) => (
          <Touchable key={colleague.id} onPress={() => onSelect(colleague)} style={styles.cell}>
            <Avatar name={colleague.name} />
            <Typography numberOfLines={1} style={[styles.text, styles.name]}>
              {colleague.name}
            </Typography>
            <Typography variant="caption" color="textSecondary" numberOfLines={1} style={styles.text}>
              {colleague.title}
            </Typography>
          </Touchable>
        ))}
      </Card>
    </Section>
  );
}

const styles = StyleSheet.create({
  grid: { flexDirection: 'row', flexWrap: 'wrap', padding: spacing.md },
  cell: { width: '33.33%', alignItems: 'center', paddingHorizontal: spacing.xs, paddingVertical: spacing.md },
  text: { maxWidth: '100%' },
  name: { marginTop: spacing.md },
});
