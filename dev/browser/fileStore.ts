import type { FileStore } from '@/services/device/types';

/** A directory of the origin private file system. */
export function createFileStore(directoryName: string): FileStore {
  async function openDirectory(): Promise<FileSystemDirectoryHandle> {
    return (await navigator.storage.getDirectory()).getDirectoryHandle(directoryName, { create: true });
  }

  async function readFiles(): Promise<File[]> {
    const handles = await Array.fromAsync((await openDirectory()).values());
    return Promise.all(handles.filter((handle) => handle.kind === 'file').map((handle) => handle.getFile()));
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
    const handle = await (await openDirectory()).getFileHandle(name, { create: true });
    await content.stream().pipeTo(await handle.createWritable());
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
        await (await openDirectory()).removeEntry(name);
      }
    },
  };
}
