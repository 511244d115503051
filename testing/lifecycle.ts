import { memoryBlobStore } from '@dev/fakes/FakeFileService';
import AsyncStorage from '@react-native-async-storage/async-storage';

beforeEach(() => AsyncStorage.clear());
beforeEach(() => memoryBlobStore.blobs.clear());
