import type { Page } from '@playwright/test';

declare global {
  interface Window {
    toastTimer?: { timerId: number; callback: () => void };
  }
}

/** Record the timer that hides the latest toast. The preview is not minified, so the callback keeps its name. */
export async function trackToastTimer(page: Page) {
  await page.addInitScript(() => {
    window.setTimeout = new Proxy(window.setTimeout, {
      apply(setTimer, thisArgument, [callback, ...otherArguments]) {
        const timerId = Reflect.apply(setTimer, thisArgument, [callback, ...otherArguments]);
        if (callback.name === 'hideToast') {
          window.toastTimer = { timerId, callback };
        }
        return timerId;
      },
    });
  });
}

export function stopToastTimer(page: Page) {
  return page.evaluate(() => clearTimeout(window.toastTimer?.timerId));
}

export function dismissToast(page: Page) {
  return page.evaluate(() => window.toastTimer?.callback());
}
