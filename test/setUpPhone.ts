import { configureGlobal } from 'fast-check';
import { setUpTests } from 'react-native-reanimated';

jest.mock('react-native-safe-area-context', () => {
  return jest.requireActual('react-native-safe-area-context/jest/mock').default;
});
jest.mock('react-native-keyboard-controller', () => {
  return jest.requireActual('react-native-keyboard-controller/jest');
});
jest.mock('expo-network', () => ({ useNetworkState: jest.fn(() => ({ isConnected: true })) }));

setUpTests();
configureGlobal({ seed: 20270111 });

beforeEach(() => {
  // Worklets run as microtasks, and the fake clock fails when a faked microtask clears a due timer.
  jest.useFakeTimers({ doNotFake: ['nextTick', 'queueMicrotask'] });
});
