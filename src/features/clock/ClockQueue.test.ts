import { DevControls } from '@dev/controls';
import { createFakeDevice } from '@dev/fakes';
import AsyncStorage from '@react-native-async-storage/async-storage';
import {
  API_URL,
  failWithNetworkError,
  mockEndpoint,
  type RecordedRequest,
  refuseWith,
} from '@testing/api';
import { createEmployee } from '@testing/fixtures';
import fc from 'fast-check';
import { HttpResponse } from 'msw';

import { createAppServices } from '@/services/appServices';
import type { ClockEventCreateRequest, CredentialsRequest } from '@/services/generated/types.gen';

import { ClockQueue, type NewClockEvent } from './ClockQueue';

const setItem = jest.mocked(AsyncStorage.setItem);
const writeToStorage = setItem.getMockImplementation() as typeof AsyncStorage.setItem;
const failToWrite = () => Promise.reject(new Error('Disk full'));
const getBody = ({ body }: RecordedRequest) => body as Required<ClockEventCreateRequest>;
const storeEvent = (request: RecordedRequest) => ({ id: getBody(request).id });
const runningQueues: ClockQueue[] = [];

function createEvent(id: string, ageMs = 0): NewClockEvent {
  const at = new Date(Date.now() - ageMs).toISOString();
  return {
    id,
    at,
    type: 'in',
    date: '2027-03-16',
    lat: 3.11,
    lng: 101.66,
    accuracyM: 9,
    isMocked: false,
  };
}

/** A phone without its screens. An account's e-mail, id and tokens are all its name. */
async function launchPhone() {
  const services = await createAppServices({
    apiUrl: API_URL,
    device: createFakeDevice(new DevControls()),
  });
  const network = { isOnline: true };

  function startQueue(employeeId: string): ClockQueue {
    const queue = new ClockQueue({
      ...services,
      employeeId,
      isOnline: () => network.isOnline,
      onStored: () => {},
      onRefused: () => {},
    });
    runningQueues.push(queue);
    queue.start();
    return queue;
  }

  async function signIn(employeeId: string): Promise<ClockQueue> {
    await services.session.signIn({ email: employeeId, password: 'password' });
    return startQueue(employeeId);
  }

  const listEvents = () => services.store.getState().clockQueue.events;
  return { ...services, network, startQueue, signIn, listEvents };
}

beforeEach(() => {
  // redux-persist logs each failed write.
  jest.spyOn(console, 'error').mockImplementation(() => {});
  mockEndpoint('post', '/auth/refresh', refuseWith(401, 'session_expired'));
  mockEndpoint('post', '/auth/login', ({ body }) => {
    const { email } = body as CredentialsRequest;
    return { accessToken: email, refreshToken: email, employee: createEmployee({ id: email }) };
  });
});

afterEach(() => {
  runningQueues.splice(0).forEach((queue) => queue.stop());
  setItem.mockImplementation(writeToStorage);
  jest.useRealTimers();
});

async function saveAndSync(queue: ClockQueue, event: NewClockEvent): Promise<void> {
  await queue.save(event);
  await queue.sync();
}

describe('source', () => {
  const listSources = (requests: RecordedRequest[]) =>
    requests.map((request) => getBody(request).source);

  it('is online for a prompt first attempt', async () => {
    const requests = mockEndpoint('post', '/clock-events', storeEvent);
    const queue = await (await launchPhone()).signIn('aisyah');

    await saveAndSync(queue, createEvent('event-1'));

    expect(listSources(requests)).toEqual(['online']);
  });

  it('is queued more than 45 s after the tap', async () => {
    const requests = mockEndpoint('post', '/clock-events', storeEvent);
    const queue = await (await launchPhone()).signIn('aisyah');

    await saveAndSync(queue, createEvent('event-1', 46_000));

    expect(listSources(requests)).toEqual(['queued']);
  });

  it('is queued for a second attempt', async () => {
    const requests = mockEndpoint('post', '/clock-events', failWithNetworkError);
    const queue = await (await launchPhone()).signIn('aisyah');

    await saveAndSync(queue, createEvent('event-1'));
    await queue.sync();

    expect(listSources(requests)).toEqual(['online', 'queued']);
  });

  it('is queued for an event saved without a connection', async () => {
    const requests = mockEndpoint('post', '/clock-events', storeEvent);
    const phone = await launchPhone();
    const queue = await phone.signIn('aisyah');
    phone.network.isOnline = false;
    await saveAndSync(queue, createEvent('event-1'));

    phone.network.isOnline = true;
    await queue.sync();

    expect(listSources(requests)).toEqual(['queued']);
  });
});

