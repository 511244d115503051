import type { Locator, Page } from '@playwright/test';

import { createGroup, getMessageInput, interceptSocket, sendFile, sendText } from './support/chat';
import { createPdf, createPhoto, type TestFile } from './support/media';
import { setAirplaneMode, signIn, waitForCachedText } from './support/phone';
import { createApiClient, createTeam, listRecords } from './support/server';
import { expect, test } from './support/test';

/** A looping 1 × 1 GIF of a red, a green and a blue frame. */
function createGif(): TestFile {
  const header = '474946383961010001000000' + '0021ff0b4e45545343415045322e300301000000';
  const frames = ['ff0000', '00ff00', '0000ff'].map(
    (color) => `21f904000a0000002c000000000100010080${color}0000000202440100`,
  );
  return {
    name: 'wave.gif',
    mimeType: 'image/gif',
    buffer: Buffer.from(`${header}${frames.join('')}3b`, 'hex'),
  };
}

function countFrames(image: Locator): Promise<number | undefined> {
  return image.evaluate(async ({ src }: HTMLImageElement) => {
    const decoder = new ImageDecoder({
      type: 'image/gif',
      data: await (await fetch(src)).arrayBuffer(),
    });
    await decoder.tracks.ready;
    await decoder.completed;
    return decoder.tracks.selectedTrack?.frameCount;
  });
}

const getButton = (page: Page, name: string | RegExp) => page.getByRole('button', { name });

const listTexts = async (channelId: string) =>
  (await listRecords('chat.Message', { channel: channelId, kind: 'text' }))
    .sort((a, b) => Number(a.sequence) - Number(b.sequence))
    .map(({ text }) => text);

test('check 10: a GIF sent to a group reaches the other member within 2 s with all its frames', async ({
  page,
  openPhone,
}) => {
  const { admin, manager, employee } = await createTeam();
  const recipient = await openPhone(manager, '/chat');
  await signIn(page, employee, '/chat');
  await getButton(page, 'New chat').first().click();
  await page.getByRole('checkbox', { name: manager.name }).click();
  await page.getByRole('checkbox', { name: admin.name }).click();
  await getButton(page, 'Next: name the group').click();
  await page.getByLabel('Group name').fill('Lunch');
  await getButton(page, 'Create group').click();
  await getButton(recipient, /^Lunch/).click();
  await expect(getMessageInput(recipient)).toBeVisible();

  await sendFile(page, 'Choose a GIF', createGif());

  const image = getButton(recipient, /^Nur Aisyah Rahman: GIF/).locator('img');
  await expect(image).toBeVisible({ timeout: 2000 });
  expect(await countFrames(image)).toBe(3);
});

test('choosing one colleague opens the conversation that the pair already has', async ({
  page,
}) => {
  const { manager, employee } = await createTeam();
  await (await createGroup(manager, [employee], '')).sendText('Earlier message');
  await signIn(page, employee, '/chat');

  await getButton(page, 'New chat').click();
  await page.getByLabel('Search colleagues').fill('dan');
  await page.getByRole('checkbox', { name: manager.name }).click();
  await getButton(page, 'Start chat').click();

  await expect(getMessageInput(page)).toBeVisible();
  await expect(page.getByText('Earlier message').filter({ visible: true })).toHaveCount(1);
});

test('reading on one phone clears the unread count and tab badge on the other', async ({
  page,
  openPhone,
}) => {
  const { manager, employee } = await createTeam();
  const group = await createGroup(manager, [employee]);
  await signIn(page, employee, '/chat');
  await group.sendText('One');
  await group.sendText('Two');
  await expect(getButton(page, /^Sales team, 2 new, Daniel Tan: Two/)).toBeVisible();
  await expect(page.getByRole('tab', { name: 'Chat, 2 new' })).toBeVisible();

  const secondPhone = await openPhone(employee, group.path);

  await expect(secondPhone.getByRole('heading', { name: 'New messages' })).toBeVisible();
  await expect(getButton(page, /^Sales team, Daniel Tan: Two/)).toBeVisible();
  await expect(page.getByRole('tab', { name: 'Chat', exact: true })).toBeVisible();
});

test('three messages sent during a disconnection arrive once and in order', async ({ page }) => {
  const { manager, employee } = await createTeam();
  const group = await createGroup(manager, [employee]);
  const setSocketAvailable = await interceptSocket(page);
  await signIn(page, employee, group.path);
  await group.sendText('Note 0');
  await expect(page.getByText('Note 0', { exact: true })).toBeVisible();
  await setSocketAvailable(false);
  for (const text of ['Note 1', 'Note 2', 'Note 3']) await group.sendText(text);

  await setSocketAvailable(true);

  await expect(page.getByText(/^Note \d$/)).toHaveText(['Note 0', 'Note 1', 'Note 2', 'Note 3']);
});

test('unsent messages survive a restart and are sent in order on the next connection', async ({
  page,
}) => {
  const { manager, employee } = await createTeam();
  const group = await createGroup(manager, [employee]);
  const setSocketAvailable = await interceptSocket(page);
  await setSocketAvailable(false);
  await signIn(page, employee, group.path);
  await sendText(page, 'First');
  await sendText(page, 'Second');
  await expect(getButton(page, 'Not sent · Retry')).toHaveCount(2);

  await page.reload();
  await expect(getButton(page, 'Not sent · Retry')).toHaveCount(2);
  await setSocketAvailable(true);

  await expect.poll(() => listTexts(group.id)).toEqual(['First', 'Second']);
  await expect(getButton(page, 'Not sent · Retry')).toHaveCount(0);
});

