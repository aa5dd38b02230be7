import { QueryClient } from '@tanstack/react-query';

const MAX_RETRY_COUNT = 1;

export function createQueryClient() {
  // networkMode 'always': an offline call fails and says so, instead of waiting in a queue.
  return new QueryClient({
    defaultOptions: {
      queries: {
        networkMode: 'always',
        retry: (failureCount, error) => error.status >= 500 && failureCount < MAX_RETRY_COUNT,
      },
      mutations: { networkMode: 'always', gcTime: 0 },
    },
  });
}
