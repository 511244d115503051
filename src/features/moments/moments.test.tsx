import { createPage, failWithNetworkError, mockEndpoint, refuseWith } from '@testing/api';
import { createEmployee } from '@testing/fixtures';
import { launchSignedInApp } from '@testing/renderApp';
import { startSocketServer } from '@testing/socketServer';
import { fireEvent, screen, waitFor } from '@testing-library/react-native';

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
  await waitFor(() => expect(services.queryClient.isFetching()).toBe(0));
  feedRequests.length = 0;
  const reportChange = (targetId: string) =>
    server.emitEvent('record:changed', { targetType: 'post', targetId });
  return { feedRequests, reportChange };
}

const findButton = (name: string) => screen.findByRole('button', { name });

async function pressButton(name: string) {
  fireEvent.press(await findButton(name));
}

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

describe('the composer', () => {
  const findInput = () => screen.findByLabelText('What would you like to share?');

  async function composePost(text: string) {
    await openFeed();
    await pressButton('New post');
    fireEvent.changeText(await findInput(), text);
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
    expect(await findInput()).toHaveDisplayValue('🎉'.repeat(2001));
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
});

it.each([1, 2, 3, 4, 5, 6, 7, 8, 9])('lays out all of %i photos in order', (photoCount) => {
  const photos = [...'abcdefghi'].slice(0, photoCount);

  expect(splitIntoRows(photos).flat()).toEqual(photos);
});
