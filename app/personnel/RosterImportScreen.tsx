import { useState, type ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import { RosterConflictSheet } from '@/components/personnel/RosterConflictSheet';
import { RosterCorrectionSheet } from '@/components/personnel/RosterCorrectionSheet';
import { RosterFilePrompt } from '@/components/personnel/RosterFilePrompt';
import { RosterImportBar } from '@/components/personnel/RosterImportBar';
import { RosterPreviewList } from '@/components/personnel/RosterPreviewList';
import { RosterSummaryCard } from '@/components/personnel/RosterSummaryCard';
import { Banner, Screen } from '@/components/ui';
import { useRosterPreview } from '@/hooks/personnel/useRosterPreview';
import { useAnnouncement } from '@/hooks/useAnnouncement';
import { useCloseAfterSave } from '@/hooks/useCloseAfterSave';
import { confirmDiscard } from '@/hooks/useDiscardGuard';
import type { RosterRow } from '@/services/api/generated';
import { formatRowError } from '@/utils/personnel/rosterText';

export function RosterImportScreen(): ReactElement {
  const { t } = useTranslation();
  const { roster, pickFile, isReadingFile, fileErrorMessage, replaceRow, isCheckingRows } = useRosterPreview();
  const closeScreen = useCloseAfterSave(Boolean(roster?.hasEdits));
  const [openRowIndex, setOpenRowIndex] = useState<number | null>(null);
  const openRow = openRowIndex === null ? undefined : roster?.rows[openRowIndex];
  const closeRow = (): void => setOpenRowIndex(null);
  useAnnouncement(fileErrorMessage);

  async function replaceFile(): Promise<void> {
    if (!roster?.hasEdits || (await confirmDiscard())) {
      pickFile();
    }
  }

  function submitRow(row: RosterRow): void {
    if (openRowIndex !== null) {
      // A row that still has an error stays open and shows it.
      replaceRow(openRowIndex, row, { onValid: closeRow });
    }
  }

  const sheetProps = { isSubmitting: isCheckingRows, onSubmit: submitRow, onClose: closeRow };
  return (
    <Screen title={t(roster ? 'personnel.roster.previewTitle' : 'personnel.roster.title')}>
      {fileErrorMessage !== null && (
        <Banner isFullWidth tone="error" icon="alert-circle-outline" text={fileErrorMessage} />
      )}
      {roster ? (
        <>
          <RosterPreviewList
            roster={roster}
            header={<RosterSummaryCard roster={roster} isReadingFile={isReadingFile} onReplaceFile={replaceFile} />}
            onOpenRow={setOpenRowIndex}
          />
          <RosterImportBar roster={roster} isDisabled={isCheckingRows || isReadingFile} onImported={closeScreen} />
          {openRow?.errorCode && (
            <RosterCorrectionSheet
              {...sheetProps}
              row={openRow}
              errorMessage={formatRowError(t, openRow, roster.rows)}
            />
          )}
          {openRow?.conflict && <RosterConflictSheet {...sheetProps} row={openRow} conflict={openRow.conflict} />}
        </>
      ) : (
        <RosterFilePrompt isReadingFile={isReadingFile} onPickFile={pickFile} />
      )}
    </Screen>
  );
}
