import { test } from './fixtures';
import { pickPerson } from '../support/directory';
import {
  addRecipients,
  approveDocument,
  attachFile,
  createRouting,
  IMAGE_FILE,
  openDocument,
  openRoutingForm,
} from '../support/documents';
import { disconnect } from '../support/offline';
import { getVisibleText, openTab, pressButton, selectMenuAction, selectTab } from '../support/preview';
import { matchStart, t } from '../support/translations';

test('signing', async ({ page, openDemo, captureScreen }) => {
  await openDemo('leader');
  await openTab(page, t('tabs.documents'));
  await captureScreen('documents-to-sign');
  await openDocument(page, '春节期间值班');
  await getVisibleText(page, '第 1/2 页').waitFor();
  await captureScreen('documents-viewer');
  await selectTab(page, t('documents.detail.trail'));
  await captureScreen('documents-trail');
  await pressButton(page, '同意');
  await pressButton(page, t('documents.approve.phrases.implement'));
  await captureScreen('documents-approve');
  await pressButton(page, '关闭');
  await pressButton(page, t('documents.return.label'));
  await pressButton(page, t('documents.return.confirm'));
  await captureScreen('documents-return');
  await pressButton(page, '关闭');
  await pressButton(page, t('common.more'));
  await captureScreen('documents-menu');
  await pressButton(page, matchStart('documents.transfer.label'));
  await page.getByRole('radio').first().waitFor();
  await captureScreen('documents-transfer');
});

test('reading', async ({ page, openDemo, captureScreen }) => {
  await openDemo('staff');
  await openTab(page, t('tabs.documents'));
  await selectTab(page, t('documents.tabs.toRead'));
  await captureScreen('documents-to-read');
  await openDocument(page, '安全生产大检查');
  await getVisibleText(page, '第 1/2 页').waitFor();
  await disconnect(page);
  await pressButton(page, t('documents.markRead.label'));
  await captureScreen('documents-read-offline');
});

test('following sent documents', async ({ page, openDemo, captureScreen }) => {
  await openDemo('officeAdmin');
  await openTab(page, t('tabs.documents'));
  await selectTab(page, t('documents.tabs.sent'));
  await captureScreen('documents-sent');
  await openDocument(page, '安全生产大检查');
  await captureScreen('documents-read-progress');
  await pressButton(page, '返回');
  await openDocument(page, '第一季度重点工作');
  await captureScreen('documents-draft');
  await pressButton(page, '关闭');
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
  await pressButton(page, '关闭');
  await attachFile(page);
  await selectTab(page, t('documents.urgencies.urgent'));
  await addRecipients(page, ['周卫东', '陈致远', '沈静宜']);
  await captureScreen('documents-form');
  await disconnect(page);
  await pressButton(page, '发送给周卫东');
  await getVisibleText(page, t('common.waitingToSync')).waitFor();
  await captureScreen('documents-sent-offline');
});

test.describe('in a new installation', () => {
  test.use({ hasOwnServer: true });

  test('an empty inbox and the first reassignment', async ({ page, server, openApp, captureScreen }) => {
    await openApp(server.admin);
    await openTab(page, t('tabs.documents'));
    await captureScreen('documents-empty');
    await selectTab(page, t('documents.tabs.sent'));
    await captureScreen('documents-sent-empty');
    await page.getByRole('searchbox').fill('防汛');
    await getVisibleText(page, t('documents.inbox.noMatchTitle')).waitFor();
    await captureScreen('documents-no-match');

    const sender = await server.createAccount({ name: '高志远', title: '科员' });
    const signer = await server.createPerson({ name: '梁国栋', title: '副局长' });
    const { title } = await createRouting(sender, [signer], { title: '关于申请追加防汛物资经费的请示' });
    for (const { id } of [signer, sender]) {
      await server.admin.api.post(`/people/${id}/deactivate`);
    }
    await page.reload();
    await openDocument(page, title, '待签');
    await captureScreen('documents-reassign');
    await selectTab(page, t('documents.detail.file'));
    await captureScreen('documents-restricted');
  });

  test('an image with the longest texts', async ({ page, server, openApp, captureScreen }) => {
    const jobTitle = '乡村振兴办主任兼'.repeat(5);
    const sender = await server.createAccount({ name: '阿卜杜热合曼'.repeat(5), title: jobTitle });
    const signer = await server.createAccount({ name: '买买提艾力江'.repeat(5), title: jobTitle });
    const fields = {
      title: '关于进一步加强农村公路养护管理'.repeat(8),
      referenceNumber: '溪政办〔27〕13号'.repeat(4),
      urgency: 'urgent',
    };
    const file = { ...IMAGE_FILE, name: `${fields.title.repeat(2)}.png` };
    await createRouting(sender, [signer, sender], fields, file);
    await createRouting(sender, [signer, sender], fields, file);

    await openApp(signer);
    await openTab(page, t('tabs.documents'));
    await captureScreen('documents-longest-inbox');
    await openDocument(page, fields.title);
    await getVisibleText(page, t('documents.viewer.zoomHint')).waitFor();
    await captureScreen('documents-longest-image');
    await selectTab(page, t('documents.detail.trail'));
    await approveDocument(page);
    await getVisibleText(page, t('documents.approve.done')).waitFor({ state: 'hidden' });
    await captureScreen('documents-longest-trail');

    await openApp(sender);
    await openDocument(page, fields.title, '我发出的');
    await selectMenuAction(page, t('documents.withdraw.label'));
    await captureScreen('documents-longest-withdraw');
    await pressButton(page, t('documents.withdraw.label'));
    await pressButton(page, t('documents.detail.resubmit'));
    await getVisibleText(page, t('documents.withdraw.done')).waitFor({ state: 'hidden' });
    await captureScreen('documents-longest-form');
    await getVisibleText(page, '严禁上传涉密文件').scrollIntoViewIfNeeded();
    await captureScreen('documents-longest-recipients');
  });
});

test('delegation', async ({ page, openDemo, captureScreen, captureQueryStates }) => {
  await openDemo('affairsManager');
  await openTab(page, t('tabs.profile'));
  await pressButton(page, matchStart('documents.delegation.title'));
  await captureScreen('documents-delegation-empty');
  await captureQueryStates('documents-delegation');
  await pressButton(page, matchStart('documents.delegation.delegate'));
  await pickPerson(page, '朱婉清');
  await pressButton(page, t('common.save'));
  await pressButton(page, /^签批委托.*朱婉清/);
  await captureScreen('documents-delegation');
  await pressButton(page, t('documents.delegation.end'));
  await getVisibleText(page, t('documents.delegation.ended')).waitFor();
});

test('query states', async ({ page, openDemo, captureQueryStates }) => {
  await openDemo('leader');
  await openTab(page, t('tabs.documents'));
  await captureQueryStates('documents-inbox');
  await openDocument(page, '春节期间值班');
  await captureQueryStates('documents-detail');
});
