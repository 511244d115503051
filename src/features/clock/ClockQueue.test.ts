import AsyncStorage from '@react-native-async-storage/async-storage';
import { failWithNetworkError, mockEndpoint, type RecordedRequest, refuseWith } from '@testing/api';
import { createEvent, failToWrite, getBody, launchPhone, setItem } from '@testing/clockQueue';

import type { ClockQueue, NewClockEvent } from './ClockQueue';

const storeEvent = (request: RecordedRequest) => ({ id: getBody(request).id });

async function saveAndSync(queue: ClockQueue, event: NewClockEvent): Promise<void> {
  await queue.save(event);
  await queue.sync();
}

describe('source', () => {
  const listSources = (requests: RecordedRequest[]) =>
    requests.map((request) => getBody(request).source);

  it('is online for an immediate first attempt', async () => {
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
