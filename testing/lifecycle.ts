import { memoryBlobStore } from '@dev/fakes/FakeFileService';
import AsyncStorage from '@react-native-async-storage/async-storage';
import { notifyManager } from '@tanstack/react-query';
import { act, cleanupAsync, configure } from '@testing-library/react-native/pure';
import { Animated } from 'react-native';

configure({ asyncUtilTimeout: 10_000 });

// Testing Library's own hook yields to the event loop before it unmounts, so a timer that is due
// (`useNow`, `useDebouncedValue`) would set state outside `act`. The `pure` entry registers no hook,
// so this one runs first.
afterEach(cleanupAsync);

// A query notifies on a timer, which can fire between two steps of a test.
notifyManager.setNotifyFunction((notify) => act(() => notify()));

beforeEach(() => AsyncStorage.clear());
beforeEach(() => memoryBlobStore.blobs.clear());

// The tab transition and the toast's spring set state outside `act`, so neither is started.
beforeEach(() => {
  const animation = { start: () => {}, stop: () => {}, reset: () => {} };
  jest.spyOn(Animated, 'parallel').mockReturnValue(animation);
  jest.spyOn(Animated, 'spring').mockReturnValue(animation);
});

// FlashList sets state in an animation frame, which can fire between two steps of a test.
beforeEach(() => {
  jest
    .spyOn(globalThis, 'requestAnimationFrame')
    .mockImplementation((callback) => Number(setTimeout(() => act(() => callback(Date.now())))));
});
