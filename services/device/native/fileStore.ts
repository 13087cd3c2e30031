import { randomUUID } from 'expo-crypto';
import { File, type Directory } from 'expo-file-system';

import type { FileStore } from '@/services/device/types';

import { getTemporaryFile } from './temporaryFiles';

export function createFileStore(directory: Directory): FileStore {
  /** Write to a temporary file and move it, so that a failed write leaves no partial file under `name`. */
  async function storeFile(name: string, write: (temporaryFile: File) => Promise<unknown>): Promise<string> {
    const temporaryFile = getTemporaryFile(randomUUID());
    const destination = new File(directory, name);
    try {
      await write(temporaryFile);
      directory.create({ intermediates: true, idempotent: true });
      await temporaryFile.move(destination, { overwrite: true });
      return destination.uri;
    } catch (error) {
      deleteIfPresent(temporaryFile);
      throw error;
    }
  }

  return {
    async findFile(name) {
      const file = new File(directory, name);
      return file.exists ? file.uri : null;
    },
    downloadFile: (name, url, headers) => storeFile(name, (file) => File.downloadFileAsync(url, file, { headers })),
    importFile: (name, sourceUri) => storeFile(name, (file) => new File(sourceUri).copy(file)),
    async listFiles() {
      const entries = directory.exists ? directory.list() : [];
      return entries
        .filter((entry) => entry instanceof File)
        .map((file) => ({ name: file.name, sizeBytes: file.size, modifiedAt: file.lastModified ?? 0 }));
    },
    deleteFile: async (name) => deleteIfPresent(new File(directory, name)),
  };
}

function deleteIfPresent(file: File): void {
  if (file.exists) {
    file.delete();
  }
}
