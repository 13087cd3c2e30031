import type { AxiosProgressEvent } from 'axios';

import type { DocumentCreate } from '@/services/api/generated';
import { uploadOptions } from '@/services/api/upload';
import type { LocalFile } from '@/services/device/types';
import type { ActionContext } from '@/services/offline/actionTypes';

type DocumentFields = Omit<DocumentCreate, 'file' | 'fileName'>;

export interface DocumentUpload {
  fields: DocumentFields & { id: string };
  file: LocalFile | undefined;
}

type UploadRequest = typeof uploadOptions & {
  body: DocumentCreate;
  onUploadProgress: (event: AxiosProgressEvent) => void;
};

/** Return the request options with which a document or a draft is uploaded. */
export async function buildUploadRequest(
  fields: DocumentFields,
  { device, attachment, reportProgress }: Pick<ActionContext, 'device' | 'attachment' | 'reportProgress'>,
): Promise<UploadRequest> {
  const file = attachment && (await device.createFilePart(attachment));
  return {
    ...uploadOptions,
    // React Native percent-encodes a part's file name, so the name is also sent as a text field.
    body: { ...fields, fileName: attachment?.name, file },
    onUploadProgress: ({ progress = 0 }) => reportProgress(progress),
  };
}
