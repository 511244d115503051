import { writeFile } from 'node:fs/promises';

import type { Page } from '@playwright/test';

import { API_URL } from './support/environment';
import { createPdf, createPhoto, pickFiles, type TestFile } from './support/media';
import { setAirplaneMode, signIn } from './support/phone';
import { createTeam, listRecords } from './support/server';
import { expect, test } from './support/test';

async function addReceipts(page: Page, ...files: TestFile[]) {
  await page.getByRole('button', { name: 'Add receipt' }).click();
  const source = files[0]?.mimeType === 'application/pdf' ? 'Choose a PDF' : 'Choose from gallery';
  await pickFiles(page.getByRole('button', { name: source }), ...files);
  await expect(page.getByRole('dialog')).toBeHidden();
}

async function listUploadedNames() {
  return (await listRecords('media.MediaFile')).map(({ name }) => name);
}

test.beforeEach(async ({ page }) => {
  await signIn(page, (await createTeam()).employee, '/claims/new');
});

test('an unusable file is refused with its reason, and the form is kept', async ({ page }) => {
  const photo = await createPhoto(page);
  const refusals: [Buffer, string][] = [
    [photo.buffer.subarray(0, 3000), 'This file is damaged or incomplete.'],
    [Buffer.from('<html></html>'), 'This file isn’t a readable photo or PDF.'],
    [Buffer.alloc(0), 'This file is empty.'],
  ];
  const removeButton = page.getByRole('button', { name: 'Remove photo.jpg' });
  await page.getByLabel('Description').fill('Client lunch');

  for (const [buffer, expectedMessage] of refusals) {
    await addReceipts(page, { ...photo, buffer });
    await expect(page.getByText(expectedMessage)).toBeVisible();
    if (await removeButton.isVisible()) await removeButton.click();
  }

  await expect(page.getByLabel('Description')).toHaveValue('Client lunch');
  expect(await listUploadedNames()).toEqual([]);
});

test('a file over 25 MB is refused before it is uploaded', async ({ page }, testInfo) => {
  // Playwright copies a buffer into the page as base64, which is too slow for this size.
  const path = testInfo.outputPath('large.pdf');
  await writeFile(path, Buffer.alloc(26 * 1024 * 1024));
  await page.getByRole('button', { name: 'Add receipt' }).click();
  const chooser = page.waitForEvent('filechooser');
  await page.getByRole('button', { name: 'Choose a PDF' }).click();

  await (await chooser).setFiles(path);

  await expect(page.getByText('This file is larger than 25 MB.')).toBeVisible();
  expect(await listUploadedNames()).toEqual([]);
});

test('a failed upload is retried without sending the other file again', async ({ page }) => {
  await page.route(`${API_URL}/media`, (route) => route.abort(), { times: 1 });
  await addReceipts(page, await createPhoto(page, 'a.jpg'), await createPhoto(page, '收据.jpg'));
  await expect.poll(listUploadedNames).toEqual(['收据.jpg']);

  await page.getByRole('button', { name: 'Retry uploading a.jpg' }).click();

  await expect.poll(async () => (await listUploadedNames()).sort()).toEqual(['a.jpg', '收据.jpg']);
});

test('a photo picked offline survives a restart and then uploads', async ({ page }) => {
  await setAirplaneMode(page, true);
  await addReceipts(page, await createPhoto(page));
  await page.waitForFunction(() => JSON.stringify(localStorage).includes('photo.jpg'));

  await page.reload();
  const preview = page.getByRole('button', { name: 'Open photo.jpg' }).locator('img');
  await expect(preview).toHaveJSProperty('naturalWidth', 900);
  await setAirplaneMode(page, false);

  await expect.poll(listUploadedNames).toEqual(['photo.jpg']);
});

test('the photo viewer opens on the tapped photo, pages and zooms', async ({ page }) => {
  await addReceipts(page, await createPhoto(page, 'a.jpg'), await createPhoto(page, 'b.jpg'));
  const firstPhoto = page.getByRole('img', { name: 'a.jpg' });

  await page.getByRole('button', { name: 'Open b.jpg' }).click();
  await expect(page.getByText('2 of 2')).toBeVisible();
  await page.getByRole('button', { name: 'Previous' }).click();
  await expect(page.getByText('1 of 2')).toBeVisible();
  await expect(firstPhoto).toBeInViewport({ ratio: 0.99 });
  await page.mouse.dblclick(195, 420, { delay: 40 });

  await expect.poll(async () => (await firstPhoto.boundingBox())?.width).toBeGreaterThan(800);
});

test('a PDF opens in the reader and is shared under its name', async ({ page }) => {
  await addReceipts(page, await createPdf(page, 'Hotel bill.pdf'));

  await page.getByRole('button', { name: 'Open Hotel bill.pdf' }).click();
  await expect(page.getByRole('document', { name: 'Hotel bill.pdf' })).toBeVisible();
  const download = page.waitForEvent('download');
  await page.getByRole('button', { name: 'Share' }).click();

  expect((await download).suggestedFilename()).toBe('Hotel bill.pdf');
});
