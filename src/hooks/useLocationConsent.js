import { useMutation } from '@tanstack/react-query';
import { useEffect } from 'react';
import { AppState } from 'react-native';
import { useStore } from 'zustand';
import { useServices } from './useServices';
import { useUserValue } from './useUserValue';

export const POSITION_QUERY_KEY = ['position'];

/** Returns `{ hasConsent, permission }`, and keeps both current while mounted. Never prompts. */
export function useLocationConsent() {
  const { location, consentStore } = useServices();

  useEffect(() => {
    location.refreshPermission();
    // The permission can be changed in the system settings while the app is in the background.
    const subscription = AppState.addEventListener('change', (appState) => {
      if (appState === 'active') location.refreshPermission();
    });
    return () => subscription.remove();
  }, [location]);

  return useStore(consentStore);
}

/** Returns `[mode, setMode]`: 'nearby', 'region', or null before the user's first choice. */
export function useSearchMode() {
  return useUserValue('searchMode');
}

/** The only path to the system prompt. Call it from a press, never from an effect. */
export function useEnableLocationMutation() {
  const { location, queryClient } = useServices();
  const [, setSearchMode] = useSearchMode();
  return useMutation({
    mutationFn: () => {
      queryClient.resetQueries({ queryKey: POSITION_QUERY_KEY });
      return location.grantConsent();
    },
    onSuccess: () => setSearchMode('nearby'),
  });
}

/** Returns `disableLocation()`, which also discards the last position. */
export function useDisableLocation() {
  const { location, queryClient } = useServices();
  const [, setSearchMode] = useSearchMode();
  return () => {
    setSearchMode('region');
    location.withdrawConsent();
    queryClient.removeQueries({ queryKey: POSITION_QUERY_KEY });
  };
}
