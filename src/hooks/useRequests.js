/** @import { ServiceRequest } from '../api/schema' */
import { useMutation, useQuery } from '@tanstack/react-query';
import { isRefusal } from '../services/apiError';
import {
  addCachedRequest,
  applyRequestChange,
  refetchRequests,
  REQUESTS_QUERY_KEY,
} from '../services/requestCache';
import { submitRequests } from '../services/requestSubmission';
import { useServices } from './useServices';

const STORED_REQUESTS_KEY = 'requests';

/**
 * The last response is stored on the phone, so that an appointment can be looked up offline.
 * @returns {import('@tanstack/react-query').UseQueryResult<ServiceRequest[]>} Newest first.
 */
export function useRequestsQuery(options) {
  const { api, userValues } = useServices();
  return useQuery({
    queryKey: REQUESTS_QUERY_KEY,
    initialData: () => userValues.getValue(STORED_REQUESTS_KEY) ?? undefined,
    queryFn: async () => {
      const { requests } = await api.get('/requests');
      userValues.setValue(STORED_REQUESTS_KEY, requests);
      return requests;
    },
    ...options,
  });
}

/** Takes `{ submission, previousOutcomes }` and resolves to submitRequests' outcomes. */
export function useSubmitRequestsMutation() {
  const services = useServices();
  const { queryClient } = services;
  return useMutation({
    mutationFn: ({ submission, previousOutcomes }) =>
      submitRequests(services, submission, previousOutcomes),
    onSuccess: (outcomes) => {
      for (const { request } of outcomes) {
        if (request) addCachedRequest(queryClient, request);
      }
      // A refusal means that the form was built from outdated data, such as a partner's hours.
      if (outcomes.some(({ error }) => error && isRefusal(error))) queryClient.invalidateQueries();
      else refetchRequests(queryClient);
    },
  });
}

/** Takes the request's id. */
export function useCancelRequestMutation() {
  const { api, queryClient } = useServices();
  return useMutation({
    mutationFn: (id) => api.post('/requests/{id}/cancel', { params: { path: { id } } }),
    onSuccess: (request) => {
      applyRequestChange(queryClient, request);
    },
    // The partner may have answered first, or only the response may have been lost.
    onError: () => {
      refetchRequests(queryClient);
    },
  });
}
