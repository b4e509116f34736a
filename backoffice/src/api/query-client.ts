import { MutationCache, QueryCache, QueryClient } from '@tanstack/react-query';
import { isUnauthenticated } from './http-client';
import { sessionQuery } from './session';

function handleError(error: Error): void {
  if (isUnauthenticated(error)) queryClient.setQueryData(sessionQuery.queryKey, null);
}

export const queryClient: QueryClient = new QueryClient({
  defaultOptions: {
    queries: { retry: false, networkMode: 'always' },
    mutations: { networkMode: 'always' },
  },
  queryCache: new QueryCache({ onError: handleError }),
  mutationCache: new MutationCache({
    onError: handleError,
    // Also after a failure: a conflict means that the data on the page is out of date.
    onSettled: () => queryClient.invalidateQueries(),
  }),
});
