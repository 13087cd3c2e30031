import type { LocalFile, SharedFile } from '@/services/device/types';

export async function createFilePart({ uri, name, mimeType }: LocalFile): Promise<Blob> {
  return new File([await (await fetch(uri)).blob()], name, { type: mimeType });
}

export async function shareFile({ name, mimeType, content }: SharedFile): Promise<void> {
  const link = document.createElement('a');
  link.href = URL.createObjectURL(new Blob([content], { type: mimeType }));
  link.download = name;
  link.click();
}
