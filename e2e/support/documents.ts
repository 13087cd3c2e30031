import type { Page } from '@playwright/test';
import { readFileSync } from 'node:fs';
import path from 'node:path';

import type { DocumentDetail } from '@/services/api/generated';

import { pickPeople } from './directory';
import { getVisibleText, openTab, pressButton, selectTab } from './preview';
import type { Account } from './testServer';
import { matchStart, t } from './translations';

/** A two-page notice. */
export const PDF_FILE = {
  name: '值班通知.pdf',
  mimeType: 'application/pdf',
  buffer: readFileSync(path.join(__dirname, 'notice.pdf')) as Buffer,
};

export const DAMAGED_FILE = { ...PDF_FILE, buffer: PDF_FILE.buffer.subarray(0, 200) };

export const IMAGE_FILE = {
  name: '照片.png',
  mimeType: 'image/png',
  buffer: readFileSync(path.join(__dirname, '../../assets/images/icon.png')),
};

type RoutingFields = Partial<Record<'title' | 'mode' | 'urgency' | 'dueAt' | 'referenceNumber', string>>;

/** Send a document through the API, in sign mode unless `fields` says otherwise. */
export async function createRouting(
  sender: Account,
  recipients: { id: string }[],
  fields: RoutingFields = {},
  file = PDF_FILE,
): Promise<DocumentDetail> {
  const formData = new FormData();
  for (const [name, value] of Object.entries({ title: '值班通知', mode: 'sign', ...fields })) {
    formData.append(name, value);
  }
  recipients.forEach(({ id }) => formData.append('recipientIds', id));
  formData.append('file', new Blob([new Uint8Array(file.buffer)]), file.name);
  return (await sender.api.post('/documents', formData)).data;
}

/** Open a document from the inbox's default tab, or from the tab with `tabLabel`. */
export async function openDocument(page: Page, title: string, tabLabel?: string) {
  await openTab(page, t('tabs.documents'));
  if (tabLabel) {
    await selectTab(page, tabLabel);
  }
  await page.getByRole('button', { name: title }).first().click();
}

export async function waitForPdf(page: Page) {
  await getVisibleText(page, matchStart('documents.viewer.page', { pageNumber: 1 })).waitFor();
}

export async function openRoutingForm(page: Page) {
  await openTab(page, t('tabs.documents'));
  await pressButton(page, t('documents.form.title'));
}

/** `file` is a path, or a name with its content. */
export async function attachFile(page: Page, file: string | typeof PDF_FILE = PDF_FILE) {
  await pressButton(page, matchStart('documents.form.addFile'));
  const fileChooser = page.waitForEvent('filechooser');
  await pressButton(page, t('documents.form.fileOrigins.files'));
  await (await fileChooser).setFiles(file);
}

export async function addRecipients(page: Page, names: string[]) {
  await pressButton(page, matchStart('documents.form.addRecipients'));
  await pickPeople(page, names);
}

export async function approveDocument(page: Page) {
  await pressButton(page, t('documents.approve.label'));
  await pressButton(page, t('documents.approve.confirm'));
  await getVisibleText(page, t('documents.approve.done')).waitFor();
}

export function getTrailRow(page: Page, name: string) {
  return page.getByRole('group', { name });
}
