import { API_URL } from '../support/environment';
import { createPdf, createPhoto, pickFiles, waitForPdfPage } from '../support/media';
import { setAirplaneMode, signIn } from '../support/phone';
import { captureScreen } from '../support/screenshots';
import { createTeam } from '../support/server';
import { test } from '../support/test';

test('attachments and viewers', async ({ page }) => {
  const getButton = (name: string) => page.getByRole('button', { name });
  await signIn(page, (await createTeam()).employee, '/claims/new');

  await getButton('Add receipt').click();
  await captureScreen(page, 'media-sources');

  await pickFiles(getButton('Choose a PDF'), await createPdf(page, 'Hotel bill March.pdf'));
  await page.waitForResponse(`${API_URL}/media`);
  // The first of the next uploads fails, and the second stays in progress.
  await page.route(`${API_URL}/media`, () => {});
  await page.route(`${API_URL}/media`, (route) => route.abort(), { times: 1 });
  await getButton('Add receipt').click();
  const photos = [await createPhoto(page, 'lunch.jpg'), await createPhoto(page, 'toll.jpg')];
  await pickFiles(getButton('Choose from gallery'), ...photos);
  await getButton('Retry uploading lunch.jpg').waitFor();
  await page.getByText(/^lunch.jpg:/).scrollIntoViewIfNeeded();
  await captureScreen(page, 'media-uploads');

  await setAirplaneMode(page, true);
  await captureScreen(page, 'media-uploads-offline');
  await setAirplaneMode(page, false);

  await getButton('Open toll.jpg').click();
  await page.getByText('2 of 2').waitFor();
  await captureScreen(page, 'media-photo-viewer');

  await getButton('Back').click();
  await getButton('Open Hotel bill March.pdf').click();
  await waitForPdfPage(page.getByRole('document', { name: 'Hotel bill March.pdf' }));
  await captureScreen(page, 'media-pdf-reader');
});
