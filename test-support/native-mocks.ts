jest.mock('@react-native-async-storage/async-storage', () =>
  jest.requireActual('@react-native-async-storage/async-storage/jest/async-storage-mock'),
);
jest.mock(
  'react-native-safe-area-context',
  () => jest.requireActual('react-native-safe-area-context/jest/mock').default,
);
jest.mock('expo-crypto', () => ({ randomUUID: jest.requireActual('node:crypto').randomUUID }));
// The real ones throw without a phone. Tests that play sound bring their own fakes.
jest.mock('expo-audio', () => ({}));
jest.mock('expo-network', () => ({ useNetworkState: () => ({ isConnected: true }) }));
