/** One empty installation, used only through its screens, with a phone for each person. */
import type { Browser, Page } from '@playwright/test';

import { decodePassCode, scanAtReader } from './support/access';
import { getCodeInput, requestCode } from './support/auth';
import { setPhoneTime, setServerTime } from './support/clock';
import { openPersonDetail, openPersonEditor, pickPeople, pickPerson } from './support/directory';
import { addRecipients, approveDocument, attachFile, openRoutingForm } from './support/documents';
import { expect, test } from './support/fixtures';
import { fillMeetingForm } from './support/meetings';
import { openRosterImport, uploadRoster } from './support/personnel';
import { getVisibleText, openPreview, openTab, pressButton, selectTab } from './support/preview';
import type { TestServer } from './support/testServer';
import { fillRequestForm, getFuturePeriod, selectAssignment, submitReadings } from './support/vehicles';

const LEADER = { name: '陈致远', phone: '19900000002' };
const CLERK = { name: '赵文静', phone: '19900000015' };
const MANAGER = { name: '何建华', phone: '19900000060' };
const DRIVER = { name: '马长顺', phone: '19900000071' };
const NEW_ARRIVAL_NAME = '高明远';
const PLATE = '溪A·0012';

async function signInOnNewPhone(browser: Browser, server: TestServer, { phone }: { phone: string }) {
  const page = await browser.newPage();
  await openPreview(page, server);
  const code = await server.receiveCode(phone, () => requestCode(page, phone));
  await getCodeInput(page).fill(code);
  await getVisibleText(page, '常用功能').waitFor();
  return page;
}

async function restartAndPress(page: Page, homeButtonName: string | RegExp) {
  await page.reload();
  await pressButton(page, homeButtonName);
}

test.describe.configure({ timeout: 300_000 });

