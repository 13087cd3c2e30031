import { createDocument } from '@/services/api/generated';
import { createFilePart } from '@/services/device/native/fileTransfer';
import { buildUploadRequest } from '@/services/documents/upload';
import { createFakeServices } from '@/tests/support/fakeServices';

interface FormPart {
  fieldName: string;
  string?: string;
}

const ReactNativeFormData = jest.requireActual('react-native/Libraries/Network/FormData').default;

const ATTACHMENT = { uri: 'file:///queue/1', name: '通知 100%.pdf', mimeType: 'application/pdf', sizeBytes: 10 };

beforeEach(() => void jest.replaceProperty(globalThis, 'FormData', ReactNativeFormData));

afterEach(() => void jest.restoreAllMocks());

/** Return the parts that the generated client and axios hand to React Native's networking module. */
async function getUploadedParts(): Promise<FormPart[]> {
  const request = await buildUploadRequest(
    { title: '值班通知', mode: 'sign', recipientIds: ['b', 'a'], dueAt: null },
    { device: { ...createFakeServices(''), createFilePart }, attachment: ATTACHMENT, reportProgress: jest.fn() },
  );
  const { config } = await createDocument({
    ...request,
    adapter: async (requestConfig) => ({ data: {}, status: 201, statusText: '', headers: {}, config: requestConfig }),
  });
  return config.data.getParts();
}

test('the file part is a URI from which React Native streams the content', async () => {
  const filePart = (await getUploadedParts()).find(({ fieldName }) => fieldName === 'file');

  expect(filePart).toMatchObject({ uri: ATTACHMENT.uri, headers: { 'content-type': 'application/pdf' } });
});

test('the text parts keep the recipient order and the file name, and omit null fields', async () => {
  const textParts = (await getUploadedParts()).filter((part) => part.string !== undefined);

  expect(textParts.map((part) => [part.fieldName, part.string])).toEqual([
    ['title', '值班通知'],
    ['mode', 'sign'],
    ['recipientIds', 'b'],
    ['recipientIds', 'a'],
    ['fileName', '通知 100%.pdf'],
  ]);
});
