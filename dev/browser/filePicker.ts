import type { FilePicker, LocalFile } from '@/services/device/types';
import { getDocumentAsync } from 'expo-document-picker';

async function pickDocument(mimeTypes: string[]): Promise<LocalFile | null> {
  const file = (await getDocumentAsync({ type: mimeTypes, base64: false })).assets?.[0]?.file;
  return file ? { uri: URL.createObjectURL(file), name: file.name, mimeType: file.type, sizeBytes: file.size } : null;
}

export const filePicker: FilePicker = {
  pickDocument,
  pickImage: () => pickDocument(['image/*']),
  takePhoto: () => pickDocument(['image/*']),
};
