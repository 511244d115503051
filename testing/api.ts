/** The in-memory API. A test declares responses; the server's business rules are not copied here. */
import { setImmediate, setTimeout } from 'node:timers/promises';

import { http, HttpResponse, type JsonBodyType } from 'msw';
import { setupServer } from 'msw/native';

export const API_URL = 'https://api.rakan.test';

type Method = 'get' | 'post' | 'put' | 'patch' | 'delete';
export type RecordedRequest = { url: URL; body: unknown; authorization: string | null };
type Reply = JsonBodyType | Response;
type Responder = (request: RecordedRequest) => Reply | Promise<Reply>;

// A request without a handler fails like a lost connection and never leaves the process.
export const apiServer = setupServer(http.all('*', () => HttpResponse.error()));

beforeAll(() => apiServer.listen({ onUnhandledRequest: 'error' }));
afterEach(() => apiServer.resetHandlers());
afterAll(() => apiServer.close());

let areWritesDelayed = false;
afterEach(() => void (areWritesDelayed = false));

/** On a network, a write's response never arrives before React has rendered its pending state. */
export function delayWrites(): void {
  areWritesDelayed = true;
}

/** TanStack Query notifies on a timer, and `act` renders on the next immediate. */
async function waitForPendingRender(): Promise<void> {
  await setTimeout();
  await setImmediate();
  await setTimeout();
}

/** Answers `path` with `reply` (null for 204), and returns the list that its requests are added to. */
export function mockEndpoint(
  method: Method,
  path: string,
  reply: Reply | Responder,
): RecordedRequest[] {
  const requests: RecordedRequest[] = [];
  apiServer.use(
    http[method](API_URL + path, async ({ request }) => {
      const isJson = request.headers.get('content-type')?.startsWith('application/json');
      const recordedRequest = {
        url: new URL(request.url),
        body: isJson ? JSON.parse((await request.text()) || 'null') : null,
        authorization: request.headers.get('authorization'),
      };
      requests.push(recordedRequest);
      if (areWritesDelayed && method !== 'get') await waitForPendingRender();
      const result =
        typeof reply === 'function' ? await (reply as Responder)(recordedRequest) : reply;
      if (result instanceof Response) return result;
      return result === null ? new HttpResponse(null, { status: 204 }) : HttpResponse.json(result);
    }),
  );
  return requests;
}

export function refuseWith(
  status: number,
  code: string,
  fields?: Record<string, string[]>,
): () => Response {
  return () => HttpResponse.json({ code, detail: code, fields }, { status });
}

export const failWithNetworkError = (): Response => HttpResponse.error();

export function createPage<Item>(results: Item[], nextCursor: string | null = null) {
  return { results, nextCursor };
}

/** Defers the response of `path`. The returned function sends `reply`, by default a network error. */
export function mockPendingEndpoint(method: Method, path: string): (reply?: Reply) => void {
  let resolveResponse: (reply: Reply) => void;
  const response = new Promise<Reply>((resolve) => (resolveResponse = resolve));
  mockEndpoint(method, path, () => response);
  return (reply = failWithNetworkError()) => resolveResponse(reply);
}
