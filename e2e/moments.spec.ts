import type { Page } from '@playwright/test';

import { API_URL } from './support/environment';
import { createPhoto, pickFiles } from './support/media';
import { signIn } from './support/phone';
import { createApiClient, createRecord, createTeam } from './support/server';
import { expect, test } from './support/test';

/** FlashList picks its scroll anchor after two 100 ms debounces: the scroll view's and its own. */
const SCROLL_END_DELAY_MS = 200;

const getButton = (page: Page, name: string) => page.getByRole('button', { name, exact: true });

const getPostInput = (page: Page) => page.getByLabel('What would you like to share?');

async function composePost(page: Page, text: string, photoCount: number): Promise<void> {
  const photos = await Promise.all(
    Array.from({ length: photoCount }, (_, index) => createPhoto(page, `${index + 1}.jpg`)),
  );
  await getButton(page, 'New post').first().click();
  await getPostInput(page).fill(text);
  await getButton(page, 'Add photos').click();
  await pickFiles(page.getByRole('button', { name: 'Choose from gallery' }), ...photos);
}

/** Opens a live feed of "Note 13" down to "Note 1", scrolled so that "Note 10" is at the top. */
async function openScrolledFeed(page: Page) {
  const { manager, employee } = await createTeam();
  const callApi = await createApiClient(manager);
  for (let index = 1; index <= 12; index += 1)
    await createRecord('moments.PostFactory', { author: manager, text: `Note ${index}` });
  const { id: newestPostId } = await callApi('POST', '/posts', { text: 'Note 13' });
  await page.clock.install();
  await signIn(page, employee, '/moments');
  // The like arrives only once the socket is connected.
  await callApi('PUT', `/posts/${newestPostId}/like`);
  await expect(getButton(page, '1 like')).toBeVisible();

  const visiblePost = page.getByText('Note 10', { exact: true });
  await visiblePost.evaluate(
    (element) =>
      new Promise((resolve) => {
        addEventListener('scroll', resolve, { capture: true, once: true });
        element.scrollIntoView();
      }),
  );
  await page.clock.runFor(SCROLL_END_DELAY_MS);
  return { callApi, newestPostId, visiblePost };
}

test('check 11: a post with two photos appears, is liked and disappears for both users', async ({
  page,
  openPhone,
}) => {
  const { manager, employee } = await createTeam();
  const reader = await openPhone(manager, '/moments');
  await signIn(page, employee, '/moments');
  const phones = [page, reader];
  for (const phone of phones) await expect(phone.getByText('No moments yet')).toBeVisible();

  await composePost(page, 'Stock count done', 2);
  await getButton(page, 'Post').click();
  for (const phone of phones) {
    await expect(phone.getByRole('article')).toContainText('Stock count done');
    await expect(phone.getByRole('article').locator('img')).toHaveCount(2);
  }

  await getButton(reader, 'Like').click();
  for (const phone of phones) await expect(getButton(phone, '1 like')).toBeVisible();

  await getButton(page, 'Delete post').click();
  await getButton(page, 'Delete').click();
  for (const phone of phones) await expect(phone.getByText('No moments yet')).toBeVisible();
});

test('a new post is offered without moving the feed or reloading it', async ({ page }) => {
  const { callApi, visiblePost } = await openScrolledFeed(page);
  const position = await visiblePost.boundingBox();
  await page.route(`${API_URL}/posts`, (route) => route.abort());

  await callApi('POST', '/posts', { text: 'Fresh news' });

  await expect(getButton(page, 'New posts')).toBeVisible();
  expect(await visiblePost.boundingBox()).toEqual(position);
  await getButton(page, 'New posts').click();
  await expect(page.getByText('Fresh news')).toBeInViewport();
});

test('deleting a post above the visible ones does not move the feed', async ({ page }) => {
  const { callApi, newestPostId, visiblePost } = await openScrolledFeed(page);
  const position = await visiblePost.boundingBox();

  await callApi('DELETE', `/posts/${newestPostId}`);

  await expect(page.getByText('Note 13')).toHaveCount(0);
  await expect.poll(() => visiblePost.boundingBox()).toEqual(position);
});

test('a comment and its deletion by an admin reach the other phone', async ({
  page,
  openPhone,
}) => {
  const { admin, manager, employee } = await createTeam();
  const post = await createRecord('moments.PostFactory', { author: manager });
  const moderator = await openPhone(admin, `/moments/${post.id}`);
  await signIn(page, employee, `/moments/${post.id}`);

  await page.getByLabel('Write a comment').fill('Well done');
  await getButton(page, 'Send').click();
  await expect(moderator.getByText('Well done')).toBeVisible();
  await getButton(moderator, 'Delete comment').click();
  await getButton(moderator, 'Delete').click();

  await expect(page.getByText('No comments yet. Be the first.')).toBeVisible();
});

test('a tenth photo is refused and the other nine are kept', async ({ page }) => {
  await signIn(page, (await createTeam()).employee, '/moments');

  await composePost(page, 'Family day', 10);

  await expect(page.getByText('Not every file was added')).toBeVisible();
  await expect(page.getByText('9 of 9 photos')).toBeVisible();
  await expect(getPostInput(page)).toHaveValue('Family day');
});

test('a photo whose upload failed is retried on its own', async ({ page }) => {
  await signIn(page, (await createTeam()).employee, '/moments');
  await page.route(`${API_URL}/media`, (route) => route.abort(), { times: 1 });
  await composePost(page, 'Family day', 2);

  await getButton(page, 'Retry uploading 1.jpg').click();
  await getButton(page, 'Post').click();

  await expect(page.getByRole('article').locator('img')).toHaveCount(2);
});
