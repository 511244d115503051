import { expect, type Locator, type Page } from '@playwright/test';

export type TestFile = { name: string; mimeType: string; buffer: Buffer };

/** Clicks `control`, which opens a picker, and answers the picker with `files`. */
export async function pickFiles(control: Locator, ...files: TestFile[]): Promise<void> {
  const chooser = control.page().waitForEvent('filechooser');
  await control.click();
  await (await chooser).setFiles(files);
}

/** Draws a JPEG. Photos with different names have different content. */
export async function createPhoto(page: Page, name = 'photo.jpg'): Promise<TestFile> {
  const dataUrl = await page.evaluate((label) => {
    const canvas = Object.assign(document.createElement('canvas'), { width: 900, height: 1200 });
    const context = canvas.getContext('2d') as CanvasRenderingContext2D;
    const hue = [...label].reduce((sum, character) => sum + character.charCodeAt(0) * 47, 0);
    const gradient = context.createLinearGradient(0, 0, 900, 1200);
    gradient.addColorStop(0, `hsl(${hue} 75% 62%)`);
    gradient.addColorStop(1, `hsl(${hue + 50} 70% 38%)`);
    context.fillStyle = gradient;
    context.fillRect(0, 0, 900, 1200);
    Object.assign(context, { fillStyle: 'white', font: '80px sans-serif', textAlign: 'center' });
    context.fillText(label, 450, 620);
    return canvas.toDataURL('image/jpeg');
  }, name);
  const buffer = Buffer.from(dataUrl.slice(dataUrl.indexOf(',') + 1), 'base64');
  return { name, mimeType: 'image/jpeg', buffer };
}

/** Prints a one-page PDF. */
export async function createPdf(page: Page, name = 'document.pdf'): Promise<TestFile> {
  const printPage = await page.context().newPage();
  await printPage.setContent(`<h1>${name}</h1>`);
  const buffer = await printPage.pdf({ format: 'A4' });
  await printPage.close();
  return { name, mimeType: 'application/pdf', buffer };
}

/** Chromium's PDF viewer reports nothing, but its empty background compresses to under 5 kB. */
export async function waitForPdfPage(viewer: Locator): Promise<void> {
  await expect.poll(async () => (await viewer.screenshot()).length).toBeGreaterThan(5000);
}

/** Returns the paths in the simulated phone's file storage. */
export function listPhoneFiles(page: Page): Promise<string[]> {
  return page.evaluate(async () => {
    const requests = await (await caches.open('files')).keys();
    return requests.map(({ url }) => decodeURIComponent(new URL(url).pathname.slice(1)));
  });
}
