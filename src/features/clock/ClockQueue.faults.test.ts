import AsyncStorage from '@react-native-async-storage/async-storage';
import { failWithNetworkError, mockEndpoint, refuseWith } from '@testing/api';
import {
  createEvent,
  failToWrite,
  getBody,
  launchPhone,
  runningQueues,
  setItem,
  writeToStorage,
} from '@testing/clockQueue';
import fc from 'fast-check';
import { HttpResponse } from 'msw';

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
