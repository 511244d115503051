import { DevControls } from '@dev/controls';
import { createFakeDevice } from '@dev/fakes';
import AsyncStorage from '@react-native-async-storage/async-storage';

import { ClockQueue, type NewClockEvent } from '@/features/clock/ClockQueue';
import { createAppServices } from '@/services/appServices';
import type { ClockEventCreateRequest, CredentialsRequest } from '@/services/generated/types.gen';

import { API_URL, mockEndpoint, type RecordedRequest, refuseWith } from './api';
import { createEmployee } from './fixtures';

export const setItem = jest.mocked(AsyncStorage.setItem);
export const writeToStorage = setItem.getMockImplementation() as typeof AsyncStorage.setItem;
export const failToWrite = () => Promise.reject(new Error('Disk full'));
export const getBody = ({ body }: RecordedRequest) => body as Required<ClockEventCreateRequest>;
export const runningQueues: ClockQueue[] = [];

export function createEvent(id: string, ageMs = 0): NewClockEvent {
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
export async function launchPhone() {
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