test("an agency's first week, from setup to a handover", async ({ browser, server }) => {
  // The fixture has just used this minute's code for the administrator's number.
  await server.advanceClock(60);
  await using admin = await signInOnNewPhone(browser, server, server.admin);

  await test.step('the administrator completes the checklist with a roster', async () => {
    await openRosterImport(admin);
    await uploadRoster(admin, [
      `${LEADER.name},${LEADER.phone},县政府,副县长,是`,
      `${CLERK.name},${CLERK.phone},县政府办公室,科员,否`,
      `${MANAGER.name},${MANAGER.phone},机关事务中心,主任,否`,
      `${DRIVER.name},${DRIVER.phone},机关事务中心/车队,驾驶员,否`,
    ]);
    await pressButton(admin, '导入 4 人');
    await pressButton(admin, '导入');
    await getVisibleText(admin, '已新增 4 人').waitFor();
    await pressButton(admin, '返回');
    await getVisibleText(admin, '3 / 4').waitFor();
    await pressButton(admin, '去添加');
    await pressButton(admin, new RegExp(`^${MANAGER.name}`));
    await admin.getByRole('switch', { name: '后勤管理员' }).click();
    await pressButton(admin, '保存');
    await pressButton(admin, '返回');
    await expect(getVisibleText(admin, '在职 5 人')).toBeVisible();
    await expect(getVisibleText(admin, '完成设置')).toBeHidden();
  });

  await using manager = await signInOnNewPhone(browser, server, MANAGER);
  await using clerk = await signInOnNewPhone(browser, server, CLERK);

  await test.step('the manager adds a vehicle, a driver and a menu', async () => {
    await pressButton(manager, '车队管理 尚未添加车辆');
    await pressButton(manager, '添加车辆');
    await manager.getByLabel('车牌号').fill(PLATE);
    await manager.getByLabel('乘客座位数').fill('6');
    await pressButton(manager, '保存');
    await selectTab(manager, '驾驶员');
    await pressButton(manager, '添加驾驶员');
    await pickPerson(manager, DRIVER.name);
    await pressButton(manager, '返回');
    await pressButton(manager, '菜单发布 下周未发布');
    await pressButton(manager, '下一周');
    await pressButton(manager, /^发布 .*午餐/);
    await manager.getByRole('textbox', { name: '菜品' }).fill('红烧排骨');
    await pressButton(manager, '发布');
    await pressButton(manager, '返回');
    await expect(getVisibleText(manager, '下周已发布')).toBeVisible();
  });

  const readerUrl = await test.step('the manager adds a door for the clerk', async () => {
    await pressButton(manager, /^门禁授权/);
    await pressButton(manager, '添加门禁');
    await manager.getByRole('textbox', { name: '门禁名称' }).fill('东门');
    await pressButton(manager, '保存');
    const url = await getVisibleText(manager, /\/access\/readers\//).innerText();
    await pressButton(manager, '我已保存');
    await pressButton(manager, '添加授权');
    await pickPeople(manager, [CLERK.name]);
    await expect(getVisibleText(manager, '已为 1 人授权')).toBeVisible();
    return url;
  });

  await test.step('the clerk enters, books a lunch and routes a document', async () => {
    await restartAndPress(clerk, '门禁通行 可通行 1 处');
    expect(await scanAtReader(readerUrl, await decodePassCode(clerk))).toBe('allowed');
    await pressButton(clerk, '返回');
    await pressButton(clerk, /^食堂订餐/);
    await pressButton(clerk, '下一周');
    await pressButton(clerk, /^订餐：.*午餐/);
    await pressButton(clerk, '返回');
    await openRoutingForm(clerk);
    await attachFile(clerk);
    await addRecipients(clerk, [LEADER.name]);
    await pressButton(clerk, `发送给${LEADER.name}`);
    await expect(getVisibleText(clerk, '第 1/1 步')).toBeVisible();
  });

  await test.step('the administrator requests a vehicle and convenes a meeting', async () => {
    await pressButton(admin, /^公务用车/);
    await fillRequestForm(admin);
    await pressButton(admin, '提交申请');
    await pressButton(admin, '返回');
    await expect(getVisibleText(admin, '1 件待审批')).toBeVisible();
    await fillMeetingForm(admin, { title: '政府常务会', place: '第一会议室' });
    await pressButton(admin, '选择人员或部门');
    await pickPeople(admin, [LEADER.name, CLERK.name]);
    await pressButton(admin, '下一步：预览短信');
    await pressButton(admin, /^确认发送/);
    await pressButton(admin, '发送');
    await expect(getVisibleText(admin, '未确认领导 · 1 人')).toBeVisible();
  });

  await test.step('the leader confirms the meeting and approves the document', async () => {
    await using leader = await signInOnNewPhone(browser, server, LEADER);
    await pressButton(leader, '参加');
    await pressButton(leader, '1 待我签批');
    await pressButton(leader, /^值班通知/);
    await approveDocument(leader);
    await expect(admin.getByRole('button', { name: `参加 ${LEADER.name}` })).toBeVisible();
  });

  await test.step('the manager assigns the vehicle, and the requester is notified', async () => {
    await restartAndPress(manager, '用车审批 1 件待审批');
    await pressButton(manager, /^柳湾乡/);
    await selectAssignment(manager, { plate: PLATE, driver: DRIVER });
    await pressButton(manager, '同意并派车');
    await getVisibleText(manager, '没有待审批的申请').waitFor();
    await restartAndPress(admin, /^消息，/);
    await expect(getVisibleText(admin, '您的用车申请已派车')).toBeVisible();
  });

  await test.step("a new arrival takes over the clerk's number, door and meeting", async () => {
    await admin.reload();
    await openPersonEditor(admin, CLERK.name);
    await admin.getByRole('textbox', { name: '姓名' }).fill(NEW_ARRIVAL_NAME);
    await pressButton(admin, '保存');
    await pressButton(admin, /^换人了/);
    await admin.getByRole('switch', { name: '门禁授权' }).click();
    await pressButton(admin, '办理交接');
    await pressButton(admin, '确认交接');
    await getVisibleText(admin, `已交接给${NEW_ARRIVAL_NAME}`).waitFor();
    await server.advanceClock(60);

    await using newArrival = await signInOnNewPhone(browser, server, CLERK);
    await openPersonDetail(newArrival, MANAGER.name, 'hjh');
    await pressButton(newArrival, '返回');
    await openTab(newArrival, '首页');
    await expect(newArrival.getByRole('button', { name: '1 待确认会议' })).toBeVisible();
    await pressButton(newArrival, /^门禁通行/);
    expect(await scanAtReader(readerUrl, await decodePassCode(newArrival))).toBe('allowed');
  });

  await test.step('two days later, the driver completes the trip', async () => {
    const { endAt } = getFuturePeriod('09:00', '11:00');
    await setServerTime(server, endAt);
    await using driver = await signInOnNewPhone(browser, server, DRIVER);
    await setPhoneTime(driver, endAt);
    await restartAndPress(driver, '我的出车 1 趟待完成');
    await pressButton(driver, /^柳湾乡/);
    await submitReadings(driver, '48210', '48262');
    await pressButton(driver, '返回');
    await pressButton(driver, '返回');
    await expect(driver.getByRole('button', { name: '我的出车 暂无任务' })).toBeVisible();
  });
});
