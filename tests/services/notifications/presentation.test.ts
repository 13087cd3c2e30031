import { setUpPhoneFixture } from '@/tests/support/testPhone';

const fixture = setUpPhoneFixture();

function getPresentedBodies() {
  return fixture.phone.device.notificationCenter.getNotifications().map(({ body }) => body);
}

async function countUnacknowledgedNotifications() {
  const { data } = await fixture.scenario.account.api.get<{ fetchedAt: string | null }[]>('/notifications/unread');
  return data.filter(({ fetchedAt }) => !fetchedAt).length;
}

test('a sync presents each new notification without a title or a name', async () => {
  await fixture.phone.services.synchronize();

  expect(getPresentedBodies()).toEqual(['您有一件公文待阅', '您有新的会议通知', '您有新的出车任务']);
});

test('a notification is not presented again after a restart', async () => {
  const { phone } = fixture;
  await phone.services.synchronize();

  await phone.restartApp();
  await phone.services.synchronize();

  expect(phone.device.notificationCenter.scheduleNotification).toHaveBeenCalledTimes(3);
});

test('a notification is dismissed once its task is done', async () => {
  const { phone, scenario } = fixture;
  await phone.services.synchronize();
  await scenario.account.api.post(`/route-steps/${scenario.document.steps[0].id}/read`, {});

  await phone.services.synchronize();

  expect(getPresentedBodies()).toEqual(['您有新的会议通知', '您有新的出车任务']);
});

test('presented notifications are acknowledged', async () => {
  await fixture.phone.services.synchronize();

  expect(await countUnacknowledgedNotifications()).toBe(0);
});

test('a background sync without permission acknowledges nothing, so that the SMS still follows', async () => {
  jest.spyOn(fixture.phone.device.notificationCenter, 'hasPermission').mockResolvedValue(false);

  await fixture.phone.services.synchronize();

  expect(await countUnacknowledgedNotifications()).toBe(3);
});
