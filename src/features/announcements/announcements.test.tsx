import { createPage, failWithNetworkError, mockEndpoint } from '@testing/api';
import { createEmployee } from '@testing/fixtures';
import { pressButton, typeText } from '@testing/interactions';
import { launchSignedInApp } from '@testing/renderApp';
import { screen } from '@testing-library/react-native';

async function openForm() {
  const employee = createEmployee({ role: 'admin' });
  await launchSignedInApp({ path: 'post-announcement', home: { employee } });
}

async function previewAnnouncement(title: string) {
  await typeText('Title', title);
  await typeText('Message', 'At **15:00**.');
  await pressButton('Preview');
}

describe('posting an announcement', () => {
  it('is not offered to a manager', async () => {
    mockEndpoint('get', '/announcements', createPage([]));
    const employee = createEmployee({ role: 'manager' });

    await launchSignedInApp({ path: 'announcements', home: { employee } });

    await screen.findByText('Company news from HR will appear here.');
    expect(screen.queryByRole('button', { name: 'Post announcement' })).toBeNull();
  });

  it('needs a title that is more than white space', async () => {
    await openForm();

    await previewAnnouncement('\u3000');

    expect(await screen.findByText('Fill this in.')).toBeOnTheScreen();
  });

  it('sends text that was edited after a failure with a new id', async () => {
    const requests = mockEndpoint('post', '/announcements', failWithNetworkError);
    await openForm();
    await previewAnnouncement('Town hall on Friday');
    await pressButton('Post to everyone');

    await previewAnnouncement('Town hall on Monday');
    await pressButton('Post to everyone');

    await screen.findByText(/Can’t reach Rakan/);
    expect(new Set(requests.map(({ body }) => (body as { id: string }).id)).size).toBe(2);
  });

  it('retries a failed post with the same text and id', async () => {
    const requests = mockEndpoint('post', '/announcements', failWithNetworkError);
    await openForm();
    await previewAnnouncement('Town hall');
    await pressButton('Post to everyone');

    await pressButton('Preview');
    await pressButton('Post to everyone');

    await screen.findByText(/Can’t reach Rakan/);
    expect(requests[0]?.body).toMatchObject({ title: 'Town hall', bodyMd: 'At **15:00**.' });
    expect(requests[1]?.body).toEqual(requests[0]?.body);
  });
});
