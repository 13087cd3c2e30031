import * as Sentry from '@sentry/react-native';

import { startCrashReporting } from '@/services/device/native/crashReporting';

const PHONE = '19900000012';
const TITLES = ['关于防汛工作的请示', 'Flood response plan'];
const USER_DATA = `${PHONE} ${TITLES.join(' ')}`;

const mockSendEnvelope = jest.fn(async (_envelope: unknown) => ({}));

// The real SDK builds the events. Only its transport is replaced.
jest.mock('@sentry/react-native', () => {
  const sdk = jest.requireActual('@sentry/react-native');
  const transport = () => ({ send: mockSendEnvelope, flush: async () => true });
  return { ...sdk, init: jest.fn((options) => sdk.init({ ...options, transport })) };
});

async function captureEnvelope(error: Error): Promise<string> {
  Sentry.captureException(error);
  await Sentry.flush();
  return JSON.stringify(mockSendEnvelope.mock.lastCall);
}

test('Sentry is not initialized without a DSN', () => {
  jest.mocked(Sentry.init).mockClear();

  startCrashReporting(undefined);

  expect(Sentry.init).not.toHaveBeenCalled();
});

describe('with a DSN', () => {
  beforeAll(() => {
    // A development build would ask Metro to symbolicate each event.
    Object.assign(globalThis, { __DEV__: false });
    startCrashReporting('https://key@sentry.invalid/1');
  });

  afterAll(() => Sentry.close());

  test('an event holds no phone number or document content', async () => {
    Sentry.setUser({ username: PHONE });
    Sentry.setExtra('document', USER_DATA);
    Sentry.setTag('search', USER_DATA);
    Sentry.setContext('form', { title: USER_DATA });
    Sentry.addBreadcrumb({ type: 'http', data: { url: `/documents?search=${USER_DATA}` } });

    const envelope = await captureEnvelope(new Error(USER_DATA, { cause: new SyntaxError(USER_DATA) }));

    expect(envelope).toContain('"stacktrace"');
    expect([PHONE, ...TITLES].filter((value) => envelope.includes(value))).toEqual([]);
  });

  test("an engine error keeps its message without the message's values", async () => {
    const envelope = await captureEnvelope(new TypeError(`Cannot read property 'title' of ${PHONE} ${TITLES[0]}`));

    expect(envelope).toContain(`"Cannot read property 'title' of * *"`);
  });
});
