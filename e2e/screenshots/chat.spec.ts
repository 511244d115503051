import { getMessageInput, interceptSocket, sendFile, sendText } from '../support/chat';
import { API_URL } from '../support/environment';
import { createPhoto, waitForPdfPage } from '../support/media';
import { setAirplaneMode, signIn } from '../support/phone';
import { captureQueryStates, captureScreen } from '../support/screenshots';
import { getDemoAccount, seedDemoCompany } from '../support/server';
import { test } from '../support/test';

test.beforeEach(seedDemoCompany);

test('conversations and threads', async ({ page }) => {
  const clickButton = (name: string | RegExp) => page.getByRole('button', { name }).click();
  const setSocketAvailable = await interceptSocket(page);
  await signIn(page, getDemoAccount('aisyah'), '/chat');
  await page.getByText('Sales team').waitFor();
  await captureScreen(page, 'chat-list');

  await clickButton(/^Sales team/);
  await page.getByRole('button', { name: /Photo/ }).locator('img').waitFor();
  await captureScreen(page, 'chat-thread', {
    scrollTarget: page.getByText('Kuih in the pantry').last(),
  });

  await page.mouse.move(195, 400);
  await page.mouse.wheel(0, -2000);
  await page.getByRole('button', { name: /GIF/ }).locator('img').waitFor();
  await captureScreen(page, 'chat-thread-history');

  await setSocketAvailable(false);
  await sendText(page, 'Saya bawa kuih untuk semua 🎉');
  await page.route(`${API_URL}/media`, () => {});
  await sendFile(page, 'Choose from gallery', await createPhoto(page));
  await page.getByText('Uploading').waitFor();
  await captureScreen(page, 'chat-thread-unsent');

  await page.getByRole('button', { name: 'Delete unsent message' }).first().click();
  await captureScreen(page, 'chat-delete-unsent');
  await page.getByRole('dialog').getByRole('button', { name: 'Cancel' }).click();

  await getMessageInput(page).fill('A very long message. '.repeat(200));
  await captureScreen(page, 'chat-thread-too-long');

  await getMessageInput(page).clear();
  await clickButton('Attach');
  await captureScreen(page, 'chat-attach');

  await clickButton('Close');
  await setAirplaneMode(page, true);
  await captureScreen(page, 'chat-thread-offline');

  await setAirplaneMode(page, false);
  await captureQueryStates(page, 'chat-thread', page.url());
  await captureQueryStates(page, 'chat-list', '/chat');
});

test('new chats and groups', async ({ page }) => {
  const clickButton = (name: string | RegExp) => page.getByRole('button', { name }).last().click();
  const toggleColleague = (name: string) => page.getByRole('checkbox', { name }).click();
  await signIn(page, getDemoAccount('yasmin'), '/chat');
  await page.getByText('No conversations yet').waitFor();
  await captureScreen(page, 'chat-list-empty');

  await clickButton('New chat');
  await toggleColleague('Aina Yusof');
  await clickButton('Start chat');
  await page.getByText('Say hello').waitFor();
  await captureScreen(page, 'chat-thread-empty');

  await clickButton('Back');
  await clickButton('New chat');
  await page.getByLabel('Search colleagues').fill('Amirul');
  await toggleColleague('Amirul');
  await clickButton('Clear');
  await toggleColleague('Aina Yusof');
  await captureScreen(page, 'chat-new');

  await clickButton('Next: name the group');
  await page
    .getByLabel('Group name')
    .fill('Jawatankuasa Hari Keluarga dan Sukan Tahunan Cawangan 2027');
  await captureScreen(page, 'chat-new-group');

  await clickButton('Create group');
  await clickButton(/Group details/);
  await page.getByText('Aina Yusof').filter({ visible: true }).waitFor();
  await captureScreen(page, 'chat-group-details');

  await clickButton('Add people');
  await toggleColleague('Azlan Mahmud');
  await captureScreen(page, 'chat-add-people');

  await clickButton('Back');
  await clickButton('Rename group');
  await page.getByLabel('Group name').waitFor();
  await captureScreen(page, 'chat-rename-group');

  await clickButton('Back');
  await clickButton('Leave group');
  await captureScreen(page, 'chat-leave');
  await captureQueryStates(page, 'chat-group-details', page.url());
});

test('a direct conversation and searches', async ({ page }) => {
  const clickButton = (name: string | RegExp) => page.getByRole('button', { name }).last().click();
  await signIn(page, getDemoAccount('aisyah'), '/chat');
  await clickButton(/^Daniel Tan/);
  await page.getByText('Remember to claim the mileage').waitFor();
  await captureScreen(page, 'chat-thread-direct');

  await clickButton('Back');
  await page.getByLabel('Search conversations').fill('Penang');
  await page.getByText('No conversations found').waitFor();
  await captureScreen(page, 'chat-list-no-match');

  await clickButton('Clear');
  await page.getByText('Sales team').waitFor();
  await setAirplaneMode(page, true);
  await captureScreen(page, 'chat-list-offline');

  await setAirplaneMode(page, false);
  await clickButton('New chat');
  await page.getByLabel('Search colleagues').fill('Penang');
  await page.getByText('No colleagues found').waitFor();
  await captureScreen(page, 'chat-new-no-match');

  await page.goto(`/chat/${crypto.randomUUID()}`);
  await page.getByText('No longer available').waitFor();
  await captureScreen(page, 'chat-thread-missing');
});

test('a PDF in a thread', async ({ page }) => {
  await signIn(page, getDemoAccount('aisyah'), '/chat');
  await page.getByRole('button', { name: /^Sales team/ }).click();
  await page.route(`${API_URL}/media/*`, (route) => route.abort());
  await page.getByRole('button', { name: 'Town hall Q1.pdf' }).click();
  await page.getByText('Couldn’t load this').waitFor();
  await captureScreen(page, 'chat-pdf-error');

  await page.unroute(`${API_URL}/media/*`);
  await page.getByRole('button', { name: 'Retry' }).click();
  await waitForPdfPage(page.getByRole('document', { name: 'Town hall Q1.pdf' }));
  await captureScreen(page, 'chat-pdf');
});
