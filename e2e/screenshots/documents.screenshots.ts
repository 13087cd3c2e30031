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

test('signing', async ({ page, openDemo, captureScreen }) => {
  await openDemo('leader');
  await openTab(page, '公文');
  await captureScreen('documents-to-sign');
  await openDocument(page, '春节期间值班');
  await getVisibleText(page, '第 1/2 页').waitFor();
  await captureScreen('documents-viewer');
  await selectTab(page, '流转记录');
  await captureScreen('documents-trail');
  await pressButton(page, '同意');
  await pressButton(page, '同意，请抓好落实');
  await captureScreen('documents-approve');
  await pressButton(page, '关闭');
  await pressButton(page, '退回');
  await pressButton(page, '确认退回');
  await captureScreen('documents-return');
  await pressButton(page, '关闭');
  await pressButton(page, '更多操作');
  await captureScreen('documents-menu');
  await pressButton(page, /^转办/);
  await page.getByRole('radio').first().waitFor();
  await captureScreen('documents-transfer');
});

test('reading', async ({ page, openDemo, captureScreen }) => {
  await openDemo('staff');
  await openTab(page, '公文');
  await selectTab(page, '待阅');
  await captureScreen('documents-to-read');
  await openDocument(page, '安全生产大检查');
  await getVisibleText(page, '第 1/2 页').waitFor();
  await disconnect(page);
  await pressButton(page, '标记已阅');
  await captureScreen('documents-read-offline');
});

test('following sent documents', async ({ page, openDemo, captureScreen }) => {
  await openDemo('officeAdmin');
  await openTab(page, '公文');
  await selectTab(page, '我发出的');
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
  await pressButton(page, '发送');
  await captureScreen('documents-form-errors');
  await pressButton(page, /^添加文件/);
  await captureScreen('documents-file-origins');
  await pressButton(page, '关闭');
  await attachFile(page);
  await selectTab(page, '紧急');
  await addRecipients(page, ['周卫东', '陈致远', '沈静宜']);
  await captureScreen('documents-form');
  await disconnect(page);
  await pressButton(page, '发送给周卫东');
  await getVisibleText(page, '待同步').waitFor();
  await captureScreen('documents-sent-offline');
});

test.describe('in a new installation', () => {
  test.use({ hasOwnServer: true });

  test('an empty inbox and the first reassignment', async ({ page, server, openApp, captureScreen }) => {
    await openApp(server.admin);
    await openTab(page, '公文');
    await captureScreen('documents-empty');
    await selectTab(page, '我发出的');
    await captureScreen('documents-sent-empty');
    await page.getByRole('searchbox').fill('防汛');
    await getVisibleText(page, '没有找到相关公文').waitFor();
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
    await selectTab(page, '正文');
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
    await openTab(page, '公文');
    await captureScreen('documents-longest-inbox');
    await openDocument(page, fields.title);
    await getVisibleText(page, '双指放大').waitFor();
    await captureScreen('documents-longest-image');
    await selectTab(page, '流转记录');
    await approveDocument(page);
    await getVisibleText(page, '签批已提交').waitFor({ state: 'hidden' });
    await captureScreen('documents-longest-trail');

    await openApp(sender);
    await openDocument(page, fields.title, '我发出的');
    await selectMenuAction(page, '撤回');
    await captureScreen('documents-longest-withdraw');
    await pressButton(page, '撤回');
    await pressButton(page, '修改后重新发起');
    await getVisibleText(page, '公文已撤回').waitFor({ state: 'hidden' });
    await captureScreen('documents-longest-form');
    await getVisibleText(page, '严禁上传涉密文件').scrollIntoViewIfNeeded();
    await captureScreen('documents-longest-recipients');
  });
});

test('delegation', async ({ page, openDemo, captureScreen, captureQueryStates }) => {
  await openDemo('affairsManager');
  await openTab(page, '我的');
  await pressButton(page, /^签批委托/);
  await captureScreen('documents-delegation-empty');
  await captureQueryStates('documents-delegation');
  await pressButton(page, /^受托人/);
  await pickPerson(page, '朱婉清');
  await pressButton(page, '保存');
  await pressButton(page, /^签批委托.*朱婉清/);
  await captureScreen('documents-delegation');
  await pressButton(page, '结束委托');
  await getVisibleText(page, '委托已结束').waitFor();
});

test('query states', async ({ page, openDemo, captureQueryStates }) => {
  await openDemo('leader');
  await openTab(page, '公文');
  await captureQueryStates('documents-inbox');
  await openDocument(page, '春节期间值班');
  await captureQueryStates('documents-detail');
});
