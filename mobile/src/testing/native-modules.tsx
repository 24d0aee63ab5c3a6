// Stand-ins for native code. A test may override any of them with its own jest.mock.
import 'react-native-gesture-handler/jestSetup';

jest.mock('react-native-worklets', () => require('react-native-worklets/lib/module/mock'));
jest.mock('react-native-reanimated', () => require('react-native-reanimated/mock'));
jest.mock(
  'react-native-safe-area-context',
  () => require('react-native-safe-area-context/jest/mock').default,
);
jest.mock('@gorhom/bottom-sheet', () => ({ __esModule: true, ...require('@gorhom/bottom-sheet/mock') }));
jest.mock('@react-native-async-storage/async-storage', () =>
  require('@react-native-async-storage/async-storage/jest/async-storage-mock'),
);

jest.mock('@shopify/flash-list/dist/recyclerview/utils/measureLayout', () => {
  const box = (height) => () => ({ x: 0, y: 0, width: 390, height });
  return {
    ...jest.requireActual('@shopify/flash-list/dist/recyclerview/utils/measureLayout'),
    measureParentSize: box(844),
    measureFirstChildLayout: box(844),
    measureItemLayout: box(56),
  };
});

jest.mock('@react-native-community/datetimepicker', () => {
  const { createElement } = require('react');
  return {
    __esModule: true,
    default: (props) => createElement('DateTimePicker', { testID: 'moment-picker', ...props }),
  };
});

jest.mock('expo-secure-store', () => {
  const items = new Map();
  return {
    getItemAsync: async (key) => items.get(key) ?? null,
    setItemAsync: async (key, value) => void items.set(key, value),
    deleteItemAsync: async (key) => void items.delete(key),
  };
});

jest.mock('expo-crypto', () => {
  const { createHash, randomFillSync, randomUUID } = require('node:crypto');
  const digestStringAsync = async (_algorithm, text, { encoding = 'hex' } = {}) =>
    createHash('sha256').update(text).digest(encoding);
  return {
    ...jest.requireActual('expo-crypto'),
    getRandomValues: randomFillSync,
    randomUUID,
    digestStringAsync,
  };
});

jest.mock('expo-glass-effect', () => ({ isLiquidGlassAvailable: () => false }));

jest.mock('expo-notifications', () => require('./notification-centre').expoNotifications);
jest.mock('expo-task-manager', () => require('./notification-centre').expoTaskManager);
jest.mock('expo-background-task', () => require('./notification-centre').expoBackgroundTask);

jest.mock('expo-calendar/legacy', () => require('./device-calendar').expoCalendar);

jest.mock('expo-network', () => ({ addNetworkStateListener: () => ({ remove() {} }) }));
