import { createDocument, forwardDocument, markStepRead } from '@/services/api/generated';
import { buildUploadRequest, type DocumentUpload } from '@/services/documents/upload';
import type { ActionContext } from '@/services/offline/actionTypes';

export const documentActions = {
  markStepRead: ({ stepId }: { stepId: string; documentId: string }, { requestOptions }: ActionContext) =>
    markStepRead({ ...requestOptions, path: { step_id: stepId }, body: {} }),

  forwardDocument: (
    { documentId, personIds }: { documentId: string; personIds: string[] },
    { requestOptions }: ActionContext,
  ) => forwardDocument({ ...requestOptions, path: { document_id: documentId }, body: { personIds } }),

  // The id is not the action's, because sending a draft must use the draft's id.
  sendDocument: async (fields: DocumentUpload['fields'], context: ActionContext) =>
    createDocument({ ...context.requestOptions, ...(await buildUploadRequest(fields, context)) }),
};
