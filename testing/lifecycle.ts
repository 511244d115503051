import { memoryBlobStore } from '@dev/fakes/FakeFileService';
import AsyncStorage from '@react-native-async-storage/async-storage';
import { configure } from '@testing-library/react-native';

configure({ asyncUtilTimeout: 10_000 });

beforeEach(() => AsyncStorage.clear());
beforeEach(() => memoryBlobStore.blobs.clear());
