import { expect } from '@playwright/test';

import { maxLengths } from '@/services/api/generated/limits.gen';

import { test } from './fixtures';
import { sendMeeting } from '../support/meetings';
import { getVisibleText, pressButton } from '../support/preview';
import { getSmsSummary } from '../support/sms';
import { matchStart, t } from '../support/translations';

const { AgencySettingsUpdate, MeetingFields } = maxLengths;

test.use({ hasDemoData: false });

test('the longest settings and meeting title', async ({ page, server, openApp, captureScreen }) => {
  await server.admin.api.patch('/agency/settings', {
    name: ''.padEnd(AgencySettingsUpdate.name, '云溪县人民政府办公室'),
    smsSignature: ''.padEnd(AgencySettingsUpdate.smsSignature, '云溪县政府办'),
    smsUnitPrice: '9.9999',
  });
  const title = ''.padEnd(MeetingFields.title, '全县安全生产工作部署会');
  await sendMeeting(server, [await server.createPerson()], { title });
  await openApp(server.admin);
  await pressButton(page, matchStart('sms.usage.title'));
  await getVisibleText(page, t('sms.kinds.sign_in_code')).scrollIntoViewIfNeeded();
  await captureScreen('sms-usage-longest');
  await pressButton(page, matchStart('sms.usage.unitPrice'));
  await captureScreen('sms-settings-longest');
});

test('a gateway that rejects every message', async ({ page, server, openApp, captureScreen }) => {
  const invitees = [await server.createPerson(), await server.createPerson(), await server.createPerson()];
  await server.api.put('/dev/sms/behavior', { failingPhones: invitees.map((invitee) => invitee.phone) });
  await sendMeeting(server, invitees);
  await expect.poll(() => getSmsSummary(server)).toMatchObject({ isGatewayFailing: true });
  await openApp(server.admin);
  await getVisibleText(page, t('sms.outage.gatewayFailing')).waitFor();
  await captureScreen('sms-gateway-failing');
});