test('a photo and a file reach the other member, who can open them', async ({
  page,
  openPhone,
}) => {
  const { manager, employee } = await createTeam();
  const group = await createGroup(manager, [employee]);
  const recipient = await openPhone(manager, group.path);
  await signIn(page, employee, group.path);

  await sendFile(page, 'Choose from gallery', await createPhoto(page));
  await sendFile(page, 'Choose a file', await createPdf(page, 'Quotation.pdf'));

  await expect(getButton(recipient, /^Nur Aisyah Rahman: Photo/).locator('img')).toBeVisible();
  await getButton(recipient, /^Nur Aisyah Rahman: Quotation\.pdf, \d+ KB/).click();
  await expect(recipient.getByRole('heading', { name: 'Quotation.pdf' })).toBeVisible();
});

test('a file over 25 MB is refused and the typed text is kept', async ({ page }) => {
  const { manager, employee } = await createTeam();
  await signIn(page, employee, (await createGroup(manager, [employee])).path);
  await getMessageInput(page).fill('Here it comes');
  const buffer = Buffer.alloc(25 * 1024 * 1024 + 1);

  await sendFile(page, 'Choose a file', { name: 'video.mp4', mimeType: 'video/mp4', buffer });

  await expect(page.getByText('This file is larger than 25 MB.')).toBeVisible();
  await expect(getMessageInput(page)).toHaveValue('Here it comes');
});

test('a long thread loads older pages on scroll and jumps back to the latest', async ({ page }) => {
  const { manager, employee } = await createTeam();
  const group = await createGroup(manager, [employee]);
  for (let index = 1; index <= 120; index += 1) await group.sendText(`Note ${index}`);
  await signIn(page, manager, group.path);
  await expect(page.getByText('Note 120', { exact: true })).toBeInViewport();

  await page.mouse.move(195, 400);
  await expect(async () => {
    await page.mouse.wheel(0, -1500);
    await expect(page.getByText('Note 1', { exact: true })).toBeInViewport({ timeout: 300 });
  }).toPass();
  await getButton(page, 'Jump to latest').click();

  await expect(page.getByText('Note 120', { exact: true })).toBeInViewport();
});

test('the latest message stays visible when a keyboard halves the thread', async ({ page }) => {
  const { manager, employee } = await createTeam();
  const group = await createGroup(manager, [employee]);
  for (let index = 1; index <= 30; index += 1) await group.sendText(`Note ${index}`);
  await signIn(page, manager, group.path);
  const latestMessage = page.getByText('Note 30', { exact: true });
  await expect(latestMessage).toBeInViewport();

  await page.setViewportSize({ width: 390, height: 480 });

  await expect(latestMessage).toBeInViewport();
});

test('a thread opens at its first unread message, also on an older page', async ({ page }) => {
  const { manager, employee } = await createTeam();
  const group = await createGroup(manager, [employee]);
  for (let index = 1; index <= 120; index += 1) await group.sendText(`Note ${index}`);
  await (
    await createApiClient(employee)
  )('POST', `/channels/${group.id}/read`, { sequence: 11 });

  await signIn(page, employee, group.path);

  await expect(page.getByRole('heading', { name: 'New messages' })).toBeInViewport();
  await expect(page.getByText('Note 11', { exact: true })).toBeInViewport();
});

test('a recent thread is readable after an offline restart, with sending disabled', async ({
  page,
}) => {
  const { manager, employee } = await createTeam();
  const group = await createGroup(manager, [employee]);
  await group.sendText('Gate code is 4821');
  await group.sendText('See you there');
  await signIn(page, employee, group.path);
  await waitForCachedText(page, 'Gate code is 4821');
  await waitForCachedText(page, 'getChannel');
  await setAirplaneMode(page, true);

  await page.reload();
  await getMessageInput(page).fill('Thanks');

  await expect(page.getByText('Gate code is 4821')).toBeVisible();
  await expect(page.getByRole('button', { name: 'Send', exact: true })).toBeDisabled();
});

test('a member renames a group, adds a colleague and leaves', async ({ page, openPhone }) => {
  const { admin, manager, employee } = await createTeam();
  const group = await createGroup(manager, [employee]);
  const observer = await openPhone(manager, group.path);
  await signIn(page, employee, '/chat');
  await getButton(page, /^Sales team/).click();
  await getButton(page, /Group details/).click();

  await getButton(page, 'Rename group').click();
  await page.getByLabel('Group name').fill('Sales 2027');
  await getButton(page, 'Save').click();
  await getButton(page, 'Add people').click();
  await page.getByRole('checkbox', { name: admin.name }).click();
  await getButton(page, 'Add to group').click();
  await getButton(page, 'Leave group').click();
  await page.getByRole('button', { name: 'Leave', exact: true }).click();

  await expect(page.getByText('No conversations yet')).toBeVisible();
  await expect(observer.getByText(/^Nur Aisyah Rahman (renamed|added|left)/)).toHaveText([
    'Nur Aisyah Rahman renamed the group to “Sales 2027”',
    'Nur Aisyah Rahman added Aina Yusof',
    'Nur Aisyah Rahman left',
  ]);
  await expect(observer.getByRole('heading', { name: 'Sales 2027' })).toBeVisible();
});
