import { shareAsync } from 'expo-sharing';

import type { LocalFile, SharedFile } from '@/services/device/types';

import { getTemporaryFile } from './temporaryFiles';

export async function createFilePart({ uri, name, mimeType }: LocalFile): Promise<Blob> {
  // React Native's FormData streams a file from this descriptor, which the DOM types do not declare.
  return { uri, name, type: mimeType } as unknown as Blob;
}

export async function shareFile({ name, mimeType, content }: SharedFile): Promise<void> {
  const file = getTemporaryFile(name);
  file.create({ overwrite: true });
  await file.write(content);
  await shareAsync(file.uri, { mimeType, dialogTitle: name });
}
