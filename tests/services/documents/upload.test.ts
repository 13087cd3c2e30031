import type * as generatedClient from '@/services/api/generated';
import { createFilePart } from '@/services/device/native/fileTransfer';
import { buildUploadRequest } from '@/services/documents/upload';
import { createFakeServices } from '@/tests/support/fakeServices';

const ATTACHMENT = { uri: 'file:///queue/1', name: '通知 100%.pdf', mimeType: 'application/pdf', sizeBytes: 10 };

const setRequestHeader = jest.fn();
let sentParts: { fieldName: string; string?: string }[];

class FakeXmlHttpRequest {
  status = 201;
  response = {};
  open = jest.fn();
  onloadend = jest.fn();
  setRequestHeader = setRequestHeader;

  send(body: { getParts: () => typeof sentParts }) {
    sentParts = body.getParts();
    this.onloadend();
  }
}

beforeAll(async () => {
  // axios reads these globals when it is loaded.
  Object.assign(globalThis, {
    FormData: jest.requireActual('react-native/Libraries/Network/FormData').default,
    XMLHttpRequest: FakeXmlHttpRequest,
  });
  const request = await buildUploadRequest(
    { title: '值班通知', mode: 'sign', recipientIds: ['b', 'a'], dueAt: null },
    { device: { ...createFakeServices(''), createFilePart }, attachment: ATTACHMENT, reportProgress: jest.fn() },
  );
  await jest.isolateModulesAsync(async () => {
    await jest.requireActual<typeof generatedClient>('@/services/api/generated').createDocument(request);
  });
});

test('the file part is a URI from which React Native streams the content', () => {
  const filePart = sentParts.find(({ fieldName }) => fieldName === 'file');

  expect(filePart).toMatchObject({ uri: ATTACHMENT.uri, headers: { 'content-type': 'application/pdf' } });
});

test('the text parts keep the recipient order and the file name, and omit null fields', () => {
  const textParts = sentParts.filter((part) => part.string !== undefined);

  expect(textParts.map((part) => [part.fieldName, part.string])).toEqual([
    ['title', '值班通知'],
    ['mode', 'sign'],
    ['recipientIds', 'b'],
    ['recipientIds', 'a'],
    ['fileName', '通知 100%.pdf'],
  ]);
});

test('no Content-Type is set, so that React Native adds its own with the boundary', () => {
  expect(setRequestHeader).not.toHaveBeenCalledWith('Content-Type', expect.anything());
});
