import { useMutation } from '@tanstack/react-query';
import { useState } from 'react';

import { useRefetchOnFocus } from '@/hooks/useRefetchOnFocus';
import { useServices } from '@/hooks/useServices';
import { getFailureMessage, parseFailure } from '@/services/api/errors';
import { previewRosterFile, previewRosterRows, type RosterFilePreview, type RosterRow } from '@/services/api/generated';
import { uploadOptions } from '@/services/api/upload';
import type { LocalFile } from '@/services/device/types';

// Android file managers and WeChat report many different types for a CSV file, so the server judges the content.
const ANY_FILE_TYPE = ['*/*'];

export interface PreviewedRoster extends RosterFilePreview {
  file: LocalFile;
  /** Whether a row has been corrected or a conflict decided. */
  hasEdits: boolean;
}

interface RosterPreviewState {
  /** Null until a file has been read. */
  roster: PreviewedRoster | null;
  pickFile(): void;
  isReadingFile: boolean;
  fileErrorMessage: string | null;
  /** Replace one row and preview all rows again, because its change can affect the others. */
  replaceRow(rowIndex: number, row: RosterRow, callbacks: { onValid: () => void }): void;
  isCheckingRows: boolean;
}

export function useRosterPreview(): RosterPreviewState {
  const { filePicker, createFilePart } = useServices();
  const [roster, setRoster] = useState<PreviewedRoster | null>(null);

  const filePreview = useMutation({
    meta: { isReadOnly: true, showsErrorInline: true },
    async mutationFn() {
      const file = await filePicker.pickDocument(ANY_FILE_TYPE);
      if (file) {
        const { data } = await previewRosterFile({ ...uploadOptions, body: { file: await createFilePart(file) } });
        setRoster({ ...data, file, hasEdits: false });
      }
    },
  });

  const rowsPreview = useMutation({
    meta: { isReadOnly: true },
    async mutationFn(rows: RosterRow[]) {
      const { data } = await previewRosterRows({ body: { rows }, timeout: uploadOptions.timeout });
      // Another file can have been picked during the request.
      setRoster((current) => (current && current.file === roster?.file ? { ...current, ...data } : current));
      return data.rows;
    },
  });

  // A handover that was opened from a conflict changes the directory.
  useRefetchOnFocus(() => roster && rowsPreview.mutate(roster.rows));

  return {
    roster,
    pickFile: () => filePreview.mutate(),
    isReadingFile: filePreview.isPending,
    fileErrorMessage: filePreview.error && getFileErrorMessage(filePreview.error),
    replaceRow(rowIndex, newRow, { onValid }) {
      const rows = (roster?.rows ?? []).map((row, index) => (index === rowIndex ? newRow : row));
      rowsPreview.mutate(rows, {
        onSuccess(previewedRows) {
          setRoster((current) => current && { ...current, hasEdits: true });
          if (previewedRows[rowIndex]?.action !== 'error') {
            onValid();
          }
        },
      });
    },
    isCheckingRows: rowsPreview.isPending,
  };
}

function getFileErrorMessage(error: Error): string {
  const failure = parseFailure(error);
  // The text for the limit of any request names a larger size than a roster may have.
  return getFailureMessage(failure.code === 'request_too_large' ? { code: 'roster_too_large' } : failure);
}
