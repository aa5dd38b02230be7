import { useMutation } from '@tanstack/react-query';
import { useStore } from 'zustand';
import { selectIsOnline } from '../stores/connectionStore';
import { useServices } from './useServices';

export function useIsOnline() {
  return useStore(useServices().connectionStore, selectIsOnline);
}

/** Returns the last sync's error, or null when it succeeded. */
export function useSyncError() {
  return useStore(useServices().sync.store, (state) => state.error);
}

/** Syncs and refetches the queries on screen, for pull to refresh and Retry. */
export function useRefreshMutation() {
  const { sync, queryClient } = useServices();
  return useMutation({
    mutationFn: () => Promise.all([sync.syncRecords(), queryClient.invalidateQueries()]),
  });
}