it('keeps a refused event and sends the next one', async () => {
  mockEndpoint('post', '/clock-events', (request) =>
    getBody(request).id === 'event-1'
      ? refuseWith(422, 'clock_event_too_old')()
      : storeEvent(request),
  );
  const phone = await launchPhone();
  const queue = await phone.signIn('aisyah');
  await queue.save(createEvent('event-1'));

  await saveAndSync(queue, createEvent('event-2'));

  expect(phone.listEvents()).toMatchObject([{ id: 'event-1', refusalCode: 'clock_event_too_old' }]);
});

it('retries on a timer after a failure', async () => {
  const requests = mockEndpoint('post', '/clock-events', refuseWith(503, 'server_error'));
  const queue = await (await launchPhone()).signIn('aisyah');
  jest.useFakeTimers({ advanceTimers: true });
  await saveAndSync(queue, createEvent('event-1'));
  const sync = jest.spyOn(queue, 'sync');

  await jest.advanceTimersByTimeAsync(2000);
  await sync.mock.results[0]?.value;

  expect(requests).toHaveLength(2);
});

it('sends nothing when the write to the phone fails', async () => {
  const requests = mockEndpoint('post', '/clock-events', storeEvent);
  const queue = await (await launchPhone()).signIn('aisyah');
  setItem.mockImplementation(failToWrite);

  const isSaved = await queue.save(createEvent('event-1'));
  await queue.sync();

  expect({ isSaved, requests }).toEqual({ isSaved: false, requests: [] });
});

it('keeps the stored queue when a launch cannot read it', async () => {
  const queue = await (await launchPhone()).signIn('aisyah');
  await queue.save(createEvent('event-1'));
  jest.mocked(AsyncStorage.multiGet).mockRejectedValueOnce(new Error('Database locked'));
  await expect(launchPhone()).rejects.toThrow('Database locked');

  expect((await launchPhone()).listEvents()).toMatchObject([{ id: 'event-1' }]);
});

it('opens a queue stored in format version 1', async () => {
  const events =
    '[{"id":"event-1","employeeId":"aisyah","type":"out","at":"2027-03-16T10:00:00.000Z","date":"2027-03-16","lat":3.11,"lng":101.66,"accuracyM":9,"isMocked":false,"refusalCode":null}]';
  await AsyncStorage.setItem(
    'persist:clockQueue',
    JSON.stringify({ events, _persist: '{"version":1,"rehydrated":true}' }),
  );
  const requests = mockEndpoint('post', '/clock-events', storeEvent);

  await (await (await launchPhone()).signIn('aisyah')).sync();

  expect(requests.map(getBody)).toMatchObject([
    { id: 'event-1', type: 'out', at: '2027-03-16T10:00:00.000Z', lat: 3.11 },
  ]);
});

