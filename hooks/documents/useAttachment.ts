import { useState } from 'react';

import { useServices } from '@/hooks/useServices';
import { getErrorMessage, getFailureMessage, type Failure } from '@/services/api/errors';
import type { DocumentDetail } from '@/services/api/generated';
import type { FilePicker, LocalFile } from '@/services/device/types';

// The server enforces this limit too. Checking it here saves an upload that cannot succeed.
const MAX_FILE_BYTES = 20 * 1024 * 1024;

const FILE_ERROR_CODES: Failure['code'][] = [
  'file_too_large',
  'image_too_large',
  'unsupported_file_type',
  'file_damaged',
  'file_password_protected',
  'file_purged',
];

const PICK_FUNCTIONS = {
  files: (picker: FilePicker) => picker.pickDocument(['application/pdf', 'image/jpeg', 'image/png']),
  camera: (picker: FilePicker) => picker.takePhoto(),
  photos: (picker: FilePicker) => picker.pickImage(),
};

export type FileOrigin = keyof typeof PICK_FUNCTIONS;

/** A file picked on the phone, or the file that the server holds for the document `fileSourceId`. */
export interface Attachment {
  name: string;
  sizeBytes: number;
  isImage: boolean;
  localFile?: LocalFile;
  fileSourceId?: string;
}

export interface AttachmentField {
  attachment: Attachment | null;
  isDirty: boolean;
  errorMessage: string | undefined;
  /** Resolve to the accepted file, or to null if the user cancelled or the file was rejected. */
  pickFile(origin: FileOrigin): Promise<LocalFile | null>;
  removeFile(): void;
  /** Show `failure` as `errorMessage` if the file caused it. */
  showFailure(failure: Failure): void;
}

function getStoredAttachment(source: DocumentDetail | undefined): Attachment | null {
  if (!source?.fileName || source.sizeBytes === null) {
    return null;
  }
  const { fileName: name, sizeBytes, fileType, id: fileSourceId } = source;
  return { name, sizeBytes, isImage: fileType === 'image', fileSourceId };
}

export function useAttachment(source: DocumentDetail | undefined): AttachmentField {
  const { filePicker } = useServices();
  const [initialAttachment] = useState(() => getStoredAttachment(source));
  const [attachment, setAttachment] = useState(initialAttachment);
  const [errorMessage, setErrorMessage] = useState<string>();

  function showFailure(failure: Failure): void {
    if (FILE_ERROR_CODES.includes(failure.code)) {
      setErrorMessage(getFailureMessage(failure));
    }
  }

  async function pickFile(origin: FileOrigin): Promise<LocalFile | null> {
    setErrorMessage(undefined);
    const localFile = await PICK_FUNCTIONS[origin](filePicker).catch((error: unknown) => {
      setErrorMessage(getErrorMessage(error));
      return null;
    });
    if (!localFile) {
      return null;
    }
    const { name, sizeBytes, mimeType } = localFile;
    if (sizeBytes > MAX_FILE_BYTES) {
      showFailure({ code: 'file_too_large' });
      return null;
    }
    setAttachment({ name, sizeBytes, isImage: mimeType.startsWith('image/'), localFile });
    return localFile;
  }

  function removeFile(): void {
    setErrorMessage(undefined);
    setAttachment(null);
  }

  return { attachment, isDirty: attachment !== initialAttachment, errorMessage, pickFile, removeFile, showFailure };
}
