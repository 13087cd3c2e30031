import type { FileStore } from '@/services/device/types';
import { createSerialExecutor } from '@/utils/concurrency';

/** A directory of the origin private file system. */
export function createFileStore(directoryName: string): FileStore {
  const runSerially = createSerialExecutor();

  /** Tasks do not overlap, because a listing during a write would include the empty file and its swap file. */
  function runInDirectory<Result>(task: (directory: FileSystemDirectoryHandle) => Promise<Result>): Promise<Result> {
    return runSerially(async () => {
      const rootDirectory = await navigator.storage.getDirectory();
      return task(await rootDirectory.getDirectoryHandle(directoryName, { create: true }));
    });
  }

  function readFiles(): Promise<File[]> {
    return runInDirectory(async (directory) => {
      const handles = await Array.fromAsync(directory.values());
      return Promise.all(handles.filter((handle) => handle.kind === 'file').map((handle) => handle.getFile()));
    });
  }

  async function readFile(name: string): Promise<File | undefined> {
    return (await readFiles()).find((file) => file.name === name);
  }

  async function downloadFile(name: string, url: string, headers: Record<string, string>): Promise<string> {
    const response = await fetch(url, { headers });
    if (!response.ok) {
      throw new Error(`download of name=${name} failed with status=${response.status}`);
    }
    const content = await response.blob();
    await runInDirectory(async (directory) => {
      const handle = await directory.getFileHandle(name, { create: true });
      await content.stream().pipeTo(await handle.createWritable());
    });
    return URL.createObjectURL(content);
  }

  return {
    downloadFile,
    importFile: (name, sourceUri) => downloadFile(name, sourceUri, {}),
    async findFile(name) {
      const file = await readFile(name);
      return file ? URL.createObjectURL(file) : null;
    },
    async listFiles() {
      return (await readFiles()).map((file) => ({
        name: file.name,
        sizeBytes: file.size,
        modifiedAt: file.lastModified,
      }));
    },
    async deleteFile(name) {
      if (await readFile(name)) {
        await runInDirectory((directory) => directory.removeEntry(name));
      }
    },
  };
}
