import type { Page } from '@playwright/test';

import { pressButton } from './preview';
import { t } from './translations';

export async function requestCode(page: Page, phone: string) {
  await page.getByLabel(t('auth.phoneLabel')).fill(phone);
  await pressButton(page, t('auth.requestCode'));
}

export function getCodeInput(page: Page) {
  return page.getByRole('textbox', { name: t('auth.codeLabel') });
}
