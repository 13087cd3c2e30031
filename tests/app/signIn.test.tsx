import { act, fireEvent, render, screen } from '@testing-library/react-native';

import { App } from '@/app/App';
import { startTestServer, type TestServer } from '@/e2e/support/testServer';
import { createAppServices } from '@/services/appServices';
import { createFakeServices } from '@/tests/support/fakeServices';

const WAIT_OPTIONS = { timeout: 20_000 };

let server: TestServer;

beforeAll(async () => {
  server = await startTestServer();
});

afterAll(() => server.stopServer());

test('signing in stores the token in secure storage', async () => {
  const person = await server.createPerson();
  const device = createFakeServices(server.url);
  await render(<App services={createAppServices(device)} />);

  await fireEvent.changeText(await screen.findByLabelText('手机号码'), person.phone);
  const requestCode = () => fireEvent.press(screen.getByRole('button', { name: '获取验证码' }));
  // The server's response opens the next screen while the test waits for the SMS.
  const code = await act(() => server.receiveCode(person.phone, requestCode));
  await fireEvent.changeText(await screen.findByLabelText('验证码', {}, WAIT_OPTIONS), code);
  await screen.findByText(person.name, {}, WAIT_OPTIONS);

  expect(await device.secureStorage.getItem('token')).toEqual(expect.any(String));
});
