import { memoryBlobStore } from '@dev/fakes/FakeFileService';
import AsyncStorage from '@react-native-async-storage/async-storage';
import { configure } from '@testing-library/react-native';
import { Animated } from 'react-native';

configure({ asyncUtilTimeout: 10_000 });

beforeEach(() => AsyncStorage.clear());
beforeEach(() => memoryBlobStore.blobs.clear());

// The tab navigator sets state 32 ms after its transition ends, outside `act`, so none is started.
beforeEach(() => {
  const animation = { start: () => {}, stop: () => {}, reset: () => {} };
  jest.spyOn(Animated, 'parallel').mockReturnValue(animation);
});
