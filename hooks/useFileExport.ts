import { useMutation } from '@tanstack/react-query';
import type { AxiosResponse } from 'axios';

import { useServices } from '@/hooks/useServices';

const DOWNLOAD_OPTIONS = { responseType: 'arraybuffer', timeout: 120_000 } as const;

/** Download a file with a generated function and open the share sheet. The server names the file. */
export function useFileExport(request: (options: typeof DOWNLOAD_OPTIONS) => Promise<AxiosResponse>): {
  exportFile: () => void;
  isExporting: boolean;
} {
  const { shareFile } = useServices();
  const mutation = useMutation({
    meta: { isReadOnly: true },
    async mutationFn() {
      const { data, headers } = await request(DOWNLOAD_OPTIONS);
      const encodedName = String(headers['content-disposition']).replace(/^.*filename\*=utf-8''/i, '');
      await shareFile({
        name: decodeURIComponent(encodedName),
        mimeType: String(headers['content-type']),
        content: data,
      });
    },
  });
  return { exportFile: () => mutation.mutate(), isExporting: mutation.isPending };
}
