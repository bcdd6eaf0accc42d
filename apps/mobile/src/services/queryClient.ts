import { isApiError } from '@orienteering/core';
import { MutationCache, QueryClient } from '@tanstack/react-query';
import { openUpgrade } from '../navigation/navigationRef';

export const queryClient = new QueryClient({
  defaultOptions: {
    // Trying beats asking the system: a paused request would look like an endless load.
    queries: {
      networkMode: 'always',
      refetchOnReconnect: true,
      retry: (failures, error) => failures < 1 && !(isApiError(error) && error.status < 500),
    },
    mutations: { networkMode: 'always' },
  },
  mutationCache: new MutationCache({
    // Any change may show on any list, and only the queries on screen are fetched again.
    onSuccess: () => void queryClient.invalidateQueries(),
    onError: (error) => {
      if (isApiError(error, 'premium_required')) openUpgrade(error.details.feature);
    },
  }),
});
