import { collectConsoleProblems, findAccessibilityViolations } from './pageChecks';
import { expect, test as base } from '../support/fixtures';
import { disconnect, reconnect } from '../support/offline';
import { getVisibleText, openPreview } from '../support/preview';
import { startTestServer, type Account, type TestServer } from '../support/testServer';

const API_URL_PATTERN = /^http:\/\/127\.0\.0\.1:/;

const DEMO_PHONES = {
  leader: '19900000002',
  officeAdmin: '19900000012',
  staff: '19900000015',
  affairsManager: '19900000060',
  driver: '19900000071',
};

// The last variant is the one in which the tests navigate.
const VARIANTS = [
  { language: 'en', colorScheme: 'dark', width: 320, height: 640 },
  { language: 'zh-CN', colorScheme: 'light', width: 390, height: 844 },
] as const;

interface ScreenshotFixtures {
  /** Open the demo agency, signed in with a role's login or signed out. */
  openDemo: (role?: keyof typeof DEMO_PHONES) => Promise<Account | undefined>;
  /** Save the current screen in each variant, as screenshots/<variant>/<name>.png. */
  captureScreen: (name: string) => Promise<void>;
  /** Save the loading, error and offline states of the current screen, then load its data again. */
  captureQueryStates: (name: string) => Promise<void>;
}

const accountsByPhone = new Map<string, Account>();

export const test = base.extend<ScreenshotFixtures, { sharedServer: TestServer }>({
  // The demo agency. A test with `hasOwnServer` starts from an empty installation instead.
  sharedServer: [
    async ({}, provide) => {
      const server = await startTestServer({ hasDemoData: true });
      await provide(server);
      await server.stopServer();
    },
    { scope: 'worker' },
  ],
  openDemo: async ({ page, server }, provide) => {
    async function getAccount(phone: string) {
      accountsByPhone.set(phone, accountsByPhone.get(phone) ?? (await server.signIn(phone)));
      return accountsByPhone.get(phone);
    }
    await provide(async (role) => {
      const account = role && (await getAccount(DEMO_PHONES[role]));
      await openPreview(page, server, account);
      return account;
    });
  },
  captureScreen: async ({ page }, provide) => {
    const consoleProblems = collectConsoleProblems(page);
    await provide(async (name) => {
      if (!name.endsWith('loading')) {
        await expect(page.getByRole('progressbar', { name: '正在加载' }).first()).not.toBeInViewport();
      }
      for (const { language, colorScheme, width, height } of VARIANTS) {
        await page.setViewportSize({ width, height });
        await page.evaluate((changes) => window.services.preferences.updatePreferences(changes), {
          language,
          appearance: colorScheme,
        });
        // Virtualized lists measure their rows over several frames after a resize.
        await page.waitForTimeout(300);
        await page.screenshot({ path: `screenshots/${language}-${colorScheme}-${width}/${name}.png` });
        expect.soft(await findAccessibilityViolations(page), `${name} in ${language}`).toEqual([]);
      }
    });
    expect(consoleProblems).toEqual([]);
  },
  captureQueryStates: async ({ page, captureScreen }, provide) => {
    const resetQueries = () => page.evaluate(() => void window.services.queryClient.resetQueries());
    await provide(async (name) => {
      const responseDelay = Promise.withResolvers<void>();
      await page.route(API_URL_PATTERN, async (route) => {
        await responseDelay.promise;
        await route.fulfill({ status: 503, json: { code: 'database_unavailable' } });
      });
      await resetQueries();
      await captureScreen(`states/${name}-loading`);

      responseDelay.resolve();
      await getVisibleText(page, '加载失败').last().waitFor();
      await captureScreen(`states/${name}-error`);
      await page.unroute(API_URL_PATTERN);

      await disconnect(page);
      await getVisibleText(page, /^离线$/)
        .last()
        .waitFor();
      await resetQueries();
      await captureScreen(`states/${name}-offline`);
      await reconnect(page);
    });
  },
});
