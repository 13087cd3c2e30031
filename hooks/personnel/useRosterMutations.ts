import { useMutation, type UseMutationResult } from '@tanstack/react-query';
import { useTranslation } from 'react-i18next';

import { useFileExport } from '@/hooks/useFileExport';
import {
  exportRoster,
  exportRosterErrors,
  importRoster,
  type RosterImportResponse,
  type RosterRow,
  type RosterRowPreview,
} from '@/services/api/generated';
import { uploadOptions } from '@/services/api/upload';
import { filterRows } from '@/utils/personnel/rosterRows';
import { formatRowError } from '@/utils/personnel/rosterText';

export function useImportRoster(): UseMutationResult<RosterImportResponse, Error, RosterRow[]> {
  return useMutation({
    mutationFn: async (rows) => (await importRoster({ body: { rows }, timeout: uploadOptions.timeout })).data,
  });
}

export function useRosterExport(): ReturnType<typeof useFileExport> {
  return useFileExport(exportRoster);
}

export function useErrorRowExport(rows: RosterRowPreview[]): ReturnType<typeof useFileExport> {
  const { t } = useTranslation();
  return useFileExport((options) => {
    const errorRows = filterRows(rows, 'error').map((row) => ({ ...row, reason: formatRowError(t, row, rows) }));
    return exportRosterErrors({ ...options, body: { rows: errorRows } });
  });
}
