import { useState } from 'react';

/** Props for a list or RefreshControl, whose spinner then shows only for the user's own pull. */
export function useRefreshing(refresh?: () => Promise<unknown>): {
  refreshing: boolean;
  onRefresh: () => void;
} {
  const [refreshing, setRefreshing] = useState(false);
  const onRefresh = (): void => {
    setRefreshing(true);
    void refresh?.().finally(() => setRefreshing(false));
  };
  return { refreshing, onRefresh };
}
