import { createPage, failWithNetworkError, mockEndpoint, refuseWith } from '@testing/api';
import { createEmployee } from '@testing/fixtures';
import { isRerenderedBy, pressButton, typeText } from '@testing/interactions';
import { launchSignedInApp, restartApp, waitForQueries } from '@testing/renderApp';
import { startSocketServer } from '@testing/socketServer';
import { screen, waitFor } from '@testing-library/react-native';

import type { Post } from '@/services/generated/types.gen';

import { splitIntoRows } from './PhotoGrid';

function createPost(overrides: Partial<Post> = {}): Post {
  return {
    id: 'post-1',
    authorId: 'employee-2',
    author: { id: 'employee-2', name: 'Daniel Tan', dept: 'Sales', photoUrl: null },
    text: 'Stock count done',
    photoUrls: [],
    photos: [],
    likeCount: 2,
    isLiked: false,
    commentCount: 0,
    createdAt: '2027-03-01T09:00:00+08:00',
    ...overrides,
  };
}

async function openFeed(options: Parameters<typeof launchSignedInApp>[0] = {}) {
  const feedRequests = mockEndpoint('get', '/posts', createPage([createPost()]));
  const app = await launchSignedInApp({ path: 'moments', ...options });
  await screen.findByText('Stock count done');
  return { ...app, feedRequests };
}

async function openLiveFeed() {
  const server = await startSocketServer();
  const { services, feedRequests } = await openFeed();
  await waitFor(() => expect(services.socket.isConnected).toBe(true));
  await waitForQueries(services);
  feedRequests.length = 0;
  const reportChange = (targetId: string) =>
    server.emitEvent('record:changed', { targetType: 'post', targetId });
  return { feedRequests, reportChange };
}

const findButton = (name: string) => screen.findByRole('button', { name });

describe('liking', () => {
  it('counts the like before the server answers', async () => {
    mockEndpoint('put', '/posts/post-1/like', () => new Promise(() => {}));
    await openFeed();

    await pressButton('Like');

    expect(await findButton('3 likes')).toBeOnTheScreen();
  });

  it('takes the like back when the request fails', async () => {
    mockEndpoint('put', '/posts/post-1/like', failWithNetworkError);
    await openFeed();

    await pressButton('Like');

    expect(await screen.findByText(/^Can’t reach Rakan/)).toBeOnTheScreen();
    expect(await findButton('2 likes')).toBeOnTheScreen();
  });
});

describe('a live change', () => {
  it('updates one post without refetching the feed', async () => {
    const { feedRequests, reportChange } = await openLiveFeed();
    mockEndpoint('get', '/posts/post-1', createPost({ commentCount: 4 }));

    await reportChange('post-1');

    expect(await findButton('4 comments')).toBeOnTheScreen();
    expect(feedRequests).toEqual([]);
  });

  it('removes a deleted post', async () => {
    const { reportChange } = await openLiveFeed();
    mockEndpoint('get', '/posts/post-1', refuseWith(404, 'not_found'));

    await reportChange('post-1');

    expect(await screen.findByText('No moments yet')).toBeOnTheScreen();
  });

  it('offers a new post instead of showing it', async () => {
    const { reportChange } = await openLiveFeed();
    mockEndpoint(
      'get',
      '/posts/post-2',
      createPost({ id: 'post-2', text: 'Fresh news', createdAt: '2027-03-01T10:00:00+08:00' }),
    );

    await reportChange('post-2');

    expect(await findButton('New posts')).toBeOnTheScreen();
    expect(screen.queryByText('Fresh news')).toBeNull();
  });
});

it.each([
  ['manager', 0],
  ['admin', 1],
] as const)(
  'offers the role %s %i ways to delete a colleague’s post',
  async (role, buttonCount) => {
    await openFeed({ home: { employee: createEmployee({ role }) } });

    expect(screen.queryAllByRole('button', { name: 'Delete post' })).toHaveLength(buttonCount);
  },
);

it('re-renders no comment while one is typed', async () => {
  const { author, createdAt } = createPost();
  const comment = { id: 'comment-1', postId: 'post-1', author, text: 'Well done', createdAt };
  mockEndpoint('get', '/posts/post-1', createPost());
  mockEndpoint('get', '/posts/post-1/comments', createPage([comment]));
  const { services } = await launchSignedInApp({ path: 'moments/post-1' });
  await screen.findByText('Well done');
  await waitForQueries(services);

  expect(await isRerenderedBy('Well done', () => typeText('Write a comment', 'T'))).toBe(false);
});

describe('the composer', () => {
  const INPUT_LABEL = 'What would you like to share?';

  async function composePost(text: string) {
    await openFeed();
    await pressButton('New post');
    await typeText(INPUT_LABEL, text);
  }

  it('allows 2,000 code points', async () => {
    await composePost('🎉'.repeat(2000));

    expect(screen.getByText('2,000 / 2,000')).toBeOnTheScreen();
    expect(await findButton('Post')).toBeEnabled();
  });

  it('refuses 2,001 code points and keeps them', async () => {
    await composePost('🎉'.repeat(2001));

    expect(screen.getByText('A post can have up to 2,000 characters.')).toBeOnTheScreen();
    expect(await findButton('Post')).toBeDisabled();
    expect(screen.getByLabelText(INPUT_LABEL)).toHaveDisplayValue('🎉'.repeat(2001));
  });

  it('keeps its text after a restart', async () => {
    await composePost('Half a thought');

    await restartApp({ path: 'moments' });
    await pressButton('New post');

    expect(await screen.findByLabelText(INPUT_LABEL)).toHaveDisplayValue('Half a thought');
  });

  it('is empty after posting', async () => {
    mockEndpoint('post', '/posts', createPost({ id: 'post-2' }));
    await composePost('Hello');
    await pressButton('Post');

    await pressButton('New post');

    expect(await screen.findByLabelText(INPUT_LABEL)).toHaveDisplayValue('');
  });

  it('retries a failed post with the same id and text', async () => {
    const requests = mockEndpoint('post', '/posts', failWithNetworkError);
    await composePost('Hello');
    await pressButton('Post');
    await screen.findByText(/^Can’t reach Rakan/);

    await pressButton('Post');

    await waitFor(() => expect(requests).toHaveLength(2));
    expect(requests[1]?.body).toEqual(requests[0]?.body);
  });

  it('sends a post that was edited after a failure with a new id', async () => {
    const requests = mockEndpoint('post', '/posts', failWithNetworkError);
    await composePost('Hello');
    await pressButton('Post');
    await screen.findByText(/^Can’t reach Rakan/);
    await typeText('What would you like to share?', 'Good morning');

    await pressButton('Post');

    await waitFor(() => expect(requests).toHaveLength(2));
    expect(new Set(requests.map(({ body }) => (body as Post).id)).size).toBe(2);
  });
});

it.each([1, 2, 3, 4, 5, 6, 7, 8, 9])('lays out all of %i photos in order', (photoCount) => {
  const photos = [...'abcdefghi'].slice(0, photoCount);

  expect(splitIntoRows(photos).flat()).toEqual(photos);
});
