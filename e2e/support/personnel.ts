import type { Page } from '@playwright/test';

import { pressButton } from './preview';
import { matchStart, t } from './translations';

/** Navigate from an officeAdmin's Home. */
export async function openRosterImport(page: Page) {
  await pressButton(page, matchStart('directory.personAdmin.title'));
  await pressButton(page, t('directory.personAdmin.import'));
}

export async function uploadRoster(page: Page, lines: string[], header = '姓名,手机号,部门,职务,是否领导') {
  const fileChooser = page.waitForEvent('filechooser');
  await pressButton(page, new RegExp(`^(${t('personnel.prompt.pickFile')}|${t('personnel.roster.replaceFile')})$`));
  const buffer = Buffer.from([header, ...lines].join('\r\n'));
  await (await fileChooser).setFiles({ name: '2027年1月人员名单.csv', mimeType: 'text/csv', buffer });
}
