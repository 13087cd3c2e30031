import AxeBuilder from '@axe-core/playwright';
import type { Page } from '@playwright/test';

const FAILED_REQUEST_PATTERN = /^(Failed to load resource|WebSocket connection to)/;
const WCAG_TAGS = ['wcag2a', 'wcag2aa', 'wcag21a', 'wcag21aa', 'wcag22aa'];

export async function findAccessibilityViolations(page: Page): Promise<string[]> {
  const { violations } = await new AxeBuilder({ page })
    .setLegacyMode()
    .options({ resultTypes: ['violations'], selectors: false })
    .withTags(WCAG_TAGS)
    .analyze();
  return violations.flatMap(({ id, nodes }) => nodes.map((node) => `${id}: ${node.html}`));
}

/** Return a list that receives the app's errors and warnings. The browser's own lines about requests are omitted. */
export function collectConsoleProblems(page: Page): string[] {
  const problems: string[] = [];
  page.on('pageerror', (error) => problems.push(error.message));
  page.on('console', (message) => {
    if (['error', 'warning'].includes(message.type()) && !FAILED_REQUEST_PATTERN.test(message.text())) {
      problems.push(message.text());
    }
  });
  return problems;
}
