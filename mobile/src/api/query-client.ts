import { focusManager, QueryClient } from '@tanstack/react-query';
import { Refusal } from '@timeline/core/refusal';
import { AppState, Platform } from 'react-native';
import { useReachable } from './reachability';

export const queryClient = new QueryClient({
  defaultOptions: {
    // Requests are always tried: a device can be "offline" and still reach a server on its own network.
    queries: {
      networkMode: 'always',
      refetchOnReconnect: true,
      staleTime: 15_000,
      retry: (failures, error) => failures < 1 && !(error instanceof Refusal && error.status < 500),
    },
    mutations: { networkMode: 'always' },
  },
});

useReachable.subscribe((reachable) => {
  if (!reachable) return;
  void queryClient.refetchQueries(
    { type: 'active', predicate: (query) => query.state.status === 'error' },
    { cancelRefetch: false },
  );
});

if (Platform.OS !== 'web')
  AppState.addEventListener('change', (state) => focusManager.setFocused(state === 'active'));
