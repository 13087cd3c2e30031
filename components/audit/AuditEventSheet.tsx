import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';

import { BottomSheet, Button, Divider, Row, Typography } from '@/components/ui';
import { spacing } from '@/constants/theme';
import type { AuditEntity } from '@/hooks/audit/useAuditEvents';
import { useChangeFormatter } from '@/hooks/audit/useChangeFormatter';
import { useDateFormatter } from '@/hooks/useDateFormatter';
import type { AuditEventResponse } from '@/services/api/generated';
import { listFieldChanges } from '@/utils/audit/fieldChanges';

function listEntities({ action, actorId, actorName, subjectId, subjectName }: AuditEventResponse): AuditEntity[] {
  const entities: AuditEntity[] = [];
  // The log names a purged document only by its id, because its title can be confidential.
  if (subjectId && subjectName && subjectId !== actorId && action !== 'document_purged') {
    entities.push({ id: subjectId, name: subjectName });
  }
  if (actorId && actorName) {
    entities.push({ id: actorId, name: actorName });
  }
  return entities;
}

interface AuditEventSheetProps {
  event: AuditEventResponse;
  onSelectEntity: (entity: AuditEntity) => void;
  onClose: () => void;
}

export function AuditEventSheet({ event, onSelectEntity, onClose }: AuditEventSheetProps): ReactElement {
  const { t } = useTranslation();
  const { formatFullDay, formatTimeWithSeconds } = useDateFormatter();
  const { formatValues } = useChangeFormatter();
  const changes = listFieldChanges(event);
  return (
    <BottomSheet title={t(`audit.actions.${event.action}`, { subject: event.subjectName })} onClose={onClose}>
      <DetailRow label={t('audit.actor')} value={event.actorName ?? t('audit.consoleActor')} />
      <DetailRow label={t('audit.time')} value={`${formatFullDay(event.at)} ${formatTimeWithSeconds(event.at)}`} />
      {changes.length > 0 && <Divider />}
      {changes.map((change) => (
        <DetailRow key={change.field} label={t(`audit.fields.${change.field}`)} value={formatValues(change)} />
      ))}
      <View style={styles.buttons}>
        {listEntities(event).map((entity) => (
          <Button
            key={entity.id}
            variant="tonal"
            isCompact
            label={t('audit.showEntityEvents', { name: entity.name })}
            onPress={() => onSelectEntity(entity)}
          />
        ))}
      </View>
    </BottomSheet>
  );
}

function DetailRow({ label, value }: { label: string; value: string }): ReactElement {
  return (
    <Row gap={spacing.lg} style={styles.detailRow}>
      <Typography variant="controlLabel" color="textSecondary" style={styles.label}>
        {label}
      </Typography>
      <Typography selectable>{value}</Typography>
    </Row>
  );
}

const styles = StyleSheet.create({
  detailRow: { alignItems: 'flex-start' },
  label: { width: 96, flexShrink: 0 },
  buttons: { gap: spacing.md, paddingTop: spacing.xs },
});
