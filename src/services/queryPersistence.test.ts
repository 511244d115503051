import { dehydrate, QueryClient } from '@tanstack/react-query';
import type { PersistedClient } from '@tanstack/react-query-persist-client';

import { serializeCache } from './queryPersistence';

const createClient = () => new QueryClient({ defaultOptions: { queries: { gcTime: Infinity } } });

function serialize(queryClient: QueryClient): string {
  const clientState = dehydrate(queryClient, { shouldDehydrateQuery: () => true });
  return serializeCache({ timestamp: 0, buster: '', clientState });
}

const listStoredData = (queryClient: QueryClient) =>
  (JSON.parse(serialize(queryClient)) as PersistedClient).clientState.queries.map(
    ({ state }) => state.data,
  );

function createHeavilyUsedClient(): QueryClient {
  const queryClient = createClient();
  queryClient.setQueryData([{ tags: ['home'] }], 'home', { updatedAt: 1 });
  for (let index = 0; index < 300; index += 1) {
    queryClient.setQueryData([{ tags: ['channels'], index }], '消息'.repeat(2000));
  }
  return queryClient;
}

it('stays under 1 MB after heavy use', () => {
  expect(Buffer.byteLength(serialize(createHeavilyUsedClient()))).toBeLessThan(1_000_000);
});

it('keeps Home although it is the oldest query', () => {
  expect(listStoredData(createHeavilyUsedClient())).toContain('home');
});

it('stores only the first page of a list', () => {
  const queryClient = createClient();
  queryClient.setQueryData([{}], { pages: ['first', 'second'], pageParams: [null, 'cursor'] });

  expect(listStoredData(queryClient)).toEqual([{ pages: ['first'], pageParams: [null] }]);
});

it("stores no failed request's token", async () => {
  const queryClient = createClient();
  queryClient.setQueryData([{}], 'cached');
  await queryClient.prefetchQuery({
    queryKey: [{}],
    queryFn: () => Promise.reject({ token: 'access-1' }),
  });

  expect(serialize(queryClient)).not.toContain('access-1');
});
