import AsyncStorage from '@react-native-async-storage/async-storage';
import { cleanup, configure } from '@testing-library/react-native';
import { Alert, Dimensions } from 'react-native';
import { queryClient } from '@/api/query-client';
import { setReachable } from '@/api/reachability';
import { forgetSession } from '@/auth/session';
import { resetNetwork } from './network';

configure({ asyncUtilTimeout: 20_000 });
// These tests run on real timers against a real server, so a starved machine can fail one.
if (process.env.CI) jest.retryTimes(1, { logErrorsBeforeRetry: true });

// Timers that outlive a test would keep Jest from ending.
const defaults = queryClient.getDefaultOptions();
queryClient.setDefaultOptions({
  queries: { ...defaults.queries, gcTime: Infinity, retryDelay: 50 },
  mutations: { ...defaults.mutations, gcTime: Infinity },
});

// Answers come from a real server in their own time, so no test can wrap their updates in act().
const reportError = console.error;
console.error = (...words) => {
  if (!String(words[0]).includes('not wrapped in act')) reportError(...words);
};

beforeEach(() => {
  const phone = { width: 390, height: 844, scale: 3, fontScale: 1 };
  Dimensions.set({ window: phone, screen: phone });
  jest.spyOn(Alert, 'alert').mockReset();
  resetNetwork();
});

afterEach(async () => {
  cleanup();
  await forgetSession();
  queryClient.clear();
  setReachable(true);
  await AsyncStorage.clear();
});
