import { getFutureInstant } from '@/e2e/support/clock';
import { MAX_SCHEDULED_COUNT } from '@/services/notifications/reminders';
import { setUpPhoneFixture } from '@/tests/support/testPhone';

const fixture = setUpPhoneFixture();

function getReminders() {
  const notifications = fixture.phone.device.notificationCenter.getNotifications();
  return notifications.filter(({ target }) => !target.notificationId);
}

async function receiveDocumentDueIn(hourCount: number) {
  const document = await fixture.scenario.routeDocument({ dueAt: getFutureInstant(hourCount) });
  await fixture.phone.services.synchronize();
  return document;
}

test('a pending step has one reminder at its due time, keyed by its id', async () => {
  const { dueAt, steps } = await receiveDocumentDueIn(2);

  expect(getReminders()).toMatchObject([{ id: steps[0].id, triggerAt: new Date(dueAt!) }]);
});

test('a step that is already overdue is reminded at once', async () => {
  await receiveDocumentDueIn(-1);

  expect(getReminders()).toMatchObject([{ triggerAt: null }]);
});

test('a reminder that has fired is not repeated after a restart', async () => {
  const { phone } = fixture;
  const { steps } = await receiveDocumentDueIn(2);
  jest.spyOn(Date, 'now').mockReturnValue(Date.parse(getFutureInstant(3)));

  await phone.restartApp();
  await phone.services.synchronize();

  const { calls } = jest.mocked(phone.device.notificationCenter.scheduleNotification).mock;
  expect(calls.filter(([{ id }]) => id === steps[0].id)).toHaveLength(1);
});

test('a launch restores a reminder that the system has deleted', async () => {
  const { phone } = fixture;
  const { steps } = await receiveDocumentDueIn(2);
  await phone.device.notificationCenter.removeAllNotifications();
  phone.disconnect();

  await phone.restartApp();
  await phone.services.synchronize();

  expect(getReminders()).toMatchObject([{ id: steps[0].id }]);
});

test('a step that was done on another phone loses its reminder', async () => {
  const { steps } = await receiveDocumentDueIn(2);
  await fixture.scenario.account.api.post(`/route-steps/${steps[0].id}/read`, {});

  await fixture.phone.services.synchronize();

  expect(getReminders()).toEqual([]);
});

test('a step that is marked read offline loses its reminder', async () => {
  const { phone, scenario } = fixture;
  const document = await receiveDocumentDueIn(2);
  phone.disconnect();
  await phone.enqueueAction(scenario.actions.markStepRead(document));

  await phone.services.updateReminders();

  expect(getReminders()).toEqual([]);
});

test('the reminder beyond the limit is the latest one', async () => {
  for (let hourCount = 1; hourCount <= MAX_SCHEDULED_COUNT; hourCount++) {
    await fixture.scenario.routeDocument({ dueAt: getFutureInstant(hourCount) });
  }

  const { steps } = await receiveDocumentDueIn(MAX_SCHEDULED_COUNT + 1);

  expect(getReminders()).toHaveLength(MAX_SCHEDULED_COUNT);
  expect(getReminders().map(({ id }) => id)).not.toContain(steps[0].id);
});
