import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import { BottomBar, Button } from '@/components/ui';
import { useErrorRowExport, useImportRoster } from '@/hooks/personnel/useRosterMutations';
import type { RosterImportResponse, RosterPreview } from '@/services/api/generated';
import { requestConfirmation } from '@/services/feedback';
import { countRows } from '@/utils/personnel/rosterRows';

interface RosterImportBarProps {
  roster: RosterPreview;
  isDisabled: boolean;
  onImported: (message: string) => void;
}

export function RosterImportBar({ roster, isDisabled, onImported }: RosterImportBarProps): ReactElement {
  const { t } = useTranslation();
  const { rows, reorderedDepartmentPaths } = roster;
  const importRoster = useImportRoster();
  const { exportFile, isExporting } = useErrorRowExport(rows);
  const counts = countRows(rows);
  const personCount = counts.add + counts.update;
  const hasChanges = personCount > 0 || reorderedDepartmentPaths.length > 0;

  function getImportLabel(): string {
    if (personCount > 0) {
      return t('personnel.import.submit', { count: personCount });
    }
    return t(hasChanges ? 'personnel.import.submitOrder' : 'personnel.import.noChanges');
  }

  function reportResult(result: RosterImportResponse): void {
    onImported(personCount > 0 ? t('personnel.import.done', result) : t('personnel.import.orderDone'));
  }

  async function confirmImport(): Promise<void> {
    const skippedCount = counts.error + counts.conflict;
    const consequences = [
      personCount > 0 && t('personnel.import.confirmPeople', { addedCount: counts.add, updatedCount: counts.update }),
      reorderedDepartmentPaths.length > 0 &&
        t('personnel.import.confirmOrder', { count: reorderedDepartmentPaths.length }),
      skippedCount > 0 && t('personnel.import.confirmSkipped', { count: skippedCount }),
    ];
    const isConfirmed = await requestConfirmation({
      title: t('personnel.import.confirmTitle'),
      message: consequences.filter(Boolean).join('\n'),
      confirmLabel: t('personnel.import.confirm'),
    });
    if (isConfirmed) {
      importRoster.mutate(rows, { onSuccess: reportResult });
    }
  }

  return (
    <BottomBar>
      {counts.error > 0 && (
        <Button
          variant="secondary"
          label={t('personnel.import.exportErrors')}
          isLoading={isExporting}
          onPress={exportFile}
        />
      )}
      <Button
        grow={1}
        label={getImportLabel()}
        isDisabled={isDisabled || !hasChanges}
        isLoading={importRoster.isPending}
        onPress={confirmImport}
      />
    </BottomBar>
  );
}
