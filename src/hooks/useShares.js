/** @import { SettlementRequest } from '../api/schema' */
import { useQuery } from '@tanstack/react-query';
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
