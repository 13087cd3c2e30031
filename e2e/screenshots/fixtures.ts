import { collectConsoleProblems, findAccessibilityViolations } from './pageChecks';
import { findTextDefects } from './textDefects';
import { dismissToast, stopToastTimer, trackToastTimer } from './toastTimer';
import { expect, test as base } from '../support/fixtures';
import { disconnect, reconnect } from '../support/offline';
import { getVisibleText, openPreview } from '../support/preview';
import type { Account } from '../support/testServer';
import { t } from '../support/translations';

const API_URL_PATTERN = /^http:\/\/127\.0\.0\.1:/;

const DEMO_PHONES = {
  leader: '19900000002',
  officeAdmin: '19900000012',
  staff: '19900000015',
  affairsManager: '19900000060',
  driver: '19900000071',
};

// Each language is a Playwright project. The last variant is the one in which the tests navigate.
const VARIANTS = [
  { appearance: 'light', width: 320, height: 640, runsAxe: false },
  { appearance: 'dark', width: 320, height: 640, runsAxe: true },
  { appearance: 'dark', width: 390, height: 844, runsAxe: false },
  { appearance: 'light', width: 390, height: 844, runsAxe: true },
] as const;

interface ScreenshotFixtures {
  /** Open the demo agency, signed in with a role's login or signed out. */
  openDemo: (role?: keyof typeof DEMO_PHONES) => Promise<Account | undefined>;
  /** Save the current screen in each variant, as screenshots/<variant>/<name>.png, then dismiss its toast. */
  captureScreen: (name: string) => Promise<void>;
  /** Save the loading, error and offline states of the current screen, then load its data again. */
  captureQueryStates: (name: string) => Promise<void>;
}

export const test = base.extend<ScreenshotFixtures>({
  hasDemoData: true,
  openDemo: async ({ page, server }, provide) => {
    const accountsByPhone = new Map<string, Account>();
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
  captureScreen: async ({ page, locale }, provide) => {
    const consoleProblems = collectConsoleProblems(page);
    await trackToastTimer(page);
    await provide(async (name) => {
      await stopToastTimer(page);
      if (!name.endsWith('loading')) {
        await expect(page.getByRole('progressbar', { name: t('common.loading') }).first()).not.toBeInViewport();
      }
      for (const { appearance, width, height, runsAxe } of VARIANTS) {
        const path = `screenshots/${locale}-${appearance}-${width}/${name}.png`;
        await page.setViewportSize({ width, height });
        await page.evaluate((changes) => window.services.preferences.updatePreferences(changes), { appearance });
        // Virtualized lists measure their rows over several frames after a resize.
        await page.waitForTimeout(300);
        await page.screenshot({ path });
        expect.soft(await findTextDefects(page), path).toEqual([]);
        if (runsAxe) {
          expect.soft(await findAccessibilityViolations(page), path).toEqual([]);
        }
      }
      await dismissToast(page);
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
      await getVisibleText(page, t('common.loadFailed')).last().waitFor();
      await captureScreen(`states/${name}-error`);
      await page.unroute(API_URL_PATTERN);

      await disconnect(page);
      await getVisibleText(page, new RegExp(`^${t('common.offline')}$`))
        .last()
        .waitFor();
      await resetQueries();
      await captureScreen(`states/${name}-offline`);
      await reconnect(page);
    });
  },
});
