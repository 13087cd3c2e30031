import { useNavigation } from '@react-navigation/native';
import { useState, type ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import { PersonRow } from '@/components/people/PersonRow';
import { Badge, BottomSheet, Button, Divider, RadioRow } from '@/components/ui';
import type { RosterConflict, RosterRow, RosterRowPreview } from '@/services/api/generated';
import {
  formatDepartmentPath,
  formatPersonDetails,
  getDecisionKey,
  type ConflictDecision,
} from '@/utils/personnel/rosterText';

interface RosterConflictSheetProps {
  row: RosterRowPreview;
  conflict: RosterConflict;
  isSubmitting: boolean;
  onSubmit: (row: RosterRow) => void;
  onClose: () => void;
}

export function RosterConflictSheet({
  row,
  conflict,
  isSubmitting,
  onSubmit,
  onClose,
}: RosterConflictSheetProps): ReactElement {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const { kind, person, allowedResolutions } = conflict;
  const [decision, setDecision] = useState<ConflictDecision>(
    allowedResolutions.find((resolution) => resolution === row.resolution) ?? 'skip',
  );
  const handoverDecisions: ConflictDecision[] = kind === 'phone_differs' ? [] : ['handover'];
  const decisions: ConflictDecision[] = [...allowedResolutions, ...handoverDecisions, 'skip'];

  function submitDecision(): void {
    if (decision === 'handover') {
      onClose();
      navigation.navigate('Handover', { personId: person.id, successorName: row.name });
    } else {
      onSubmit({ ...row, resolution: decision === 'skip' ? null : decision });
    }
  }

  return (
    <BottomSheet
      title={t('personnel.conflicts.title')}
      hasRows
      onClose={onClose}
      footer={
        <Button
          label={t(decision === 'handover' ? 'personnel.conflicts.openHandover' : 'common.confirm')}
          isLoading={isSubmitting}
          onPress={submitDecision}
        />
      }
    >
      <PersonRow
        person={{ name: person.name }}
        badge={<Badge label={t(person.active ? 'personnel.conflicts.inDirectory' : 'directory.deactivated')} />}
        subtitle={formatPersonDetails(person, person.departmentName)}
      />
      <PersonRow
        person={{ name: row.name }}
        badge={<Badge tone="warning" label={t('personnel.conflicts.inFile', { rowNumber: row.rowNumber })} />}
        subtitle={formatPersonDetails(row, formatDepartmentPath(row.departmentPath))}
      />
      <Divider />
      {decisions.map((option) => {
        const textKey = getDecisionKey(kind, option);
        return (
          <RadioRow
            key={option}
            title={t(`personnel.decisions.${textKey}.title`)}
            subtitle={t(`personnel.decisions.${textKey}.description`)}
            isSelected={option === decision}
            onPress={() => setDecision(option)}
          />
        );
      })}
    </BottomSheet>
  );
}
