/** @import { SettlementRequest } from '../api/schema' */
import { useMutation, useQuery } from '@tanstack/react-query';
import { useRef } from 'react';
import { areEstimatesEqual } from '../../domain/estimateComparison';
import { ApiError } from '../services/apiError';
import { useAccident } from './useAccidents';
import { useServices } from './useServices';

const createSharesKey = (accidentId) => ['shares', accidentId];

/** `data` is the accident's links, newest first. An accident that is not synced yet has none. */
export function useSharesQuery(accidentId) {
  const { api } = useServices();
  const isOnServer = useAccident(accidentId)?.sync.creation === 'confirmed';
  return useQuery({
    queryKey: createSharesKey(accidentId),
    /** @returns {Promise<SettlementRequest[]>} */
    async queryFn() {
      const params = { path: { id: accidentId } };
      return (await api.get('/accidents/{id}/shares', { params })).shares;
    },
    enabled: isOnServer,
    initialData: isOnServer ? undefined : [],
  });
}

/** `updateShares(shares, result)` applies a change to the cached list once the server confirms it. */
function useShareMutation(accidentId, { mutationFn, updateShares }) {
  const { queryClient, sync } = useServices();
  const queryKey = createSharesKey(accidentId);
  return useMutation({
    mutationFn,
    onSuccess(result) {
      queryClient.setQueryData(queryKey, (shares = []) => updateShares(shares, result));
    },
    // Also after a failure, because the server may have committed the change. The sync updates the
    // accident's `sharedAt`.
    onSettled() {
      queryClient.invalidateQueries({ queryKey });
      sync.syncRecords();
    },
  });
}

function markRevoked(share) {
  return share.status === 'active' ? { ...share, status: 'revoked' } : share;
}

/**
 * Takes `{ estimate, message }`, where `estimate` is the one that the user consented to. It rejects
 * with ESTIMATE_OUTDATED when the server's estimate differs. The new link revokes the active one.
 */
export function useCreateShareMutation(accidentId) {
  const { adapters, api, localAccidents, sync } = useServices();
  const lastBodyRef = useRef(null);

  /** A retry of the same content repeats its id, so a lost response creates no second link. */
  function getRequestBody(estimateId, message) {
    const lastBody = lastBodyRef.current;
    if (lastBody?.estimateId !== estimateId || lastBody.message !== message) {
      const consentAt = new Date().toISOString();
      lastBodyRef.current = { id: adapters.device.createId(), estimateId, message, consentAt };
    }
    return lastBodyRef.current;
  }

  return useShareMutation(accidentId, {
    async mutationFn({ estimate, message }) {
      localAccidents.requestEstimate(accidentId);
      const { latestEstimate } = await sync.syncAccident(accidentId);
      if (!areEstimatesEqual(latestEstimate, estimate)) {
        throw new ApiError({
          code: 'ESTIMATE_OUTDATED',
          message: 'latestEstimate differs from the previewed estimate',
        });
      }
      return api.post('/accidents/{id}/share', {
        params: { path: { id: accidentId } },
        body: getRequestBody(latestEstimate.id, message),
      });
    },
    updateShares: (shares, newShare) => [
      newShare,
      ...shares.filter(({ id }) => id !== newShare.id).map(markRevoked),
    ],
  });
}

export function useRevokeShareMutation({ id, accidentId }) {
  const { api } = useServices();
  return useShareMutation(accidentId, {
    mutationFn: () => api.delete('/share/{id}', { params: { path: { id } } }),
    updateShares: (shares) => shares.map((share) => (share.id === id ? markRevoked(share) : share)),
  });
}
