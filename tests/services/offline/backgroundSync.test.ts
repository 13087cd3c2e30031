import { focusManager, QueryObserver } from '@tanstack/react-query';

import { getHomeQueryKey, listUnreadNotificationsOptions } from '@/services/api/generated/@tanstack/react-query.gen';
import { synchronizeInBackground } from '@/services/offline/backgroundSync';
import { setUpPhoneFixture } from '@/tests/support/testPhone';

const fixture = setUpPhoneFixture();

beforeAll(() => focusManager.setFocused(false));

test('notifications are presented when the user left the app while it was offline', async () => {
  const { phone } = fixture;
  phone.disconnect();
  const observer = new QueryObserver(phone.services.queryClient, listUnreadNotificationsOptions());
  const unmountScreen = observer.subscribe(jest.fn());

  await synchronizeInBackground(phone.services);
  unmountScreen();

  expect(phone.device.notificationCenter.getNotifications()).toHaveLength(3);
});

test('the cached data shows the effect of the actions that were sent', async () => {
  const { phone, scenario } = fixture;
  phone.disconnect();
  await phone.enqueueAction(scenario.actions.sendDocument());
  await phone.enqueueAction(scenario.actions.respondToMeeting());

  await synchronizeInBackground(phone.services);

  expect(phone.services.queryClient.getQueryData(getHomeQueryKey())).toMatchObject({ unconfirmedMeetingCount: 0 });
});
