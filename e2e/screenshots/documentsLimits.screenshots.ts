import { maxLengths } from '@/services/api/generated/limits.gen';

import { test } from './fixtures';
import { createRouting, IMAGE_FILE, openDocument } from '../support/documents';
import { getVisibleText, openTab, pressButton, selectTab } from '../support/preview';
import type { Account } from '../support/testServer';
import { matchStart, t } from '../support/translations';

const JOB_TITLE = '乡村振兴办主任兼'.repeat(5);
const FIELDS = {
  title: '关于进一步加强农村公路养护管理'.repeat(8),
  referenceNumber: '溪政办〔27〕13号'.repeat(4),
  urgency: 'urgent',
  dueAt: `${new Date().getFullYear() + 1}-12-28T09:00:00Z`,
};
const FILE = { ...IMAGE_FILE, name: `${FIELDS.title.repeat(2)}.png` };

let sender: Account;
let signer: Account;

test.use({ hasDemoData: false });

test.beforeEach(async ({ server }) => {
  sender = await server.createAccount({ name: '阿卜杜热合曼'.repeat(5), title: JOB_TITLE });
  signer = await server.createAccount({ name: '买买提艾力江'.repeat(5), title: JOB_TITLE });
  await createRouting(sender, [signer, sender], FIELDS, FILE);
  await createRouting(sender, [signer, sender], FIELDS, FILE);
});

test('signing with the longest texts', async ({ page, openApp, captureScreen }) => {
  await openApp(signer);
  await openTab(page, t('tabs.documents'));
  await captureScreen('documents-longest-inbox');
  await openDocument(page, FIELDS.title);
  await page.getByRole('button', { name: t('documents.approve.label') }).waitFor();
  await captureScreen('documents-longest-image');
  await selectTab(page, t('documents.detail.trail'));
  await pressButton(page, t('documents.approve.label'));
  await page
    .getByRole('textbox', { name: t('documents.approve.title') })
    .fill(''.padEnd(maxLengths.StepReturn.comment, '请财政局会同交通运输局核实资金来源。'));
  await captureScreen('documents-longest-comment');
  await pressButton(page, t('documents.approve.confirm'));
  await getVisibleText(page, t('documents.detail.next')).waitFor();
  await captureScreen('documents-longest-trail');
});

test('resubmitting with the longest texts', async ({ page, openApp, captureScreen }) => {
  await openApp(sender);
  await openDocument(page, FIELDS.title, t('documents.tabs.sent'));
  await pressButton(page, t('common.more'));
  await captureScreen('documents-longest-menu');
  await pressButton(page, matchStart('documents.withdraw.label'));
  await getVisibleText(page, t('documents.withdraw.question')).waitFor();
  await captureScreen('documents-longest-withdraw');
  await pressButton(page, t('documents.withdraw.label'));
  await pressButton(page, t('documents.detail.resubmit'));
  await getVisibleText(page, t('documents.withdraw.done')).waitFor({ state: 'hidden' });
  await captureScreen('documents-longest-form');
  await getVisibleText(page, t('documents.form.securityNotice')).scrollIntoViewIfNeeded();
  await captureScreen('documents-longest-recipients');
});
