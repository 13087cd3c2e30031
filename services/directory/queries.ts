import { queryOptions } from '@tanstack/react-query';
import { HttpStatusCode } from 'axios';

import { getDirectory, type DirectoryResponse } from '@/services/api/generated';
import { getDirectoryQueryKey } from '@/services/api/generated/@tanstack/react-query.gen';

interface CachedDirectory extends DirectoryResponse {
  etag: string;
}

/** The directory query. It sends the cached copy's ETag, so an unchanged directory is not downloaded again. */
export const directoryOptions = queryOptions({
  queryKey: getDirectoryQueryKey(),
  async queryFn({ client, queryKey, signal }): Promise<CachedDirectory> {
    const cached = client.getQueryData<CachedDirectory>(queryKey);
    const { status, data, headers } = await getDirectory({
      headers: cached && { 'if-none-match': cached.etag },
      validateStatus: (statusCode) => statusCode === HttpStatusCode.Ok || statusCode === HttpStatusCode.NotModified,
      signal,
    });
    return cached && status === HttpStatusCode.NotModified ? cached : { ...data, etag: headers.etag };
  },
});
