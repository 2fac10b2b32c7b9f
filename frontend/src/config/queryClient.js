import { QueryClient } from '@tanstack/react-query';

/** One for each signed-in user. Socket events keep it fresh, and a failure offers a retry at once. */
export const createQueryClient = () =>
  new QueryClient({
    defaultOptions: {
      queries: {
        staleTime: 60_000,
        gcTime: Infinity,
        retry: false,
        refetchOnWindowFocus: false,
        refetchOnReconnect: false,
      },
      mutations: { networkMode: 'always' },
    },
  });

/** Query options for results that are not worth keeping offline, such as a search. */
export const TRANSIENT = { gcTime: 60_000, meta: { persist: false } };
