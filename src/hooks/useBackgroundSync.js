import { useEffect } from 'react';
import { AppState } from 'react-native';
import { selectIsOnline } from '../stores/connectionStore';
import { useServices } from './useServices';

/** While mounted, syncs at start, on foreground and on reconnect. */
export function useBackgroundSync() {
  const { sync, location, queryClient, connectionStore } = useServices();

  useEffect(() => {
    const unsubscribeConnection = connectionStore.subscribe((state, previousState) => {
      if (state.isConnected && !previousState.isConnected) sync.syncRecords();
      if (selectIsOnline(state) && !selectIsOnline(previousState)) {
        location.sendPendingWithdrawal();
        queryClient.invalidateQueries({}, { cancelRefetch: false });
      }
    });
    const appStateSubscription = AppState.addEventListener('change', (appState) => {
      if (appState !== 'active') return;
      sync.syncRecords();
      queryClient.invalidateQueries();
    });
    sync.startSync();
    location.sendPendingWithdrawal();

    return () => {
      unsubscribeConnection();
      appStateSubscription.remove();
      sync.stopSync();
      // Cached responses belong to the user whose session just ended.
      queryClient.clear();
    };
  }, [sync, location, queryClient, connectionStore]);
}