describe('under random faults', () => {
  const OUTCOMES = [
    'stored',
    'lostRequest',
    'lostResponse',
    'serverError',
    'rateLimit',
    'portalPage',
    'portalJson',
    'portalRefusal',
    'refused',
  ] as const;
  const ACTIONS = [
    'tap',
    'tap',
    'tapWithFailedWrite',
    'sync',
    'syncWithFailedWrite',
    'toggleNetwork',
    'restart',
    'switchAccount',
  ] as const;
  type Outcome = (typeof OUTCOMES)[number];
  type Action = (typeof ACTIONS)[number];

  /** Answers each request with the next of `outcomes`, and stores the events that reach it. */
  function mockFaultyServer(outcomes: Outcome[]) {
    const storedEvents: { id: string; owner: string }[] = [];
    const refusedIds = new Set<string>();
    const failures: Partial<Record<Outcome, () => Response>> = {
      lostRequest: failWithNetworkError,
      serverError: refuseWith(500, 'server_error'),
      rateLimit: refuseWith(429, 'throttled'),
      portalPage: () => HttpResponse.html('<h1>Guest Wi-Fi</h1>'),
      portalJson: () => HttpResponse.json({ login: 'required' }),
      portalRefusal: () => HttpResponse.html('<h1>Bad request</h1>', { status: 400 }),
    };
    mockEndpoint('post', '/clock-events', (request) => {
      const { id } = getBody(request);
      const outcome = outcomes.shift() ?? 'stored';
      const failure = failures[outcome];
      if (failure) return failure();
      if (!storedEvents.some((event) => event.id === id)) {
        if (outcome === 'refused') refusedIds.add(id);
        if (refusedIds.has(id)) return refuseWith(409, 'already_clocked_in')();
        storedEvents.push({ id, owner: String(request.authorization).replace('Bearer ', '') });
      }
      return outcome === 'lostResponse' ? failWithNetworkError() : { id };
    });
    return { storedEvents, refusedIds };
  }

  async function runScenario(actions: Action[], outcomes: Outcome[]) {
    await AsyncStorage.clear();
    const server = mockFaultyServer(outcomes);
    const confirmedEvents: { id: string; owner: string }[] = [];
    let owner = 'aisyah';
    let phone = await launchPhone();
    let queue = await phone.signIn(owner);

    // The previous queue keeps running, so that a request of the wrong owner would be seen.
    async function switchAccount() {
      await phone.session.signOut();
      owner = owner === 'aisyah' ? 'kumar' : 'aisyah';
      queue = await phone.signIn(owner);
    }

    async function restart() {
      const stoppedQueues = runningQueues.splice(0);
      // Whatever the process had not written when it ended is lost.
      setItem.mockImplementation(failToWrite);
      stoppedQueues.forEach((stoppedQueue) => stoppedQueue.stop());
      await Promise.all(stoppedQueues.map((stoppedQueue) => stoppedQueue.sync()));
      await phone.flushStore();
      setItem.mockImplementation(writeToStorage);
      phone = await launchPhone();
      queue = phone.startQueue(owner);
    }

    for (const [index, action] of actions.entries()) {
      if (action.endsWith('WithFailedWrite')) setItem.mockImplementation(failToWrite);
      if (action.startsWith('tap') && (await queue.save(createEvent(`event-${index}`)))) {
        confirmedEvents.push({ id: `event-${index}`, owner });
        void queue.sync();
      }
      if (action.startsWith('sync')) await queue.sync().then(phone.flushStore);
      if (action === 'toggleNetwork') phone.network.isOnline = !phone.network.isOnline;
      if (action === 'restart') await restart();
      if (action === 'switchAccount') await switchAccount();
      setItem.mockImplementation(writeToStorage);
    }

    await restart();
    await queue.sync();
    outcomes.length = 0;
    await queue.sync();
    await switchAccount();
    await queue.sync();
    await phone.flushStore();
    return { ...server, confirmedEvents, localEvents: phone.listEvents() };
  }

  it('stores every confirmed event once, in order, under its owner, or shows its refusal', async () => {
    const scenarioProperty = fc.asyncProperty(
      fc.array(fc.constantFrom(...ACTIONS), { minLength: 6, maxLength: 20 }),
      fc.array(fc.constantFrom(...OUTCOMES), { minLength: 4, maxLength: 20 }),
      async (actions, outcomes) => {
        const { confirmedEvents, storedEvents, refusedIds, localEvents } = await runScenario(
          actions,
          [...outcomes],
        );
        const groupByOwner = (events: typeof storedEvents) =>
          [...events].sort((a, b) => a.owner.localeCompare(b.owner));

        expect(groupByOwner(storedEvents)).toEqual(
          groupByOwner(confirmedEvents.filter(({ id }) => !refusedIds.has(id))),
        );
        expect(localEvents).toMatchObject(
          confirmedEvents
            .filter(({ id }) => refusedIds.has(id))
            .map(({ id, owner }) => ({ id, employeeId: owner, refusalCode: 'already_clocked_in' })),
        );
      },
    );

    await fc.assert(scenarioProperty, { seed: 20270316, numRuns: 80 });
  });
});
