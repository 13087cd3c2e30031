import { test } from './fixtures';
import { pickPeople, pickPerson } from '../support/directory';
import {
  addRecipients,
  attachFile,
  DAMAGED_FILE,
  openDocument,
  openRoutingForm,
  waitForPdf,
} from '../support/documents';
import { disconnect } from '../support/offline';
import { getVisibleText, openTab, pressButton, selectMenuAction, selectTab } from '../support/preview';
import { matchStart, t } from '../support/translations';

test('signing', async ({ page, openDemo, captureScreen }) => {
  await openDemo('leader');
  await openTab(page, t('tabs.documents'));
  await captureScreen('documents-to-sign');
  await selectTab(page, t('documents.tabs.done'));
  await captureScreen('documents-done');
  await openDocument(page, '春节期间值班', t('documents.tabs.toSign'));
  await waitForPdf(page);
  await captureScreen('documents-viewer');
  await selectTab(page, t('documents.detail.trail'));
  await captureScreen('documents-trail');
  await pressButton(page, t('documents.approve.label'));
  await pressButton(page, t('documents.approve.phrases.implement'));
  await captureScreen('documents-approve');
  await pressButton(page, t('common.close'));
  await disconnect(page);
  await pressButton(page, t('documents.return.label'));
  await pressButton(page, t('documents.return.confirm'));
  await captureScreen('documents-return');
});

test('transferring', async ({ page, openDemo, captureScreen }) => {
  await openDemo('leader');
  await openDocument(page, '农村公路养护资金');
  await waitForPdf(page);
  await selectTab(page, t('documents.detail.trail'));
  await pressButton(page, t('common.more'));
  await captureScreen('documents-menu');
  await pressButton(page, matchStart('documents.transfer.label'));
  await page.getByRole('radio').first().waitFor();
  await captureScreen('documents-transfer');
  await pickPerson(page, '沈静宜');
  await captureScreen('documents-transfer-confirmation');
});

test('reading', async ({ page, openDemo, captureScreen }) => {
  await openDemo('staff');
  await openTab(page, t('tabs.documents'));
  await selectTab(page, t('documents.tabs.toRead'));
  await captureScreen('documents-to-read');
  await openDocument(page, '安全生产大检查');
  await waitForPdf(page);
  await captureScreen('documents-read');
  await pressButton(page, t('documents.forward.label'));
  await page.getByRole('checkbox').first().waitFor();
  await captureScreen('documents-forward');
  await disconnect(page);
  await pickPeople(page, ['朱婉清']);
  await pressButton(page, t('documents.markRead.label'));
  await selectTab(page, t('documents.detail.trail'));
  await captureScreen('documents-read-offline');
});

test('following sent documents', async ({ page, openDemo, captureScreen }) => {
  await openDemo('officeAdmin');
  await openTab(page, t('tabs.documents'));
  await selectTab(page, t('documents.tabs.sent'));
  await captureScreen('documents-sent');
  await openDocument(page, '安全生产大检查');
  await selectMenuAction(page, t('documents.remind.label'));
  await getVisibleText(page, matchStart('documents.remind.notice')).waitFor();
  await captureScreen('documents-read-progress');
  await pressButton(page, t('common.back'));
  await openDocument(page, '第一季度重点工作');
  await captureScreen('documents-draft');
  await pressButton(page, t('documents.form.deleteDraft'));
  await captureScreen('documents-draft-deletion');
  await pressButton(page, t('common.cancel'));
  await pressButton(page, t('common.close'));
  await openDocument(page, '音视频设备');
  await captureScreen('documents-returned');
});

test('new routing', async ({ page, openDemo, captureScreen }) => {
  await openDemo('officeAdmin');
  await openRoutingForm(page);
  await pressButton(page, t('documents.form.send'));
  await captureScreen('documents-form-errors');
  await pressButton(page, matchStart('documents.form.addFile'));
  await captureScreen('documents-file-origins');
  await pressButton(page, t('common.close'));
  await attachFile(page, DAMAGED_FILE);
  await selectTab(page, t('documents.urgencies.urgent'));
  await addRecipients(page, ['周卫东', '陈致远', '沈静宜']);
  await captureScreen('documents-form');

  const sendLabel = t('documents.form.sendToReaders', { count: 3 });
  await selectTab(page, t('documents.modes.read'));
  const responseDelay = Promise.withResolvers<void>();
  await page.route('**/documents', (route) => responseDelay.promise.then(() => route.continue()));
  await pressButton(page, sendLabel);
  await captureScreen('documents-form-upload');
  responseDelay.resolve();
  await getVisibleText(page, t('errors.file_damaged')).first().waitFor();
  await captureScreen('documents-form-rejected');

  await disconnect(page);
  await pressButton(page, sendLabel);
  await getVisibleText(page, t('documents.inbox.sendsWhenOnline')).first().waitFor();
  await captureScreen('documents-sent-offline');
});

test('delegation', async ({ page, openDemo, captureScreen }) => {
  await openDemo('affairsManager');
  await openTab(page, t('tabs.profile'));
  await pressButton(page, matchStart('documents.delegation.title'));
  await pressButton(page, t('common.save'));
  await getVisibleText(page, t('documents.delegation.delegateRequired')).waitFor();
  await captureScreen('documents-delegation-errors');
  await pressButton(page, matchStart('documents.delegation.delegate'));
  await pickPerson(page, '朱婉清');
  await pressButton(page, t('common.save'));
  await pressButton(page, new RegExp(`^${t('documents.delegation.title')}.*朱婉清`));
  await captureScreen('documents-delegation');
  await pressButton(page, t('documents.delegation.end'));
  await getVisibleText(page, t('documents.delegation.ended')).waitFor();
  await captureScreen('documents-delegation-ended');
});
