/** The cache of downloaded document files. A file's name starts with its document's id. */
import type { AppServices } from '@/services/appServices';
import { DeviceError } from '@/services/device/errors';
import type { FileStore } from '@/services/device/types';

export const MAX_FILE_CACHE_BYTES = 500 * 1024 * 1024;

interface DocumentFile {
  id: string;
  fileType: 'pdf' | 'image';
  /** A path on the server. */
  fileUrl: string;
}

/** Return the URI of the document's cached file, which is downloaded first if it is absent. */
export async function getDocumentFileUri(services: AppServices, document: DocumentFile): Promise<string> {
  const fileName = `${document.id}.${document.fileType}`;
  return (await services.cachedFiles.findFile(fileName)) ?? downloadFile(services, fileName, document.fileUrl);
}

function getDocumentId(fileName: string): string {
  return fileName.slice(0, fileName.indexOf('.'));
}

export async function listCachedDocumentIds(cachedFiles: FileStore): Promise<string[]> {
  return (await cachedFiles.listFiles()).map(({ name }) => getDocumentId(name));
}

export async function deleteDocumentFiles(
  cachedFiles: FileStore,
  shouldDelete: (documentId: string) => boolean,
): Promise<void> {
  for (const { name } of await cachedFiles.listFiles()) {
    if (shouldDelete(getDocumentId(name))) {
      await cachedFiles.deleteFile(name);
    }
  }
}

async function downloadFile(
  { cachedFiles, serverUrl, session }: AppServices,
  fileName: string,
  fileUrl: string,
): Promise<string> {
  const token = session.store.getState()?.token;
  const uri = await cachedFiles
    .downloadFile(fileName, serverUrl + fileUrl, { Authorization: `Bearer ${token}` })
    .catch((cause: unknown) => {
      throw new DeviceError('download_failed', { cause });
    });
  // A sign-out during the download has already erased the cache.
  if (token !== session.store.getState()?.token) {
    await cachedFiles.deleteFile(fileName);
    throw new DeviceError('download_failed');
  }
  await deleteOldestFiles(cachedFiles);
  return uri;
}

async function deleteOldestFiles(cachedFiles: FileStore): Promise<void> {
  const newestFirst = (await cachedFiles.listFiles()).sort((left, right) => right.modifiedAt - left.modifiedAt);
  let totalBytes = 0;
  for (const { name, sizeBytes } of newestFirst) {
    totalBytes += sizeBytes;
    if (totalBytes > MAX_FILE_CACHE_BYTES) {
      await cachedFiles.deleteFile(name);
    }
  }
}
