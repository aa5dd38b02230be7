import { useEffect, useEffectEvent } from 'react';
import { useTranslation } from 'react-i18next';
import { useStore } from 'zustand';
import { applyRequestChange, findCachedRequest, refetchRequests } from '../services/requestCache';
import { startRequestHub } from '../services/requestHub';
import { useRequestsQuery } from './useRequests';
import { useRequestText } from './useRequestText';
import { useServices } from './useServices';
import { useSession } from './useSession';
import { useToast } from './useToast';

/** While mounted and connected, keeps the requests current and announces a partner's answer. */
export function useRequestUpdates() {
  const { adapters, connectionStore, queryClient } = useServices();
  const { t } = useTranslation();
  const { formatTitle } = useRequestText();
  const showToast = useToast();
  const { token } = useSession();
  const isConnected = useStore(connectionStore, (state) => state.isConnected);

  // Only an observed query is refetched, and no screen may be showing this one.
  useRequestsQuery({ notifyOnChangeProps: [] });

  const handleStatusChange = useEffectEvent((change) => {
    const request = findCachedRequest(queryClient, change.id);
    const isApplied = applyRequestChange(queryClient, change);
    const isAnswer = request && change.status !== request.status && change.status !== 'cancelled';
    if (isApplied && isAnswer) {
      showToast(t(`requests.announcements.${change.status}`, { title: formatTitle(request) }));
    }
  });

  useEffect(() => {
    if (!token || !isConnected) return undefined;
    return startRequestHub({
      apiUrl: adapters.apiUrl,
      token,
      onStatusChange: (change) => handleStatusChange(change),
      // After a failed attempt, the refetch finds out whether the session has ended.
      onAttemptEnd: () => refetchRequests(queryClient),
    });
  }, [adapters, queryClient, token, isConnected]);
}
