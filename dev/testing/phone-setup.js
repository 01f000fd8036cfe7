require('react-native-gesture-handler/jestSetup');
require('./clean-console');

jest.mock('react-native-worklets', () => require('react-native-worklets/lib/module/mock'));
jest.mock('@react-native-async-storage/async-storage', () =>
  require('@react-native-async-storage/async-storage/jest/async-storage-mock'),
);
jest.mock('expo-crypto', () => ({ randomUUID: require('node:crypto').randomUUID }));
// The router's testing library loads this mock, which lacks the one hook.
jest.mock('react-native-reanimated/mock', () => ({
  ...jest.requireActual('react-native-reanimated/mock'),
  useReducedMotion: () => false,
}));
jest.mock('expo-haptics');
jest.mock('expo-notifications', () => require('./notification-centre').library);
jest.mock('expo-sharing', () => ({ shareAsync: jest.fn(async () => undefined) }));
jest.mock('expo-document-picker', () => ({ getDocumentAsync: jest.fn() }));
jest.mock('expo-file-system', () => require('./memory-files'));
jest.mock('@react-native-community/datetimepicker', () => 'DateTimePicker');

beforeEach(() => void require('./notification-centre').centre.reset());

// supabase-js wants one to exist, although the app opens no socket.
globalThis.WebSocket ??= class {};
