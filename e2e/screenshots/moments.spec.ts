import { API_URL } from '../support/environment';
import { createPhoto, pickFiles } from '../support/media';
import { setAirplaneMode, signIn } from '../support/phone';
import { captureQueryStates, captureScreen } from '../support/screenshots';
import {
  createApiClient,
  createEmployee,
  createRecord,
  getDemoAccount,
  seedDemoCompany,
} from '../support/server';
import { test } from '../support/test';

test('feed, comments and likes', async ({ page }) => {
  const getButton = (name: string) => page.getByRole('button', { name, exact: true }).first();
  await seedDemoCompany();
  await signIn(page, getDemoAccount('aina'), '/moments');
  await getButton('Photo 1 of 1').locator('img').waitFor();
  await captureScreen(page, 'moments-feed');

  await getButton('Photo 1 of 2').click();
  await page.getByRole('img', { name: 'shelves.jpg' }).locator('img').waitFor();
  await captureScreen(page, 'moments-photo-viewer');

  await getButton('Back').click();
  await getButton('3 comments').click();
  await page.getByText('Excellent work').waitFor();
  await captureScreen(page, 'moments-post');

  await getButton('14 likes').click();
  await page.getByRole('progressbar').waitFor({ state: 'hidden' });
  await captureScreen(page, 'moments-likes');

  await getButton('Back').click();
  await getButton('Delete post').click();
  await captureScreen(page, 'moments-delete');

  await getButton('Cancel').click();
  await getButton('Back').click();
  await page.mouse.move(195, 400);
  await page.mouse.wheel(0, 3000);
  await (
    await createApiClient(getDemoAccount('daniel'))
  )('POST', '/posts', { text: 'Hello' });
  await getButton('New posts').waitFor();
  await captureScreen(page, 'moments-new-posts');

  await setAirplaneMode(page, true);
  await captureScreen(page, 'moments-offline');

  await setAirplaneMode(page, false);
  await captureQueryStates(page, 'moments-feed', '/moments');
  await page.goto(`/moments/${crypto.randomUUID()}`);
  await page.getByText('No longer available').waitFor();
  await captureScreen(page, 'moments-post-missing');
});

test('composer', async ({ page }) => {
  const getButton = (name: string) => page.getByRole('button', { name }).first();
  await signIn(page, await createEmployee({ name: 'Nur Aisyah Rahman' }), '/moments');
  await page.getByText('No moments yet').waitFor();
  await captureScreen(page, 'moments-empty');

  await getButton('New post').click();
  await page.getByLabel('What would you like to share?').fill('A very long post. '.repeat(120));
  await captureScreen(page, 'moments-composer-too-long');

  await page.getByLabel('What would you like to share?').fill('The new showroom opens on Monday.');
  await page.route(`${API_URL}/media`, (route) => route.abort(), { times: 1 });
  await getButton('Add photos').click();
  const photos = await Promise.all(
    ['a.jpg', 'b.jpg', 'c.jpg'].map((name) => createPhoto(page, name)),
  );
  await pickFiles(getButton('Choose from gallery'), ...photos);
  await getButton('Retry uploading a.jpg').waitFor();
  await captureScreen(page, 'moments-composer');
});

test('a long post without likes or comments', async ({ page }) => {
  const author = await createEmployee({
    name: 'Tengku Nur Farhana Syazwani binti Tengku Muhammad Iskandar',
  });
  const post = await createRecord('moments.PostFactory', {
    author,
    text: 'Ten years at Seri Maju today. Thank you to everyone who has helped me along the way. '.repeat(
      5,
    ),
  });
  await signIn(page, author, '/moments');
  await page.getByRole('button', { name: 'Read more' }).waitFor();
  await captureScreen(page, 'moments-feed-long-post');

  await page.getByRole('button', { name: 'Read more' }).click();
  await page.getByText('No comments yet').waitFor();
  await captureScreen(page, 'moments-post-no-comments');

  await page.goto(`/moments/${post.id}/likes`);
  await page.getByText('No likes yet').waitFor();
  await captureScreen(page, 'moments-likes-empty');
  await captureQueryStates(page, 'moments-post', `/moments/${post.id}`);
  await captureQueryStates(page, 'moments-likes', `/moments/${post.id}/likes`);
});
