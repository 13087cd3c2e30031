import { getCodeInput, requestCode } from './support/auth';
import { expect, test } from './support/fixtures';
import { disconnect } from './support/offline';
import { getVisibleText, openTab, pressButton } from './support/preview';

test('acceptance 1: an unlisted number sees "Not registered"', async ({ page, openApp }) => {
  await openApp();
  await pressButton(page, 'English');

  await page.getByLabel('Phone number').fill('19900000099');
  await pressButton(page, 'Get code');

  await expect(page.getByRole('alert')).toContainText('Not registered. Contact your office administrator');
});

test('the code from the SMS opens Home', async ({ page, server, openApp }) => {
  const person = await server.createPerson();
  await openApp();

  const code = await server.receiveCode(person.phone, () => requestCode(page, `+86 ${person.phone}`));
  await getCodeInput(page).fill(code);

  await expect(getVisibleText(page, person.name)).toBeVisible();
});

test('a wrong code prompts for another attempt', async ({ page, server, openApp }) => {
  const person = await server.createPerson();
  await openApp();

  const code = await server.receiveCode(person.phone, () => requestCode(page, person.phone));
  await getCodeInput(page).fill(code === '000000' ? '000001' : '000000');

  await expect(page.getByRole('alert')).toContainText('验证码错误或已过期，还可再试 4 次');
  await expect(getCodeInput(page)).toBeEmpty();
});

test('a second request within a minute continues with the first code', async ({ page, server, openApp }) => {
  const { name, phone } = await server.createPerson();
  await openApp();
  const code = await server.receiveCode(phone, () => requestCode(page, phone));
  await pressButton(page, '返回');

  await pressButton(page, '获取验证码');
  await getCodeInput(page).fill(code);

  await expect(getVisibleText(page, name)).toBeVisible();
});

test.describe('rate limits', () => {
  test('a locked number shows the remaining time', async ({ page, server, openApp }) => {
    const { phone } = await server.createPerson();
    await openApp();
    await Promise.allSettled(
      Array.from({ length: 5 }, () => server.api.post('/auth/verify', { phone, code: '000000' })),
    );
    await server.advanceClock(6 * 60);

    await requestCode(page, phone);

    await expect(page.getByRole('alert')).toContainText('该号码已锁定，请 4 分钟后再试');
  });

  test('a valid code can be entered after the hourly limit', async ({ page, server, openApp }) => {
    const { name, phone } = await server.createPerson();
    let code = '';
    for (let codeCount = 0; codeCount < 5; codeCount++) {
      await server.advanceClock(60);
      code = await server.receiveCode(phone, () => server.api.post('/auth/request-code', { phone }));
    }
    await openApp();
    await requestCode(page, phone);

    await pressButton(page, '已有验证码？直接输入');
    await getCodeInput(page).fill(code);

    await expect(getVisibleText(page, name)).toBeVisible();
  });
});

test('an unreachable server shows an error and keeps the number', async ({ page, openApp }) => {
  await openApp();
  await page.getByLabel('手机号码').waitFor();
  await disconnect(page);

  await requestCode(page, '19900000001');

  await expect(page.getByRole('alert')).toContainText('需要联网才能登录');
  await expect(page.getByLabel('手机号码')).toHaveValue(/^199\s0000\s0001$/);
});

test('the chosen language survives a restart', async ({ page, server, openApp }) => {
  await openApp(await server.createAccount());
  await openTab(page, '我的');
  await pressButton(page, /^语言/);
  await page.getByRole('radio', { name: 'English' }).click();
  await getVisibleText(page, 'Appearance').waitFor();

  await page.reload();

  await expect(page.getByRole('heading', { name: 'Shortcuts' })).toBeVisible();
});
