import { MockModal as mockModal } from './mockModal';
import { createRoutedClient as mockCreateClient } from './socketRoute';

// Each native mock is the one that its library ships for Jest.
jest.mock('@react-native-async-storage/async-storage', () =>
  jest.requireActual('@react-native-async-storage/async-storage/jest/async-storage-mock'),
);
jest.mock('react-native-keyboard-controller', () =>
  jest.requireActual('react-native-keyboard-controller/jest'),
);
jest.mock('react-native-reanimated', () => ({
  ...jest.requireActual('react-native-reanimated/mock'),
  useReducedMotion: () => true,
}));
jest.mock(
  'react-native-safe-area-context',
  () => jest.requireActual('react-native-safe-area-context/jest/mock').default,
);
jest.mock('react-native-worklets', () => jest.requireActual('react-native-worklets/src/mock'));

jest.mock('socket.io-client', () => mockCreateClient(jest.requireActual('socket.io-client')));

jest.mock('react-native/Libraries/Modal/Modal', () => ({
  __esModule: true,
  default: mockModal,
}));
