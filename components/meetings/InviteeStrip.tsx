import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, useWindowDimensions, View } from 'react-native';

import { Avatar, Icon, ListCard, ListRow, Row, Section, Touchable, Typography } from '@/components/ui';
import { radii, spacing } from '@/constants/theme';
import { useTheme } from '@/hooks/useTheme';
import type { PersonSummary } from '@/services/api/generated';
import { joinDetails } from '@/utils/text';

const AVATAR_SIZE = 40;
// The screen's and the card's padding, the overflow count and the chevron.
const RESERVED_WIDTH = 140;

interface InviteeStripProps {
  title: string;
  people: PersonSummary[];
  onPress: () => void;
}

/** A section with the first people's avatars, or a prompt to select some. */
export function InviteeStrip({ title, people, onPress }: InviteeStripProps): ReactElement {
  const { t } = useTranslation();
  const { colors } = useTheme();
  const avatarCount = Math.floor((useWindowDimensions().width - RESERVED_WIDTH) / (AVATAR_SIZE + spacing.md));
  if (people.length === 0) {
    return (
      <Section title={title}>
        <ListCard>
          <ListRow
            icon="person-add-outline"
            title={t('meetings.invitees.select')}
            titleColor="primaryText"
            onPress={onPress}
          />
        </ListCard>
      </Section>
    );
  }

  const heading = joinDetails(title, t('common.personCount', { count: people.length }));
  const leaderCount = people.filter((person) => person.isLeader).length;
  return (
    <Section title={heading} trailing={leaderCount > 0 && t('meetings.invitees.leaderCount', { count: leaderCount })}>
      <ListCard>
        <Touchable onPress={onPress} style={styles.strip}>
          {/* View flattening would remove this row, and with it the button's only label. */}
          <Row role="img" aria-label={heading} collapsable={false}>
            {people.slice(0, avatarCount).map((person) => (
              <Avatar key={person.id} name={person.name} size={AVATAR_SIZE} />
            ))}
            {people.length > avatarCount && (
              <View aria-hidden style={[styles.overflow, { backgroundColor: colors.surfaceVariant }]}>
                <Typography variant="bodySmall" color="textSecondary" isStrong allowFontScaling={false}>
                  {`+${people.length - avatarCount}`}
                </Typography>
              </View>
            )}
          </Row>
          <Icon name="chevron-forward" size={16} />
        </Touchable>
      </ListCard>
    </Section>
  );
}

const styles = StyleSheet.create({
  strip: {
    flexDirection: 'row',
    alignItems: 'center',
    justifyContent: 'space-between',
    paddingHorizontal: spacing.xl,
    paddingVertical: spacing.lg,
  },
  overflow: {
    minWidth: AVATAR_SIZE,
    height: AVATAR_SIZE,
    alignItems: 'center',
    justifyContent: 'center',
    paddingHorizontal: spacing.xs,
    borderRadius: radii.full,
  },
});
