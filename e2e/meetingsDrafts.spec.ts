import { randomUUID } from 'node:crypto';

import { expect, test } from './support/fixtures';
import { createDraft, fillMeetingForm, openDraft } from './support/meetings';
import { getVisibleText, pickDateTime, pressButton } from './support/preview';

test('a missing time is repeated in a toast', async ({ page, server, openApp }) => {
  await openApp(server.admin);
  await pressButton(page, /^会议统计/);
  await pressButton(page, '新建会议');
  await page.getByLabel('会议名称').fill('抗旱调度会');
  await page.getByLabel('会议地点').fill('大礼堂');

  await pressButton(page, '下一步：预览短信');

  await expect(page.getByRole('status')).toContainText('请选择开始时间');
});

test.describe('editing a draft', () => {
  test.beforeEach(async ({ page, server, openApp }) => {
    const meeting = await createDraft(server, [await server.createPerson()]);
    await openApp(server.admin);
    await openDraft(page, meeting.title);
    await pressButton(page, '编辑会议');
  });

  test('updates the generated SMS', async ({ page }) => {
    await page.getByLabel('会议地点').fill('大礼堂');
    await pressButton(page, '下一步：预览短信');

    await expect(getVisibleText(page, /在大礼堂召开/)).toBeVisible();
  });

  test('explains a past time in its row', async ({ page }) => {
    await pickDateTime(page, /^开始时间/, '2020-01-06T09:00');
    await pressButton(page, '下一步：预览短信');

    await expect(page.getByRole('button', { name: /^开始时间 开始时间须晚于现在/ })).toBeVisible();
  });

  test('repeats the rejection of a past time in a toast', async ({ page }) => {
    await pickDateTime(page, /^开始时间/, '2020-01-06T09:00');
    await pressButton(page, '下一步：预览短信');

    await expect(page.getByRole('status')).toContainText('开始时间须晚于现在');
  });

  test('explains a duplicate group name at its field', async ({ page, server }) => {
    await server.admin.api.put(`/invitee-groups/${randomUUID()}`, { name: '安委会', personIds: [server.admin.id] });
    await pressButton(page, '将已选人员存为分组');

    await page.getByLabel('分组名称').fill('安委会');
    await pressButton(page, '保存');

    await expect(getVisibleText(page, '已有同名分组')).toBeVisible();
    await expect(page.getByLabel('分组名称')).toBeFocused();
  });
});

test.describe('editing a draft with an edited SMS body', () => {
  test.beforeEach(async ({ page, server, openApp }) => {
    const meeting = await createDraft(server, [], { smsBody: '请带材料到第一会议室开会。' });
    await openApp(server.admin);
    await openDraft(page, meeting.title);
    await pressButton(page, '编辑会议');
  });

  test('keeps the body when only the content changes', async ({ page }) => {
    await page.getByLabel('会议内容').fill('听取汇报');
    const update = page.waitForResponse((response) => response.request().method() === 'PUT');

    await pressButton(page, '下一步：预览短信');

    expect(await (await update).json()).toMatchObject({ content: '听取汇报', smsBody: '请带材料到第一会议室开会。' });
  });

  test.describe('after a new place', () => {
    test.beforeEach(async ({ page }) => {
      await page.getByLabel('会议地点').fill('大礼堂');
      await pressButton(page, '下一步：预览短信');
    });

    test('shows the body beside the change', async ({ page }) => {
      const sheet = page.getByRole('dialog', { name: '核对短信正文' });

      await expect(sheet).toContainText('大礼堂');
      await expect(sheet.getByRole('textbox')).toHaveValue('请带材料到第一会议室开会。');
    });

    test('previews the corrected body', async ({ page }) => {
      await page.getByRole('textbox', { name: '短信正文' }).fill('请带材料到大礼堂开会。');
      await pressButton(page, '使用这段正文');

      await expect(getVisibleText(page, /^【合署】请带材料到大礼堂开会。/)).toBeVisible();
    });

    test('can switch to the generated body', async ({ page }) => {
      await pressButton(page, '改用自动生成的正文');

      await expect(getVisibleText(page, /在大礼堂召开/)).toBeVisible();
    });
  });
});

test('going back from the first preview shows the saved draft', async ({ page, server, openApp }) => {
  await openApp(server.admin);
  await fillMeetingForm(page, { title: '防汛调度会', place: '大礼堂' });
  await pressButton(page, '下一步：预览短信');

  await pressButton(page, '返回');

  await expect(page.getByRole('button', { name: /防汛调度会.*草稿/ })).toBeVisible();
});

test('"Save draft" returns to the list', async ({ page, server, openApp }) => {
  await createDraft(server, [], { title: '防汛调度会' });
  await openApp(server.admin);
  await openDraft(page, '防汛调度会');

  await pressButton(page, '存草稿');

  await expect(page.getByRole('button', { name: /防汛调度会.*草稿/ })).toBeVisible();
});

test('a deleted draft leaves the list', async ({ page, server, openApp }) => {
  const meeting = await createDraft(server, []);
  await openApp(server.admin);
  await openDraft(page, meeting.title);

  await pressButton(page, '删除草稿');
  await pressButton(page, '删除');

  await expect(getVisibleText(page, '您还没有发起过会议')).toBeVisible();
});
