import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';

import { Avatar, Icon, IconContainer, Touchable, Typography } from '@/components/ui';
import { spacing } from '@/constants/theme';
import { useChangeFormatter } from '@/hooks/audit/useChangeFormatter';
import { useDateFormatter } from '@/hooks/useDateFormatter';
import type { AuditEventResponse } from '@/services/api/generated';
import { listFieldChanges } from '@/utils/audit/fieldChanges';
import { joinDetails } from '@/utils/text';

/** Not a `ListRow`, because the changes can be long and are truncated to one line. */
export function AuditEventRow({ event, onPress }: { event: AuditEventResponse; onPress: () => void }): ReactElement {
  const { t } = useTranslation();
  const { formatClockTime } = useDateFormatter();
  const { formatChange } = useChangeFormatter();
  // The title already has the name of a new subject.
  const changes = listFieldChanges(event).filter(
    ({ before, after }) => before !== undefined || after !== event.subjectName,
  );
  return (
    <Touchable onPress={onPress} style={styles.row}>
      {event.actorName ? <Avatar name={event.actorName} /> : <IconContainer icon="terminal-outline" tone="neutral" />}
      <View style={styles.text}>
        <Typography variant="bodyStrong" numberOfLines={2}>
          {t(`audit.actions.${event.action}`, { subject: event.subjectName })}
        </Typography>
        {changes.length > 0 && (
          <Typography variant="bodySmall" numberOfLines={1}>
            {joinDetails(...changes.map(formatChange))}
          </Typography>
        )}
        <Typography variant="bodySmall" color="textSecondary">
          {joinDetails(event.actorName ?? t('audit.consoleActor'), formatClockTime(event.at))}
        </Typography>
      </View>
      <Icon name="chevron-forward" size={16} />
    </Touchable>
  );
}

const styles = StyleSheet.create({
  row: {
    flexDirection: 'row',
    alignItems: 'center',
    gap: spacing.lg,
    paddingHorizontal: spacing.xl,
    paddingVertical: 10,
  },
  text: { flex: 1 },
});
