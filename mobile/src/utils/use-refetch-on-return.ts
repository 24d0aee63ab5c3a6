import { useFocusEffect } from 'expo-router';
import { useCallback } from 'react';

/** Tabs stay mounted, so a query on one is not fetched again by coming back to it unless this asks. */
export function useRefetchOnReturn(refetch: (options: { cancelRefetch: boolean }) => unknown): void {
  useFocusEffect(useCallback(() => void refetch({ cancelRefetch: false }), [refetch]));
}
